import { QuietButton, useDialog } from '@chalkmark/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BodyWeightDialog } from '@/components/dialogs/BodyWeightDialog';
import { NoteDialog } from '@/components/dialogs/NoteDialog';
import { findWorkout } from '@/domain/diary/queries';
import { findBodyWeight } from '@/domain/edits/bodyWeights';
import { setWorkoutNote } from '@/domain/edits/workouts';
import type { LocalDate } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiary, useDiaryActions } from '@/stores/diaryHooks';

/** The workout's note and the day's body weight. */
export function DayNotes({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatExact } = useFormatters();
  const { openDialog } = useDialog();
  const { applyEdit } = useDiaryActions();
  const diary = useDiary();
  const workout = findWorkout(diary, date);
  const bodyWeight = findBodyWeight(diary, date);
  const bodyWeightLabel = bodyWeight
    ? t('workout.bodyWeightValue', { weight: formatExact(bodyWeight.weight, bodyWeight.unit) })
    : t('workout.addBodyWeight');

  function editNote(): void {
    openDialog(
      <NoteDialog
        title={t('workout.noteTitle')}
        placeholder={t('workout.notePlaceholder')}
        initialNote={workout?.note ?? ''}
        onSave={note => applyEdit(context => setWorkoutNote(context, date, note))}
      />,
    );
  }

  return (
    <View className="-mt-2 flex-row flex-wrap justify-between gap-x-4">
      {workout && (
        <QuietButton label={workout.note ?? t('common.addNote')} icon={Pencil} onPress={editNote} />
      )}
      <QuietButton
        label={bodyWeightLabel}
        icon={Scale}
        onPress={() => openDialog(<BodyWeightDialog date={date} />)}
      />
    </View>
  );
}
