import { compareByDate } from '../dates';
import type {
  BodyPart,
  CollectionName,
  EntryKey,
  Exercise,
  Id,
  LocalDate,
  RowByCollection,
  Session,
  Workout,
} from '../model';
import type { Diary } from './diary';

/** For ids that are known to exist, such as a session's exercise. Throws otherwise. */
export function getRow<Name extends CollectionName>(
  diary: Diary,
  collection: Name,
  id: Id,
): RowByCollection[Name] {
  const row = diary.rows[collection].get(id);
  if (!row) throw new Error(`Collection ${collection} has no row with id ${id}`);
  return row;
}

/** Includes soft-deleted rows and orphans. */
export function listRows<Name extends CollectionName>(
  diary: Diary,
  collection: Name,
): RowByCollection[Name][] {
  return [...diary.rows[collection].values()];
}

/** In the user's order, without deleted ones. */
export function listActiveBodyParts(diary: Diary): BodyPart[] {
  return listRows(diary, 'bodyParts')
    .filter(bodyPart => bodyPart.deletedAt === null)
    .sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Unsorted, with deleted ones. */
export function listBodyPartExercises(diary: Diary, bodyPartId: Id): Exercise[] {
  return listRows(diary, 'exercises').filter(exercise => exercise.bodyPartId === bodyPartId);
}

/** Unsorted, without deleted ones. */
export function listActiveExercises(diary: Diary, bodyPartId: Id): Exercise[] {
  return listBodyPartExercises(diary, bodyPartId).filter(exercise => exercise.deletedAt === null);
}

/** False only for an orphan. */
export function hasBodyPart(diary: Diary, exercise: Exercise): boolean {
  return diary.rows.bodyParts.has(exercise.bodyPartId);
}

export function getExerciseBodyPart(diary: Diary, exerciseId: Id): BodyPart {
  return getRow(diary, 'bodyParts', getRow(diary, 'exercises', exerciseId).bodyPartId);
}

/** The distinct body parts of `items`, in order of first appearance. */
export function listTrainedBodyParts(
  diary: Diary,
  items: readonly { exerciseId: Id }[],
): BodyPart[] {
  return [...new Set(items.map(item => getExerciseBodyPart(diary, item.exerciseId)))];
}

/** In workout order. */
export function listDateSessions(diary: Diary, date: LocalDate): readonly Session[] {
  return diary.sessionsByDate.getGroup(date);
}

/** Oldest first. */
export function listExerciseSessions(diary: Diary, exerciseId: Id): readonly Session[] {
  return diary.sessionsByExercise.getGroup(exerciseId);
}

export function hasSessions(diary: Diary, exercise: Exercise): boolean {
  return listExerciseSessions(diary, exercise.id).length > 0;
}

export function findSession(diary: Diary, { date, exerciseId }: EntryKey): Session | undefined {
  return listDateSessions(diary, date).find(session => session.exerciseId === exerciseId);
}

export function findSessionBefore(
  diary: Diary,
  { date, exerciseId }: EntryKey,
): Session | undefined {
  return listExerciseSessions(diary, exerciseId).findLast(session => session.date < date);
}

export function findWorkout(diary: Diary, date: LocalDate): Workout | undefined {
  const [session] = listDateSessions(diary, date);
  return session && getRow(diary, 'workouts', session.entry.workoutId);
}

export function findWorkoutDateBefore(diary: Diary, date: LocalDate): LocalDate | undefined {
  return diary.workoutDates.findLast(workoutDate => workoutDate < date);
}

/** The workout dates in the month of `date`, oldest first. */
export function listMonthWorkoutDates(diary: Diary, date: LocalDate): LocalDate[] {
  const yearAndMonth = date.slice(0, 7);
  return diary.workoutDates.filter(workoutDate => workoutDate.startsWith(yearAndMonth));
}

export function isDiaryEmpty(diary: Diary): boolean {
  return Object.values(diary.rows).every(rows => rows.size === 0);
}

/** The most recently trained first. Ties, such as those never trained, keep their order. */
export function sortByLastSession(diary: Diary, exercises: readonly Exercise[]): Exercise[] {
  const getLastSession = ({ id }: Exercise): { date: LocalDate } =>
    listExerciseSessions(diary, id).at(-1) ?? { date: '' };
  return [...exercises].sort((first, second) =>
    compareByDate(getLastSession(second), getLastSession(first)),
  );
}
