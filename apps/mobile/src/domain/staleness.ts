import { countDaysBetween } from './dates';
import type { Diary } from './diary/diary';
import { listActiveBodyParts, listBodyPartExercises, listExerciseSessions } from './diary/queries';
import type { BodyPart, Id, LocalDate } from './model';

/** `dayCount` is null if the body part was never trained. */
export type BodyPartStaleness = { bodyPart: BodyPart; dayCount: number | null };

/** A date after `today`, which travelling west can cause, counts as today. */
export function countDaysSince(date: LocalDate, today: LocalDate): number {
  return Math.max(0, countDaysBetween(date, today));
}

/** Sessions of deleted exercises count. Null if the body part was never trained. */
export function countDaysSinceTrained(
  diary: Diary,
  bodyPartId: Id,
  today: LocalDate,
): number | null {
  const lastDate = listBodyPartExercises(diary, bodyPartId)
    .flatMap(exercise => listExerciseSessions(diary, exercise.id).at(-1)?.date ?? [])
    .sort()
    .at(-1);
  return lastDate === undefined ? null : countDaysSince(lastDate, today);
}

/** Most stale first, starting with those never trained. Ties follow the user's order. */
export function listBodyPartStaleness(diary: Diary, today: LocalDate): BodyPartStaleness[] {
  const getRank = ({ dayCount }: BodyPartStaleness): number => dayCount ?? Number.MAX_SAFE_INTEGER;
  return listActiveBodyParts(diary)
    .map(bodyPart => ({ bodyPart, dayCount: countDaysSinceTrained(diary, bodyPart.id, today) }))
    .sort(
      (first, second) =>
        getRank(second) - getRank(first) || first.bodyPart.sortOrder - second.bodyPart.sortOrder,
    );
}
