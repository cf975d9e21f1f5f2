import type { Diary } from './diary';
import { hasBodyPart, listRows } from './queries';

/** Counts broken references. No edit creates one, so any is a sign that stored data was lost. */
export function countOrphans(diary: Diary): number {
  const hiddenEntryCount = diary.rows.entries.size - diary.sessionByEntry.size;
  const missingEntryIds = [
    ...diary.setsByEntry.listKeys(),
    ...diary.cardioLogsByEntry.listKeys(),
  ].filter(entryId => !diary.rows.entries.has(entryId));
  const emptyWorkoutCount = diary.rows.workouts.size - diary.workoutDates.length;
  const exercisesWithoutBodyPart = listRows(diary, 'exercises').filter(
    exercise => !hasBodyPart(diary, exercise),
  );
  return (
    hiddenEntryCount + missingEntryIds.length + emptyWorkoutCount + exercisesWithoutBodyPart.length
  );
}
