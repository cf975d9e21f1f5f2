import type { Diary } from './diary/diary';
import { listDateSessions, listTrainedBodyParts } from './diary/queries';
import type { LocalDate } from './model';

const RECENT_WORKOUT_COUNT = 14;

/** Cardio after lifting does not make a workout a different one. */
function getWorkoutKindKey(diary: Diary, date: LocalDate): string {
  const sessions = listDateSessions(diary, date);
  const strengthSessions = sessions.filter(session => session.sets.length > 0);
  return listTrainedBodyParts(diary, strengthSessions.length > 0 ? strengthSessions : sessions)
    .map(bodyPart => bodyPart.id)
    .sort()
    .join();
}

/** The latest workout of each recent combination of body parts, the longest ago first. */
export function listRepeatableWorkoutDates(diary: Diary, beforeDate: LocalDate): LocalDate[] {
  const recentDates = diary.workoutDates
    .filter(date => date < beforeDate)
    .slice(-RECENT_WORKOUT_COUNT);
  const latestDateByKind = new Map(recentDates.map(date => [getWorkoutKindKey(diary, date), date]));
  return [...latestDateByKind.values()].sort();
}
