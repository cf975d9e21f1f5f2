import { Row, Tag } from '@chalkmark/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countLogs, type DayEntry } from '@/domain/drafts';
import type { LocalDate, StrengthSet } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';

import { RecordTag } from './tags';
import { useStackNavigation } from './useStackNavigation';

type EntryRowProps = {
  date: LocalDate;
  dayEntry: DayEntry;
  dayRecords: readonly StrengthSet[];
  action?: ReactNode;
};

/** One exercise of a day. Pressing it opens its logger. */
export function EntryRow({ date, dayEntry, dayRecords, action }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { describeLogs } = useFormatters();
  const navigation = useStackNavigation();
  const { exercise, session, draft } = dayEntry;
  const plannedCount = countLogs(draft);
  const hasRecord = dayRecords.some(set => set.entryId === session?.entry.id);
  const shownLogs = session ?? draft;

  return (
    <Row
      title={exercise.name}
      caption={(shownLogs && describeLogs(shownLogs)) || t('workout.nothingLogged')}
      action={action}
      onPress={() => navigation.navigate('Logger', { date, exerciseId: exercise.id })}
    >
      {(hasRecord || plannedCount > 0) && (
        <View className="items-end gap-1">
          {hasRecord && <RecordTag />}
          {plannedCount > 0 && (
            <Tag
              label={
                session ? t('workout.plannedCount', { count: plannedCount }) : t('common.planned')
              }
            />
          )}
        </View>
      )}
    </Row>
  );
}
