import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Linking } from 'react-native';

import type { DeviceLocale, SystemService } from '@/services/system';

import { ignoreError } from './ignoreError';

function getLocale(): DeviceLocale {
  const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  return {
    languageTags: getLocales().map(locale => locale.languageTag),
    firstWeekday: firstWeekday - Weekday.SUNDAY,
  };
}

export function createSystemService(): SystemService {
  let wakeLockCount = 0;

  function acquireWakeLock(): () => void {
    // Tags are not reference-counted: with a shared tag, one release would end every lock.
    wakeLockCount += 1;
    const tag = `wake-lock-${wakeLockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  }

  return { getLocale, openAppSettings: () => Linking.openSettings(), acquireWakeLock };
}
