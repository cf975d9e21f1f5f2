import { createMMKV } from 'react-native-mmkv';

import { createStorageServices } from '../../apps/mobile/device/storage';

// Under Jest, `createMMKV` returns the library's in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const MAX_PAGE_BYTE_COUNT = 16 * 1024;

function openStorage() {
  return { ...createStorageServices(), mmkv: createMMKV.mock.results.at(-1).value };
}

test('recovers a corrupt file instead of discarding it', () => {
  openStorage();
  expect(createMMKV).toHaveBeenCalledWith({ id: 'diary', recoveryStrategy: 'recover-on-error' });
});

test('reads a value until it is deleted', () => {
  const { storage } = openStorage();
  storage.set('sets', '[1]');
  expect(storage.get('sets')).toBe('[1]');
  storage.delete('sets');
  expect(storage.get('sets')).toBeUndefined();
});

test('accepts the deletion of a missing key', () => {
  expect(() => openStorage().storage.delete('sets')).not.toThrow();
});

test('throws when a write fails', () => {
  const { storage, mmkv } = openStorage();
  jest.spyOn(mmkv, 'set').mockImplementation(() => {
    throw new Error('Disk full');
  });
  expect(() => storage.set('sets', '[1]')).toThrow('Disk full');
});

test('throws when a deletion fails', () => {
  const { storage, mmkv } = openStorage();
  storage.set('sets', '[1]');
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);
  expect(() => storage.delete('sets')).toThrow('"sets"');
});

test('trims the file only after a large write', () => {
  const { storage, mmkv } = openStorage();
  jest.spyOn(mmkv, 'trim');
  storage.set('pending', 'x'.repeat(20_000));
  expect(mmkv.trim).not.toHaveBeenCalled();
  storage.set('sets', 'x'.repeat(2_000_000));
  expect(mmkv.trim).toHaveBeenCalledTimes(1);
});

test('is empty and writable after erasing', () => {
  const { storage, eraseStorage, mmkv } = openStorage();
  storage.set('sets', '[1]');
  eraseStorage();
  storage.set('settings', '{}');
  expect(mmkv.getAllKeys()).toEqual(['settings']);
});

test('erasing overwrites the page that clearAll leaves in the file', () => {
  const { eraseStorage, mmkv } = openStorage();
  const clearAllSpy = jest.spyOn(mmkv, 'clearAll');
  const setSpy = jest.spyOn(mmkv, 'set');
  eraseStorage();
  expect(setSpy.mock.invocationCallOrder[0]).toBeGreaterThan(
    clearAllSpy.mock.invocationCallOrder[0],
  );
  expect(setSpy.mock.lastCall[1].length).toBeGreaterThanOrEqual(MAX_PAGE_BYTE_COUNT);
});
