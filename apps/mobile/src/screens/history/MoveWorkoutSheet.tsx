import { useDialog } from '@chalkmark/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Sheet } from '@/components/dialogs/Sheet';
import { useOfferUndo } from '@/components/useOfferUndo';
import { getMonthStartDate } from '@/domain/dates';
import { findWorkout } from '@/domain/diary/queries';
import { moveWorkout } from '@/domain/edits/workouts';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

import { WorkoutCalendar } from './WorkoutCalendar';

type MoveWorkoutSheetProps = { date: LocalDate; onMoved: (targetDate: LocalDate) => void };

export function MoveWorkoutSheet({ date, onMoved }: MoveWorkoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { openDialog, closeDialog } = useDialog();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();
  const diary = useDiary();
  const [monthStartDate, setMonthStartDate] = useState(() => getMonthStartDate(date));

  function performMove(targetDate: LocalDate): void {
    applyEdit(context => moveWorkout(context, date, targetDate));
    offerUndo(t('history.moved', { day: formatDay(targetDate, 'dayMonth', date) }));
    onMoved(targetDate);
  }

  function selectTargetDate(targetDate: LocalDate): void {
    closeDialog();
    if (targetDate === date) return;
    if (!findWorkout(diary, targetDate)) {
      performMove(targetDate);
      return;
    }
    openDialog(
      <ConfirmDialog
        title={t('history.mergeTitle')}
        message={t('history.mergeMessage', { day: formatDay(targetDate, 'weekdayDayMonth', date) })}
        confirmLabel={t('history.merge')}
        onConfirm={() => performMove(targetDate)}
      />,
    );
  }

  return (
    <Sheet title={t('history.move')}>
      <View className="p-2">
        <WorkoutCalendar
          monthStartDate={monthStartDate}
          selectedDate={date}
          onChangeMonth={setMonthStartDate}
          onSelectDate={selectTargetDate}
        />
      </View>
    </Sheet>
  );
}
