import { FigureRow, Panel, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportSource, ImportPlan } from '@/data/import/types';
import { useFormatters } from '@/formatting/FormattersContext';

export function ImportTotalsPanel({
  source,
  plan,
}: {
  source: ExportSource;
  plan: ImportPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatExact } = useFormatters();
  const { dateSpan } = plan;
  const counts = [
    { labelKey: 'dataTransfer.workoutsLabel', count: plan.workoutCount },
    { labelKey: 'workout.setsLabel', count: plan.setCount },
    { labelKey: 'dataTransfer.newExercisesLabel', count: plan.newExercises.length },
    { labelKey: 'dataTransfer.cardioLogsLabel', count: plan.cardioLogCount },
  ] as const;
  const figures = counts
    .filter(({ count }) => count > 0)
    .map(({ labelKey, count }) => ({ label: t(labelKey, { count }), value: formatExact(count) }));
  const spanDates = dateSpan ? [...new Set([dateSpan.firstDate, dateSpan.lastDate])] : [];

  return (
    <Panel className="gap-3 p-5">
      <View className="gap-1">
        <Text variant="sectionLabel" tone="quiet">
          {t(`importReport.sources.${source}`)}
        </Text>
        <Text variant="heading">
          {spanDates.map(date => formatDay(date, 'dayMonth')).join(' – ') ||
            t('dataTransfer.nothingNew')}
        </Text>
      </View>
      {dateSpan && <FigureRow figures={figures} />}
    </Panel>
  );
}
