// The reference model: a plain tree without ids, workouts, entries or indexes. A log is one number,
// which stands for the reps of a set or the seconds of a cardio log.

import type { Diary } from '@/domain/diary/diary';
import { listBodyPartExercises, listExerciseSessions, listRows } from '@/domain/diary/queries';
import type { Drafts } from '@/domain/drafts';
import type { ExerciseType } from '@/domain/model';

export const DATES = ['2027-01-04', '2027-01-05', '2027-01-06'];

type LogsByDate = Record<string, number[]>;
export type ModelExercise = {
  type: ExerciseType;
  deletedAt: number | null;
  logged: LogsByDate;
  planned: LogsByDate;
};
/** Body parts and their exercises, by name. */
export type Model = Record<
  string,
  { deletedAt: number | null; exercises: Record<string, ModelExercise> }
>;

function mapDates(getLogs: (date: string) => number[]): LogsByDate {
  return Object.fromEntries(DATES.map(date => [date, getLogs(date)]));
}

function mapByName(rows, getValue) {
  return Object.fromEntries(rows.map(row => [row.name, getValue(row)]));
}

export function createModelExercise(type: ExerciseType): ModelExercise {
  return { type, deletedAt: null, logged: mapDates(() => []), planned: mapDates(() => []) };
}

export function cloneModel(model: Model): Model {
  return JSON.parse(JSON.stringify(model));
}

export function listModelExercises(model: Model) {
  return Object.values(model).flatMap(bodyPart => Object.values(bodyPart.exercises));
}

export function omitPlans(model: Model) {
  const copy = cloneModel(model);
  for (const exercise of listModelExercises(copy)) exercise.planned = mapDates(() => []);
  return copy;
}

/** The sets or cardio logs on `date`, from one exercise's sessions or drafts. */
export function listLogs(entries, date: string) {
  return entries
    .filter(entry => entry.date === date)
    .flatMap(entry => [...entry.sets, ...entry.cardioLogs]);
}

/** Projects the real diary onto the model's shape. */
export function convertToModel(diary: Diary, drafts: Drafts): Model {
  const groupByDate = entries =>
    mapDates(date => listLogs(entries, date).map(log => log.reps ?? log.durationSec));
  return mapByName(listRows(diary, 'bodyParts'), bodyPart => ({
    deletedAt: bodyPart.deletedAt,
    exercises: mapByName(listBodyPartExercises(diary, bodyPart.id), ({ id, type, deletedAt }) => ({
      type,
      deletedAt,
      logged: groupByDate(listExerciseSessions(diary, id)),
      planned: groupByDate(drafts.filter(draft => draft.exerciseId === id)),
    })),
  }));
}
