import { Caption, Text, useColor } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';

import { useRemainingSec } from '@/components/timer/useRemainingSec';
import type { TimerState } from '@/domain/timer';
import { formatSeconds } from '@/formatting/numberFormatters';

const MAX_RING_SIZE = 256;
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

/** `presetSec` is the time shown while the timer is idle. */
export function CountdownRing({
  timer,
  presetSec,
}: {
  timer: TimerState;
  presetSec: number;
}): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isIdle = timer.status === 'idle';
  const timerRemainingSec = useRemainingSec(timer);
  const remainingSec = isIdle ? presetSec : timerRemainingSec;
  const totalSec = isIdle ? presetSec : timer.totalSec;

  return (
    <View className="items-center justify-center">
      {/* Left to play, the ring sums frame times and drifts from `endsAt`, so each second redraws it. */}
      <CountdownCircleTimer
        key={`${remainingSec}/${totalSec}`}
        isPlaying={false}
        duration={totalSec}
        initialRemainingTime={remainingSec}
        size={Math.min(MAX_RING_SIZE, height * MAX_WINDOW_HEIGHT_FRACTION)}
        strokeWidth={14}
        colors={useColor('line') as ColorFormat}
        trailColor={useColor('recess') as ColorFormat}
      />
      <View accessible role="timer" className="absolute items-center">
        <Text variant="hugeFigure" isTabular>
          {formatSeconds(remainingSec)}
        </Text>
        <Caption>
          {timer.status === 'done'
            ? t('timer.done')
            : t('timer.ofTotal', { total: formatSeconds(totalSec) })}
        </Caption>
      </View>
    </View>
  );
}
