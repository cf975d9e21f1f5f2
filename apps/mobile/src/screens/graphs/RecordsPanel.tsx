import { FigureRow, Panel, Section } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/domain/model';
import { findAllTimeBest } from '@/domain/records';
import type { SessionMetric } from '@/domain/sessionMetrics';
import { useMetricFigure } from '@/formatting/useMetricFigure';
import { useSettings } from '@/stores/settingsHooks';

type RecordsPanelProps = { sessions: readonly Session[]; metrics: readonly SessionMetric[] };

export function RecordsPanel({ sessions, metrics }: RecordsPanelProps): ReactNode {
  const { t } = useTranslation();
  const createFigure = useMetricFigure();
  const { defaultUnit } = useSettings();
  return (
    <Panel className="px-5 py-4">
      <Section label={t('graphs.records')}>
        <FigureRow
          figures={metrics.map(metric =>
            createFigure(metric, findAllTimeBest(sessions, metric, defaultUnit)),
          )}
        />
      </Section>
    </Panel>
  );
}
