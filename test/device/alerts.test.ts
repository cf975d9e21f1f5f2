import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { isAndroid, mockAndroidApiLevel } from './support/platform';
import appConfig from '../../apps/mobile/app.config';
import { createAlertService } from '../../apps/mobile/device/alerts';

jest.mock('expo-notifications', () => jest.requireActual('./support/notificationsMock'));

const NOW = Date.UTC(2026, 0, 7, 18);
const ENDS_AT = NOW + 90_000;
const CONTENT = { title: 'Rest over', body: 'Go', channelName: 'Rest', sound: true, vibrate: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
// Android reports this both before the first request and after the first refusal.
const REQUESTABLE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const pendingRequests = new Map();
const listTriggerDates = () => [...pendingRequests.values()].map(({ trigger }) => trigger.date);
let alerts;

async function scheduleRequest(toggles = {}) {
  const { id } = await alerts.scheduleAlert(ENDS_AT, { ...CONTENT, ...toggles });
  return pendingRequests.get(id);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  pendingRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.scheduleNotificationAsync.mockImplementation(async request => {
    pendingRequests.set(request.identifier ?? Symbol('generated id'), request);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async id => {
    pendingRequests.delete(id);
  });
  alerts = createAlertService();
});

describe('scheduling', () => {
  test('schedules a date trigger at endsAt', async () => {
    expect(await scheduleRequest()).toMatchObject({
      content: { title: 'Rest over', body: 'Go' },
      trigger: { type: 'date', date: ENDS_AT },
    });
  });

  test('rounds endsAt up to a whole second', async () => {
    await alerts.scheduleAlert(ENDS_AT + 1, CONTENT);
    expect(listTriggerDates()).toEqual([ENDS_AT + 1000]);
  });

  test('replaces the alert of an earlier launch', async () => {
    await alerts.scheduleAlert(ENDS_AT, CONTENT);
    await createAlertService().scheduleAlert(ENDS_AT + 15_000, CONTENT);
    expect(listTriggerDates()).toEqual([ENDS_AT + 15_000]);
  });

  test('removes the pending alert when endsAt moves to under a second from now', async () => {
    const firstResult = await alerts.scheduleAlert(ENDS_AT, CONTENT);
    expect(await alerts.scheduleAlert(NOW + 999, CONTENT)).toEqual(firstResult);
    expect(listTriggerDates()).toEqual([]);
  });

  test('dismisses the delivered alert of the previous rest', async () => {
    const { id } = await alerts.scheduleAlert(ENDS_AT, CONTENT);
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(id);
  });

  test('keeps the last of overlapping calls even when the first is slower', async () => {
    Notifications.getPermissionsAsync.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 100, GRANTED)),
    );
    alerts.scheduleAlert(ENDS_AT, CONTENT);
    alerts.scheduleAlert(ENDS_AT + 15_000, CONTENT);
    await jest.runAllTimersAsync();
    expect(listTriggerDates()).toEqual([ENDS_AT + 15_000]);
  });

  test('cancels an alert whose scheduling is still in progress', async () => {
    const { id } = await alerts.scheduleAlert(ENDS_AT, CONTENT);
    await Promise.all([alerts.scheduleAlert(ENDS_AT + 15_000, CONTENT), alerts.cancelAlert(id)]);
    expect(listTriggerDates()).toEqual([]);
  });

  test('names only sound files that the app config bundles', async () => {
    const [, { sounds }] = appConfig.plugins.find(plugin => plugin[0] === 'expo-notifications');
    const requests = [await scheduleRequest(), await scheduleRequest({ sound: false })];
    const requestedNames = requests.map(({ content }) => content.sound).filter(Boolean);
    const bundledNames = sounds.map(soundPath => soundPath.split('/').pop());
    expect(bundledNames).toEqual(expect.arrayContaining(requestedNames));
  });
});

