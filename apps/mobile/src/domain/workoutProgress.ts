import { getLocalDate, shiftDate } from './dates';
import type { Diary } from './diary/diary';
import { findWorkout } from './diary/queries';
import type { LocalDate, Timestamp } from './model';

const OVERNIGHT_TIMEOUT_MS = 3 * 60 * 60 * 1000;

/**
 * True for today, for a later date (after travelling west), and for yesterday until three hours
 * after its last set.
 */
export function isWorkoutInProgress(diary: Diary, date: LocalDate, now: Timestamp): boolean {
  const today = getLocalDate(now);
  if (date >= today) return true;
  const lastLoggedAt = findWorkout(diary, date)?.lastLoggedAt;
  return (
    lastLoggedAt !== undefined &&
    now - lastLoggedAt < OVERNIGHT_TIMEOUT_MS &&
    date === shiftDate(today, -1, 'day')
  );
}
