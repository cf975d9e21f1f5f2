import { showToast } from '@chalkmark/ui';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getRunningEndsAt } from '@/domain/timer';
import { joinParts } from '@/formatting/joinParts';
import type { AlertOutcome } from '@/stores/AlertScheduler';
import { useIsForeground } from '@/stores/clockHooks';
import { useSettings } from '@/stores/settingsHooks';
import { useStores } from '@/stores/StoresContext';
import { useTimerState } from '@/stores/timerHooks';

/** Keeps one notification pending for the running timer, and shows each permission hint once. */
export function useRestAlert(): void {
  const { t } = useTranslation();
  const { services, alertScheduler, installStateStore } = useStores();
  const { sound, vibrate } = useSettings();
  const endsAt = getRunningEndsAt(useTimerState());
  const isForeground = useIsForeground();

  const showPermissionHint = useEffectEvent((outcome: AlertOutcome) => {
    const { hasShownNotificationHint, hasShownExactAlarmHint } = installStateStore.getState();
    const { openExactAlarmSettings } = services.alerts;
    const label = t('common.openSettings');
    if (outcome === 'unavailable' && !hasShownNotificationHint) {
      installStateStore.setState({ hasShownNotificationHint: true });
      showToast(t('timer.notificationHint'), { label, onPress: services.system.openAppSettings });
    } else if (outcome === 'scheduled' && openExactAlarmSettings && !hasShownExactAlarmHint) {
      installStateStore.setState({ hasShownExactAlarmHint: true });
      showToast(t('timer.exactAlarmHint'), { label, onPress: openExactAlarmSettings });
    }
  });

  // It also runs on each return to the foreground, when a permission may have been granted.
  useEffect(() => {
    if (!isForeground) return;
    const content = {
      title: t('timer.done'),
      body: t('timer.alertBody'),
      // Android has one channel for each combination of the two settings.
      channelName: joinParts([
        t('timer.restTimer'),
        sound && t('settings.sound'),
        vibrate && t('settings.vibrate'),
      ]),
      sound,
      vibrate,
    };
    void alertScheduler
      .updateAlert(endsAt === null ? null : { endsAt, content })
      .then(outcome => showPermissionHint(outcome));
  }, [alertScheduler, endsAt, sound, vibrate, isForeground, t]);
}
