import { listDates, shiftDate } from '@/domain/dates';

const EXERCISE_NAMES = ['Squat', 'Bench Press', 'Barbell Row', 'Leg Curl', 'Deadlift'];
const SETS_PER_EXERCISE = 5;

/** A hand-kept sheet with 25 sets on each day up to `lastDate`. */
export function generateCsv(setCount: number, lastDate: string): string {
  const dayCount = setCount / (EXERCISE_NAMES.length * SETS_PER_EXERCISE);
  const rows = listDates(shiftDate(lastDate, 1 - dayCount, 'day'), dayCount, 'day').flatMap(
    (date, dayIndex) =>
      EXERCISE_NAMES.map(name =>
        `${date},${name},${60 + (dayIndex % 40) * 2.5},5\n`.repeat(SETS_PER_EXERCISE),
      ),
  );
  return `Date,Exercise,Weight (kg),Reps\n${rows.join('')}`;
}
