import { Caption, Text } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import type { Backup } from '@/data/backup/backup';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import type { DiaryRows } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary } from '@/stores/diaryHooks';

function DiarySummary({ label, rows }: { label: string; rows: DiaryRows }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const lastDate = rows.workouts
    .map(workout => workout.date)
    .sort()
    .at(-1);
  return (
    <View accessible className="min-w-[45%] grow gap-0.5 rounded-row bg-recess p-3">
      <Text variant="sectionLabel" tone="quiet">
        {label}
      </Text>
      <Text variant="strong">{t('common.workoutCount', { count: rows.workouts.length })}</Text>
      <Caption>{t('common.setCount', { count: rows.sets.length })}</Caption>
      <Caption>{t('common.exerciseCount', { count: rows.exercises.length })}</Caption>
      {lastDate ? (
        <Caption>{t('dataTransfer.until', { day: formatDay(lastDate, 'dayMonth') })}</Caption>
      ) : null}
    </View>
  );
}

export function RestoreDialog({
  backup,
  onConfirm,
}: {
  backup: Backup;
  onConfirm: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const currentRows = listVisibleRows(useDiary());
  return (
    <ConfirmDialog
      title={t('dataTransfer.restoreTitle')}
      message={t('dataTransfer.restoreMessage')}
      confirmLabel={t('dataTransfer.restore')}
      onConfirm={onConfirm}
    >
      <View className="flex-row flex-wrap gap-2">
        <DiarySummary label={t('dataTransfer.now')} rows={currentRows} />
        <DiarySummary label={t('dataTransfer.backup')} rows={backup.rows} />
      </View>
    </ConfirmDialog>
  );
}
