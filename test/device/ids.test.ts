import { version as getUuidVersion } from 'uuid';

import { createId } from '../../apps/mobile/device/ids';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

test('creates distinct version 4 UUIDs without the global crypto', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined });
  expect(getUuidVersion(createId())).toBe(4);
  expect(createId()).not.toBe(createId());
});
