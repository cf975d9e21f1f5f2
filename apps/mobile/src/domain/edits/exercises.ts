import { deleteRow, putRow, type DiaryChange } from '../diary/change';
import type { Diary } from '../diary/diary';
import {
  getRow,
  hasSessions,
  listActiveExercises,
  listBodyPartExercises,
  listRows,
} from '../diary/queries';
import { MAX_NAME_LENGTHS } from '../limits';
import type { Exercise, Id } from '../model';
import { cleanName, findByName, validateName, type NameError } from '../names';
import type { DiaryEdit, EditContext } from './edit';

export type NewExercise = Pick<Exercise, 'bodyPartId' | 'name' | 'type' | 'barbell'>;
type ExerciseFields = Pick<Exercise, 'bodyPartId' | 'name' | 'note' | 'restSec' | 'barbell'>;
type ExerciseAddition = { change: DiaryChange; exercise: Exercise; isRestored: boolean };

/** Pass `id` when renaming or moving, so that the exercise is not its own duplicate. */
export function validateExerciseName(
  diary: Diary,
  { id, bodyPartId, name }: { id?: Id; bodyPartId: Id; name: string },
): NameError | null {
  const siblings = listActiveExercises(diary, bodyPartId).filter(exercise => exercise.id !== id);
  return validateName(name, MAX_NAME_LENGTHS.exercise, siblings);
}

/** Restores a soft-deleted exercise with the same name and type instead, if there is one. */
export function addExercise(context: EditContext, fields: NewExercise): ExerciseAddition {
  const restorableExercises = listBodyPartExercises(context.diary, fields.bodyPartId).filter(
    exercise => exercise.deletedAt !== null && exercise.type === fields.type,
  );
  const deletedExercise = findByName(restorableExercises, fields.name);
  const exercise: Exercise = {
    ...(deletedExercise ?? { ...fields, id: context.createId(), createdAt: context.now }),
    name: cleanName(fields.name),
    deletedAt: null,
  };
  return {
    change: [putRow('exercises', exercise)],
    exercise,
    isRestored: deletedExercise !== undefined,
  };
}

export function editExercise(
  { diary }: EditContext,
  exerciseId: Id,
  fields: Partial<ExerciseFields>,
): DiaryEdit {
  const exercise = { ...getRow(diary, 'exercises', exerciseId), ...fields };
  return { change: [putRow('exercises', { ...exercise, name: cleanName(exercise.name) })] };
}

function removeFromRoutines(diary: Diary, exerciseIds: readonly Id[]): DiaryChange {
  return listRows(diary, 'routines').flatMap(routine => {
    const remainingIds = routine.exerciseIds.filter(id => !exerciseIds.includes(id));
    if (remainingIds.length === routine.exerciseIds.length) return [];
    return putRow('routines', { ...routine, exerciseIds: remainingIds });
  });
}

/** Soft-deletes the exercises that have history, and removes the others. */
export function deleteExercises(
  { diary, drafts, now }: EditContext,
  exercises: readonly Exercise[],
): Required<DiaryEdit> {
  const softDeletions = exercises
    .filter(exercise => hasSessions(diary, exercise) && exercise.deletedAt === null)
    .map(exercise => putRow('exercises', { ...exercise, deletedAt: now }));
  const removedIds = exercises
    .filter(exercise => !hasSessions(diary, exercise))
    .map(exercise => exercise.id);
  return {
    change: [
      ...softDeletions,
      ...removedIds.map(id => deleteRow('exercises', id)),
      ...removeFromRoutines(diary, removedIds),
    ],
    drafts: drafts.filter(draft => !exercises.some(exercise => exercise.id === draft.exerciseId)),
  };
}
