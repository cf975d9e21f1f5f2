import { addStarterExercises } from '@/domain/edits/starterExercises';
import { useFormatters } from '@/formatting/FormattersContext';
import { useDiaryActions } from '@/stores/diaryHooks';

/** Returns a function that adds the missing common exercises and returns their count. */
export function useAddStarterExercises(): () => number {
  const { language } = useFormatters();
  const { applyEdit } = useDiaryActions();
  return () => applyEdit(context => addStarterExercises(context, language)).addedExerciseCount;
}
