import { listDayEntries } from '@/domain/drafts';
import { deleteBodyPart } from '@/domain/edits/bodyParts';
import { deleteExercises } from '@/domain/edits/exercises';

import type { DiaryBuilder } from '../support/DiaryBuilder';

/** Each exercise of the day in order, with the weights of its logged and planned sets. */
export function summarizeDay({ diary, drafts }: DiaryBuilder, date: string) {
  const listWeights = logs => logs?.sets.map(set => set.weight) ?? [];
  return listDayEntries(diary, drafts, date).map(({ exercise, session, draft }) => ({
    name: exercise.name,
    logged: listWeights(session),
    planned: listWeights(draft),
  }));
}

export function getEntryKey(builder: DiaryBuilder, date: string, exerciseName: string) {
  return { date, exerciseId: builder.getExercise(exerciseName).id };
}

export function deleteExerciseByName(builder: DiaryBuilder, name: string) {
  return builder.applyEdit(context => deleteExercises(context, [builder.getExercise(name)]));
}

export function deleteBodyPartByName(builder: DiaryBuilder, name: string) {
  return builder.applyEdit(context => deleteBodyPart(context, builder.getBodyPart(name).id));
}

export function listNames(rows: readonly { name: string }[]) {
  return rows.map(row => row.name);
}
