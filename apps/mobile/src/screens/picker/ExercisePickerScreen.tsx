import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/components/useStackNavigation';
import { pickExercise } from '@/domain/edits/planning';
import type { Exercise } from '@/domain/model';
import { useFormatters } from '@/formatting/FormattersContext';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clockHooks';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useLoggingDate } from '@/stores/useLoggingDate';

import { ExerciseChooser } from './ExerciseChooser';

export function ExercisePickerScreen({ route }: ScreenProps<'ExercisePicker'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useStackNavigation();
  const { applyEdit } = useDiaryActions();
  const today = useToday();
  const date = useLoggingDate(route.params.date);

  function addToWorkout({ id: exerciseId }: Exercise): void {
    applyEdit(context => pickExercise(context, { date, exerciseId }));
    navigation.replace('Logger', { date, exerciseId });
  }

  return (
    <ExerciseChooser
      caption={date === today ? t('common.today') : formatDay(date, 'weekdayDayMonth', today)}
      bodyPartId={route.params.bodyPartId}
      onPick={addToWorkout}
    />
  );
}
