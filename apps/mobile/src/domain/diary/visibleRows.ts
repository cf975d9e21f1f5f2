import type { DiaryRows } from '../model';
import type { Diary } from './diary';
import { findWorkout, hasBodyPart, listDateSessions, listRows } from './queries';

/** Every row except orphans, so that each reference in the result can be resolved. */
export function listVisibleRows(diary: Diary): DiaryRows {
  const sessions = diary.workoutDates.flatMap(date => listDateSessions(diary, date));
  const exercises = listRows(diary, 'exercises').filter(exercise => hasBodyPart(diary, exercise));
  const exerciseIds = new Set(exercises.map(exercise => exercise.id));
  return {
    bodyParts: listRows(diary, 'bodyParts'),
    exercises,
    workouts: diary.workoutDates.flatMap(date => findWorkout(diary, date) ?? []),
    entries: sessions.map(session => session.entry),
    sets: sessions.flatMap(session => session.sets),
    cardioLogs: sessions.flatMap(session => session.cardioLogs),
    routines: listRows(diary, 'routines').map(routine => ({
      ...routine,
      exerciseIds: routine.exerciseIds.filter(id => exerciseIds.has(id)),
    })),
    bodyWeights: listRows(diary, 'bodyWeights'),
  };
}
