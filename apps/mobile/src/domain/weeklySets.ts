import { listDates } from './dates';
import type { Diary } from './diary/diary';
import {
  getExerciseBodyPart,
  listActiveBodyParts,
  listActiveExercises,
  listDateSessions,
} from './diary/queries';
import type { BodyPart, LocalDate } from './model';

/** `setCounts` has one element per requested week. */
export type WeeklySets = { bodyPart: BodyPart; setCounts: number[] };

/** Counts sets, without warm-ups, for each body part that has strength exercises or such sets. */
export function countWeeklySets(diary: Diary, weekStartDates: readonly LocalDate[]): WeeklySets[] {
  const createCounts = (): number[] => weekStartDates.map(() => 0);
  const countsByBodyPart = new Map(
    listActiveBodyParts(diary)
      .filter(({ id }) => listActiveExercises(diary, id).some(({ type }) => type === 'strength'))
      .map(bodyPart => [bodyPart, createCounts()]),
  );

  weekStartDates.forEach((weekStartDate, weekIndex) => {
    const sessions = listDates(weekStartDate, 7, 'day').flatMap(date =>
      listDateSessions(diary, date),
    );
    for (const session of sessions) {
      const setCount = session.sets.filter(set => !set.warmUp).length;
      if (setCount === 0) continue;
      const bodyPart = getExerciseBodyPart(diary, session.exerciseId);
      const setCounts = countsByBodyPart.get(bodyPart) ?? createCounts();
      setCounts[weekIndex] = (setCounts[weekIndex] ?? 0) + setCount;
      countsByBodyPart.set(bodyPart, setCounts);
    }
  });
  return [...countsByBodyPart].map(([bodyPart, setCounts]) => ({ bodyPart, setCounts }));
}
