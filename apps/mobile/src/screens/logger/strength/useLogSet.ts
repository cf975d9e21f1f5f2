import { logSet } from '@/domain/edits/logging';
import type { Exercise, LocalDate, SetValues } from '@/domain/model';
import { findRecordSetIds } from '@/domain/records';
import { selectTimerPreset } from '@/domain/timer';
import { isWorkoutInProgress } from '@/domain/workoutProgress';
import { useDiaryActions } from '@/stores/diaryHooks';
import { useSettings } from '@/stores/settingsHooks';
import { useServices } from '@/stores/StoresContext';
import { useTimerActions } from '@/stores/timerHooks';

/** Returns a function that stores a set, confirms it with a haptic, and starts the rest. */
export function useLogSet(date: LocalDate, exercise: Exercise): (values: SetValues) => void {
  const { crashReports, feedback } = useServices();
  const { autoStartTimer, timerPresetsSec } = useSettings();
  const { applyEdit, createEditContext } = useDiaryActions();
  const { startRest } = useTimerActions();

  return values => {
    const { setId } = applyEdit(context =>
      logSet(context, { date, exerciseId: exercise.id }, values),
    );
    crashReports.leaveBreadcrumb({ type: 'set saved' });

    const { diary, now } = createEditContext();
    feedback.playHaptic(findRecordSetIds(diary, exercise.id).has(setId) ? 'success' : 'tick');
    if (autoStartTimer && isWorkoutInProgress(diary, date, now)) {
      startRest(selectTimerPreset(timerPresetsSec, exercise.restSec));
    }
  };
}
