import { Figure, IconButton, Panel, PressTarget, Text } from '@chalkmark/ui';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryKey } from '@/domain/model';
import { formatSeconds } from '@/formatting/numberFormatters';
import { useTimerActions, useTimerState, useTimerStatus } from '@/stores/timerHooks';

import { AdjustRestButton } from './AdjustRestButton';
import { useRemainingSec } from './useRemainingSec';
import { useStackNavigation } from '../useStackNavigation';

const ADJUST_BUTTON_CLASS = 'min-h-12 min-w-12 bg-panel-control';

function RestClock(): ReactNode {
  const timer = useTimerState();
  const { t } = useTranslation();
  const remainingSec = useRemainingSec(timer);
  const suffix = t(timer.status === 'paused' ? 'timer.pausedSuffix' : 'timer.restSuffix');
  return <Figure value={formatSeconds(remainingSec)} unit={suffix} isTabular />;
}

function RestProgress(): ReactNode {
  const timer = useTimerState();
  const percentage = (useRemainingSec(timer) / timer.totalSec) * 100;
  return <View className="absolute bottom-0 h-0.75 bg-line" style={{ width: `${percentage}%` }} />;
}

/** The slim form of the rest timer. It is absent while the timer is idle. */
export function RestBar({ entryKey }: { entryKey?: EntryKey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useTimerStatus();
  const { pauseRest, resumeRest, stopRest } = useTimerActions();
  if (status === 'idle') return null;

  const isDone = status === 'done';
  const mainAction = {
    running: { label: t('timer.pause'), icon: Pause, onPress: pauseRest },
    paused: { label: t('timer.resume'), icon: Play, onPress: resumeRest },
    done: { label: t('common.dismiss'), icon: X, onPress: stopRest },
  }[status];

  return (
    <Panel className="overflow-hidden">
      <View className="flex-row items-center gap-1 p-2 xs:gap-1.5">
        <PressTarget
          feedback="opacity"
          accessibilityHint={t('timer.restTimer')}
          onPress={() => navigation.navigate('RestTimer', entryKey)}
          className="min-h-12 flex-1 justify-center pl-2 xs:pl-3"
        >
          {isDone ? (
            <Text role="status" variant="heading" tone="done">
              {t('timer.done')}
            </Text>
          ) : (
            <RestClock />
          )}
        </PressTarget>
        {!isDone && <AdjustRestButton direction={-1} className={ADJUST_BUTTON_CLASS} />}
        {!isDone && <AdjustRestButton direction={1} className={ADJUST_BUTTON_CLASS} />}
        <IconButton variant="onPanel" {...mainAction} />
      </View>
      {!isDone && <RestProgress />}
    </Panel>
  );
}
