import { createStoredValues } from '@chalkmark/dev/samples/createStoredValues';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { scheduleNotificationAsync } from 'expo-notifications';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createMMKV } from 'react-native-mmkv';

import '../../apps/mobile/index';
import { advanceTime } from '../support/appLifecycle';
import { createGymDiary } from '../support/diaries';
import { getButton, logSet, openLogger } from '../support/userActions';

// Jest cannot parse CSS.
jest.mock('../../apps/mobile/global.css', () => ({}));
jest.mock('@bugsnag/expo', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-font', () => ({ useFonts: jest.fn() }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => jest.requireActual('./support/notificationsMock'));
jest.mock('expo-splash-screen');
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));
jest.mock('react-native-nitro-modules', () => ({}));

const [PhoneApp] = registerRootComponent.mock.lastCall;
const mmkv = createMMKV.mock.results[0].value;

async function launchPhoneApp() {
  render(<PhoneApp />);
  await advanceTime(0);
}

async function logBenchPressSet() {
  await launchPhoneApp();
  await openLogger('Bench Press');
  await logSet('80', '5');
}

beforeEach(() => {
  hideSplashScreen.mockClear();
  scheduleNotificationAsync.mockClear();
  useFonts.mockReturnValue([true, null]);
  const { diary, settings } = createGymDiary();
  mmkv.clearAll();
  for (const [key, value] of createStoredValues(diary, settings)) mmkv.set(key, value);
});

test('keeps the splash screen while the fonts load', async () => {
  useFonts.mockReturnValue([false, null]);
  await launchPhoneApp();
  expect(screen.toJSON()).toBeNull();
  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test.each([
  ['load', [true, null]],
  ['fail to load', [false, new Error('Corrupt font')]],
])('opens the app when the fonts %s', async (_description, fontState) => {
  useFonts.mockReturnValue(fontState);
  await launchPhoneApp();
  expect(getButton('Add exercise')).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a logged set survives a relaunch', async () => {
  await logBenchPressSet();
  screen.unmount();
  await launchPhoneApp();
  expect(screen.getByText(/80.*×.5/)).toBeOnTheScreen();
});

test('a logged set schedules one notification for the end of the rest', async () => {
  await logBenchPressSet();
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ trigger: { date: Date.now() + 90_000 } }],
  ]);
});