describe('failures', () => {
  test('leaves no outdated alert when rescheduling fails', async () => {
    await alerts.scheduleAlert(ENDS_AT, CONTENT);
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Native failure'));
    expect(await alerts.scheduleAlert(ENDS_AT + 15_000, CONTENT)).toBe('unavailable');
    expect(listTriggerDates()).toEqual([]);
  });

  test('schedules again after a failed cancellation', async () => {
    Notifications.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error('Failure'));
    await alerts.cancelAlert('rest-end');
    await alerts.scheduleAlert(ENDS_AT, CONTENT);
    expect(listTriggerDates()).toEqual([ENDS_AT]);
  });
});

describe('permission', () => {
  beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue(REQUESTABLE));

  test('is requested by the first alert', async () => {
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await alerts.scheduleAlert(ENDS_AT, CONTENT);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(listTriggerDates()).toEqual([ENDS_AT]);
  });

  test('is not requested again after a refusal', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(REQUESTABLE);
    expect(await alerts.scheduleAlert(ENDS_AT, CONTENT)).toBe('unavailable');
    expect(await alerts.scheduleAlert(ENDS_AT, CONTENT)).toBe('unavailable');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('is not requested when the system blocks the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(BLOCKED);
    expect(await alerts.scheduleAlert(ENDS_AT, CONTENT)).toBe('unavailable');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('takes effect when granted in the system settings after a refusal', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(BLOCKED);
    await alerts.scheduleAlert(ENDS_AT, CONTENT);
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    await alerts.scheduleAlert(ENDS_AT, CONTENT);
    expect(listTriggerDates()).toEqual([ENDS_AT]);
  });

  test('schedules nothing when granted after endsAt', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      jest.setSystemTime(ENDS_AT + 1);
      return GRANTED;
    });
    expect(await alerts.scheduleAlert(ENDS_AT, CONTENT)).not.toBe('unavailable');
    expect(listTriggerDates()).toEqual([]);
  });
});

if (isAndroid) {
  const TOGGLE_COMBINATIONS = [true, false].flatMap(sound =>
    [true, false].map(vibrate => ({ sound, vibrate })),
  );

  test.each(TOGGLE_COMBINATIONS)('applies %j to the channel and the content', async toggles => {
    const { content, trigger } = await scheduleRequest(toggles);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({
        importance: Notifications.AndroidImportance.HIGH,
        sound: toggles.sound ? 'chime.wav' : null,
        enableVibrate: toggles.vibrate,
      }),
    );
    expect(content.sound).toBe(toggles.sound ? 'chime.wav' : false);
    expect(Array.isArray(content.vibrate)).toBe(toggles.vibrate);
  });

  test('uses a separate channel for each combination of toggles', async () => {
    const channelIds = new Set();
    for (const toggles of TOGGLE_COMBINATIONS) {
      channelIds.add((await scheduleRequest(toggles)).trigger.channelId);
    }
    expect(channelIds.size).toBe(4);
  });

  test('creates the channel before it requests permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(REQUESTABLE);
    await scheduleRequest();
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('opens the exact-alarm settings on Android 14', async () => {
    mockAndroidApiLevel(34);
    Linking.sendIntent.mockResolvedValueOnce(undefined);
    await createAlertService().openExactAlarmSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  test('opens the app settings if the exact-alarm screen is missing', async () => {
    mockAndroidApiLevel(34);
    Linking.sendIntent.mockRejectedValueOnce(new Error('No activity for the intent'));
    await createAlertService().openExactAlarmSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers no exact-alarm settings on Android 13', () => {
    mockAndroidApiLevel(33);
    expect(createAlertService().openExactAlarmSettings).toBeUndefined();
  });
} else {
  test('marks the alert as time-sensitive', async () => {
    expect((await scheduleRequest()).content.interruptionLevel).toBe('timeSensitive');
  });

  test.each([
    [{ sound: true, vibrate: true }, 'chime.wav'],
    [{ sound: false, vibrate: true }, 'silence.wav'],
    [{ sound: false, vibrate: false }, false],
  ])('maps %j to the sound %j', async (toggles, expectedSound) => {
    expect((await scheduleRequest(toggles)).content.sound).toBe(expectedSound);
  });

  test('offers no exact-alarm settings', () => {
    expect(alerts.openExactAlarmSettings).toBeUndefined();
  });
}
