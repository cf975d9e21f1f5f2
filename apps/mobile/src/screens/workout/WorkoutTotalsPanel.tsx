import { FigureRow, Panel } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/domain/model';
import { sumSessions } from '@/domain/totals';
import { useFormatters } from '@/formatting/FormattersContext';
import { formatSeconds } from '@/formatting/numberFormatters';
import { useMetricFigure } from '@/formatting/useMetricFigure';
import { useSettings } from '@/stores/settingsHooks';

type WorkoutTotalsPanelProps = { sessions: readonly Session[]; recordCount: number };

export function WorkoutTotalsPanel({ sessions, recordCount }: WorkoutTotalsPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatExact } = useFormatters();
  const createFigure = useMetricFigure();
  const { defaultUnit } = useSettings();
  const { setCount, repCount, volume, cardio } = sumSessions(sessions, defaultUnit);
  const figures = [
    volume > 0 && createFigure('volume', volume),
    volume === 0 && repCount > 0 && { label: t('metrics.reps'), value: formatExact(repCount) },
    setCount > 0 && {
      label: t('workout.setsLabel', { count: setCount }),
      value: formatExact(setCount),
    },
    recordCount > 0 && {
      label: t('workout.recordsLabel', { count: recordCount }),
      value: formatExact(recordCount),
    },
    cardio.durationSec > 0 && {
      label: t('common.cardio'),
      value: formatSeconds(cardio.durationSec),
    },
    cardio.distance !== null && createFigure('distance', cardio.distance),
  ];
  return (
    <Panel className="px-5 py-4">
      <FigureRow figures={figures.filter(figure => figure !== false)} />
    </Panel>
  );
}
