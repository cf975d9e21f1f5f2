import type { LabelledFigure } from '@chalkmark/ui';
import { useTranslation } from 'react-i18next';

import type { SessionMetric } from '@/domain/sessionMetrics';
import { getDefaultDistanceUnit } from '@/domain/units';
import { useSettings } from '@/stores/settingsHooks';

import { useFormatters } from './FormattersContext';
import { getPaceUnit } from './logFormatters';
import { formatSeconds, MISSING_FIGURE } from './numberFormatters';

/** Returns a function that gives a value of `measureSession` its label, text and unit. */
export function useMetricFigure(): (
  metric: SessionMetric,
  value: number | undefined,
) => LabelledFigure {
  const { t } = useTranslation();
  const { formatRounded } = useFormatters();
  const { defaultUnit } = useSettings();
  const distanceUnit = getDefaultDistanceUnit(defaultUnit);
  const units: Record<SessionMetric, string | undefined> = {
    oneRepMax: defaultUnit,
    weight: defaultUnit,
    volume: defaultUnit,
    reps: t('common.repsUnit'),
    duration: undefined,
    distance: distanceUnit,
    pace: getPaceUnit(distanceUnit),
    calories: t('common.calorieUnit'),
  };

  return (metric, value) => {
    const label = t(`metrics.${metric}`);
    if (value === undefined) return { label, value: MISSING_FIGURE };
    const isTime = metric === 'duration' || metric === 'pace';
    return {
      label,
      value: isTime ? formatSeconds(value) : formatRounded(value),
      unit: metric === 'reps' && value === 1 ? t('common.repUnit') : units[metric],
    };
  };
}
