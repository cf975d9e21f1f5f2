import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getRunningEndsAt, isTimerExpired } from '@/domain/timer';
import { useClock, useIsForeground } from '@/stores/clockHooks';
import { useSettings } from '@/stores/settingsHooks';
import { useServices } from '@/stores/StoresContext';
import { useTimerActions, useTimerState } from '@/stores/timerHooks';

/** Ends the rest at zero. It rings only in the foreground; otherwise the notification has rung. */
export function useRestCompletion(): void {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { sound, vibrate } = useSettings();
  const { finishRest, stopRest } = useTimerActions();
  const timer = useTimerState();
  const isForeground = useIsForeground();
  const isExpired = useClock(clock => isTimerExpired(timer, clock.now));
  const endsAt = getRunningEndsAt(timer);

  const signalRestEnd = useEffectEvent(() => {
    if (sound) feedback.playRestEndSound();
    if (vibrate) feedback.playRestEndVibration();
    AccessibilityInfo.announceForAccessibility(t('timer.done'));
  });

  useEffect(() => {
    if (endsAt === null || !isForeground) return;
    const remainingMs = endsAt - Date.now();
    if (remainingMs <= 0) {
      finishRest();
      return;
    }
    const timeout = setTimeout(() => {
      finishRest();
      signalRestEnd();
    }, remainingMs);
    return () => clearTimeout(timeout);
  }, [endsAt, isForeground, finishRest]);

  useEffect(() => {
    if (isExpired) stopRest();
  }, [isExpired, stopRest]);
}
