import type { ReactNode } from 'react';

import { useRouteRow } from '@/components/useRouteRow';
import { useStackNavigation } from '@/components/useStackNavigation';
import { addRoutineExercise } from '@/domain/edits/routines';
import type { Exercise } from '@/domain/model';
import type { ScreenProps } from '@/routes';
import { useDiaryActions } from '@/stores/diaryHooks';

import { ExerciseChooser } from './ExerciseChooser';

export function RoutineExercisePickerScreen({
  route,
}: ScreenProps<'RoutineExercisePicker'>): ReactNode {
  const navigation = useStackNavigation();
  const { applyEdit } = useDiaryActions();
  const { routineId } = route.params;
  const routine = useRouteRow('routines', routineId);

  function addToRoutine(exercise: Exercise): void {
    applyEdit(context => addRoutineExercise(context, routineId, exercise.id));
    navigation.goBack();
  }

  return <ExerciseChooser caption={routine?.name} onPick={addToRoutine} />;
}
