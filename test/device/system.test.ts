import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Linking } from 'react-native';

import { createSystemService } from '../../apps/mobile/device/system';

jest.mock('expo-keep-awake');
jest.mock('expo-localization');

const activeTags = new Set();
const system = createSystemService();

beforeEach(() => {
  activeTags.clear();
  activateKeepAwakeAsync.mockImplementation(async tag => {
    // Completes later than a deactivation that starts in the same tick.
    await Promise.resolve();
    activeTags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async tag => activeTags.delete(tag));
  getLocales.mockReturnValue([{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }]);
  getCalendars.mockReturnValue([{ firstWeekday: Weekday.MONDAY }]);
});

test('lists the language tags in order of preference', () => {
  expect(system.getLocale().languageTags).toEqual(['de-AT', 'en-GB']);
});

test.each([
  [Weekday.SUNDAY, 0],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
])('maps the first weekday %i to index %i', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(system.getLocale().firstWeekday).toBe(expectedIndex);
});

test("opens the app's system settings", async () => {
  await system.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('releasing one wake lock leaves another active', async () => {
  const releaseFirstLock = system.acquireWakeLock();
  system.acquireWakeLock();
  await flushPromises();
  releaseFirstLock();
  await flushPromises();
  expect(activeTags.size).toBe(1);
});

test('releases a wake lock whose activation is still in progress', async () => {
  const releaseLock = system.acquireWakeLock();
  releaseLock();
  await flushPromises();
  expect(activeTags.size).toBe(0);
});

test('acquires a wake lock after an earlier one failed', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No current activity'));
  deactivateKeepAwake.mockRejectedValueOnce(new Error('No current activity'));
  const releaseFailedLock = system.acquireWakeLock();
  releaseFailedLock();
  system.acquireWakeLock();
  await flushPromises();
  expect(activeTags.size).toBe(1);
});
