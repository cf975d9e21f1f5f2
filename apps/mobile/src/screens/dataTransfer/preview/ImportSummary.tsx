import { FigureRow, Panel, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportSource, ImportPlan } from '@/data/import/types';
import { useFormatters } from '@/formatting/FormattersContext';

export function ImportSummary({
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
    { label: t('dataTransfer.workouts'), count: plan.workoutCount },
    { label: t('workout.setsLabel', { count: plan.setCount }), count: plan.setCount },
    { label: t('dataTransfer.newExercises'), count: plan.newExercises.length },
    { label: t('dataTransfer.cardioLogs'), count: plan.cardioLogCount },
  ];
  const figures = counts
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => ({ label, value: formatExact(count) }));

  return (
    <Panel className="gap-3 p-5">
      <View className="gap-1">
        <Text variant="sectionLabel" tone="quiet">
          {t(`importReport.sources.${source}`)}
        </Text>
        <Text variant="heading">
          {dateSpan
            ? `${formatDay(dateSpan.firstDate, 'dayMonth')} – ${formatDay(dateSpan.lastDate, 'dayMonth')}`
            : t('dataTransfer.nothingNew')}
        </Text>
      </View>
      {dateSpan && <FigureRow figures={figures} />}
    </Panel>
  );
}
