import { PressTarget, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TIMER_ADJUSTMENT_SEC } from '@/domain/timer';
import { useTimerActions } from '@/stores/timerHooks';

type AdjustRestButtonProps = { direction: -1 | 1; disabled?: boolean; className: string };

export function AdjustRestButton({
  direction,
  disabled,
  className,
}: AdjustRestButtonProps): ReactNode {
  const { t } = useTranslation();
  const { adjustRest } = useTimerActions();
  const seconds = `${direction > 0 ? '+' : '−'}${TIMER_ADJUSTMENT_SEC}`;
  return (
    <PressTarget
      aria-label={t('timer.adjustLabel', { seconds })}
      disabled={disabled}
      onPress={() => adjustRest(direction * TIMER_ADJUSTMENT_SEC)}
      className={`items-center justify-center rounded-full ${className}`}
    >
      <Text variant="strong">{seconds}</Text>
    </PressTarget>
  );
}
