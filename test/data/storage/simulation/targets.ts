// Each function turns a step's random `index` into a target, or undefined if there is none.

import { listBodyPartExercises, listExerciseSessions, listRows } from '@/domain/diary/queries';
import { findByName } from '@/domain/names';

import { DATES, listLogs } from './model';

function selectItem(items, index: number) {
  return items[index % items.length];
}

function listBodyPartTargets({ model, context }) {
  return Object.entries(model).map(([name, bodyPart]) => {
    const { id } = findByName(listRows(context.diary, 'bodyParts'), name);
    return { id, name, bodyPart };
  });
}

function listExerciseTargets(step) {
  return listBodyPartTargets(step).flatMap(({ id: bodyPartId, bodyPart }) =>
    Object.entries(bodyPart.exercises).map(([name, exercise]) => {
      const { id } = findByName(listBodyPartExercises(step.context.diary, bodyPartId), name);
      return { id, name, bodyPart, exercise };
    }),
  );
}

export function selectBodyPart(step) {
  const targets = listBodyPartTargets(step).filter(({ bodyPart }) => bodyPart.deletedAt === null);
  return selectItem(targets, step.index);
}

export function selectExercise(step) {
  const targets = listExerciseTargets(step).filter(({ exercise }) => exercise.deletedAt === null);
  return selectItem(targets, step.index);
}

/** A logged or planned log. `values[logIndex]` is its value in the model. */
export function selectLog(step) {
  const { diary, drafts } = step.context;
  const targets = listExerciseTargets(step).flatMap(({ id: exerciseId, exercise }) => {
    const listTargets = (entries, valuesByDate) =>
      DATES.flatMap(date =>
        listLogs(entries, date).map((log, logIndex) => ({
          log,
          logIndex,
          values: valuesByDate[date],
        })),
      );
    const exerciseDrafts = drafts.filter(draft => draft.exerciseId === exerciseId);
    return [
      ...listTargets(listExerciseSessions(diary, exerciseId), exercise.logged),
      ...listTargets(exerciseDrafts, exercise.planned),
    ];
  });
  return selectItem(targets, step.index);
}
