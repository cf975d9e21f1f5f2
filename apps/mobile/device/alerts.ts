import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  type NotificationContentInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { AlertContent, AlertService, ScheduleResult } from '@/services/alerts';

import { ignoreError } from './ignoreError';
import { REST_END_VIBRATION_PATTERN_MS } from './vibrationPattern';

/** One fixed identifier also addresses an alert that an earlier launch scheduled. */
const ALERT_ID = 'rest-end';
/** iOS rejects a trigger date that has passed when the native call runs. */
const MIN_DELAY_MS = 1000;
const ANDROID_14_API_LEVEL = 34;
// app.config.ts copies both files into the native projects.
const CHIME_FILE_NAME = 'chime.wav';
const SILENCE_FILE_NAME = 'silence.wav';

/** Android freezes a channel's sound and vibration at creation, so each combination has its own. */
function getChannelId({ sound, vibrate }: AlertContent): string {
  return `rest-end${sound ? '-sound' : ''}${vibrate ? '-vibration' : ''}`;
}

async function createChannel(content: AlertContent): Promise<void> {
  await setNotificationChannelAsync(getChannelId(content), {
    name: content.channelName,
    importance: AndroidImportance.HIGH,
    sound: content.sound ? CHIME_FILE_NAME : null,
    enableVibrate: content.vibrate,
    ...(content.vibrate && { vibrationPattern: REST_END_VIBRATION_PATTERN_MS }),
    showBadge: false,
  });
}

function buildNotification({
  title,
  body,
  sound,
  vibrate,
}: AlertContent): NotificationContentInput {
  if (Platform.OS === 'android') {
    // Content with neither `sound` nor `vibrate` is silent regardless of its channel.
    return {
      title,
      body,
      sound: sound ? CHIME_FILE_NAME : false,
      ...(vibrate && { vibrate: REST_END_VIBRATION_PATTERN_MS }),
    };
  }
  // iOS vibrates only for a notification that has a sound.
  const mutedSound = vibrate ? SILENCE_FILE_NAME : false;
  return {
    title,
    body,
    sound: sound ? CHIME_FILE_NAME : mutedSound,
    interruptionLevel: 'timeSensitive',
  };
}

/** Removes the alert whether it is pending or already delivered. */
async function removeAlert(id: string): Promise<void> {
  await cancelScheduledNotificationAsync(id);
  await dismissNotificationAsync(id);
}

function openExactAlarmSettings(): Promise<void> {
  // Some vendors' systems have no such screen, but list the switch in the app's settings.
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}

/** Sets no notification handler: without one, an alert due in the foreground stays hidden. */
export function createAlertService(): AlertService {
  let queueTail: Promise<unknown> = Promise.resolve();
  let hasRequestedPermission = false;

  /** Runs operations one at a time, so that the last call determines the pending alert. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(ignoreError);
    return result;
  }

  async function ensurePermission(): Promise<boolean> {
    // Not `status`: Android 13 and later report "denied" before the first request.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted || !canAskAgain || hasRequestedPermission) return granted;
    hasRequestedPermission = true;
    const response = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return response.granted;
  }

  async function replaceAlert(endsAt: number, content: AlertContent): Promise<ScheduleResult> {
    await removeAlert(ALERT_ID);
    // Android shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') await createChannel(content);
    if (!(await ensurePermission())) return 'unavailable';

    // Checked after the prompt, which can stay open past `endsAt`.
    if (endsAt - Date.now() >= MIN_DELAY_MS) {
      await scheduleNotificationAsync({
        identifier: ALERT_ID,
        content: buildNotification(content),
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          // iOS truncates to whole seconds, which would fire before `endsAt`.
          date: Math.ceil(endsAt / 1000) * 1000,
          channelId: getChannelId(content),
        },
      });
    }
    return { id: ALERT_ID };
  }

  const needsExactAlarmGrant =
    Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  return {
    scheduleAlert: (endsAt, content) =>
      enqueueOperation(() => replaceAlert(endsAt, content)).catch(() => 'unavailable'),
    cancelAlert: id => enqueueOperation(() => removeAlert(id)).catch(ignoreError),
    openExactAlarmSettings: needsExactAlarmGrant ? openExactAlarmSettings : undefined,
  };
}
