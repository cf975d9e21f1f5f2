import { showToast } from '@chalkmark/ui';
import { useTranslation } from 'react-i18next';

import type { EditContext } from '@/domain/edits/edit';
import type { PlanEdit } from '@/domain/edits/planning';
import { useDiaryActions } from '@/stores/diaryHooks';

import { useOfferUndo } from './useOfferUndo';

/** Returns a function that plans a workout or routine and tells the user what happened. */
export function useApplyPlan(): (createPlan: (context: EditContext) => PlanEdit) => void {
  const { t } = useTranslation();
  const { applyEdit } = useDiaryActions();
  const offerUndo = useOfferUndo();

  return createPlan => {
    const { plannedExerciseCount, skippedExercises } = applyEdit(createPlan);
    const skippedMessage =
      skippedExercises.length > 0
        ? t('workout.skippedExercises', {
            count: skippedExercises.length,
            names: skippedExercises.map(exercise => exercise.name).join(', '),
          })
        : undefined;
    const plannedMessage = t('workout.plannedExercises', { count: plannedExerciseCount });
    if (plannedExerciseCount === 0) showToast(skippedMessage ?? t('workout.nothingToPlan'));
    else offerUndo(skippedMessage ? `${plannedMessage}. ${skippedMessage}` : plannedMessage);
  };
}
