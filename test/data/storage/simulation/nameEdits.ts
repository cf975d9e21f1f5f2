import { getRow } from '@/domain/diary/queries';
import { addBodyPart, deleteBodyPart, renameBodyPart } from '@/domain/edits/bodyParts';
import { addExercise, deleteExercises, editExercise } from '@/domain/edits/exercises';

import { createModelExercise } from './model';
import { selectBodyPart, selectExercise } from './targets';

const BODY_PART_NAMES = ['Chest', 'Legs', 'Cardio'];
const EXERCISE_NAMES = ['Squat', 'Dip', 'Running'];

function deleteModelExercise({ exercises }, name: string, now: number) {
  const { type, logged, deletedAt } = exercises[name];
  exercises[name] = { ...createModelExercise(type), logged, deletedAt: deletedAt ?? now };
  if (Object.values(logged).flat().length === 0) delete exercises[name];
}

/** Each function changes `step.model`, and returns the real edit that must have the same effect. */
export const NAME_EDITS = {
  addOrRestoreBodyPart({ model, context, value }) {
    const name = BODY_PART_NAMES[value % BODY_PART_NAMES.length];
    if (model[name]?.deletedAt === null) return {};
    const exercises = model[name]?.exercises ?? {};
    for (const exercise of Object.values(exercises)) {
      if (exercise.deletedAt === model[name].deletedAt) exercise.deletedAt = null;
    }
    model[name] = { deletedAt: null, exercises };
    return addBodyPart(context, name);
  },

  renameBodyPart(step) {
    const target = selectBodyPart(step);
    if (!target) return {};
    delete step.model[target.name];
    step.model[step.uniqueName] = target.bodyPart;
    return renameBodyPart(step.context, target.id, step.uniqueName);
  },

  deleteBodyPart(step) {
    const { model, context } = step;
    const target = selectBodyPart(step);
    if (!target) return {};
    const { bodyPart } = target;
    for (const name of Object.keys(bodyPart.exercises)) {
      deleteModelExercise(bodyPart, name, context.now);
    }
    if (Object.keys(bodyPart.exercises).length > 0) bodyPart.deletedAt = context.now;
    else delete model[target.name];
    return deleteBodyPart(context, target.id);
  },

  addOrRestoreExercise(step) {
    const name = EXERCISE_NAMES[step.value % EXERCISE_NAMES.length];
    const type = name === 'Running' ? 'cardio' : 'strength';
    const target = selectBodyPart(step);
    if (!target || target.bodyPart.exercises[name]?.deletedAt === null) return {};
    const { exercises } = target.bodyPart;
    exercises[name] = { ...(exercises[name] ?? createModelExercise(type)), deletedAt: null };
    return addExercise(step.context, { bodyPartId: target.id, name, type });
  },

  renameAndMoveExercise(step) {
    const { context, uniqueName: name } = step;
    const target = selectExercise(step);
    if (!target) return {};
    const destination = selectBodyPart({ ...step, index: step.value });
    delete target.bodyPart.exercises[target.name];
    destination.bodyPart.exercises[name] = target.exercise;
    return editExercise(context, target.id, { name, bodyPartId: destination.id });
  },

  deleteExercise(step) {
    const { context } = step;
    const target = selectExercise(step);
    if (!target) return {};
    deleteModelExercise(target.bodyPart, target.name, context.now);
    return deleteExercises(context, [getRow(context.diary, 'exercises', target.id)]);
  },
};
