import { deleteRow, putRow, type DiaryChange } from '../diary/change';
import type { Diary } from '../diary/diary';
import {
  getRow,
  hasSessions,
  listActiveBodyParts,
  listBodyPartExercises,
  listRows,
} from '../diary/queries';
import { MAX_NAME_LENGTHS } from '../limits';
import type { BodyPart, Id } from '../model';
import { cleanName, findByName, validateName, type NameError } from '../names';
import type { DiaryEdit, EditContext } from './edit';
import { deleteExercises } from './exercises';

type BodyPartAddition = { change: DiaryChange; bodyPart: BodyPart; isRestored: boolean };

/** Pass `id` when renaming, so that the body part is not its own duplicate. */
export function validateBodyPartName(
  diary: Diary,
  { id, name }: { id?: Id; name: string },
): NameError | null {
  const siblings = listActiveBodyParts(diary).filter(bodyPart => bodyPart.id !== id);
  return validateName(name, MAX_NAME_LENGTHS.bodyPart, siblings);
}

/**
 * Restores a soft-deleted body part with the same name instead, if there is one, together with the
 * exercises that were deleted with it. An edit that adds several passes a distinct `batchIndex`
 * for each, to keep their order.
 */
export function addBodyPart(context: EditContext, name: string, batchIndex = 0): BodyPartAddition {
  const { diary } = context;
  const deletedBodyPart = findByName(
    listRows(diary, 'bodyParts').filter(bodyPart => bodyPart.deletedAt !== null),
    name,
  );
  const lastSortOrder = listActiveBodyParts(diary).at(-1)?.sortOrder ?? -1;
  const bodyPart: BodyPart = {
    ...(deletedBodyPart ?? { id: context.createId(), createdAt: context.now }),
    name: cleanName(name),
    sortOrder: lastSortOrder + 1 + batchIndex,
    deletedAt: null,
  };
  const exerciseRestorations = listBodyPartExercises(diary, bodyPart.id)
    .filter(exercise => exercise.deletedAt === deletedBodyPart?.deletedAt)
    .map(exercise => putRow('exercises', { ...exercise, deletedAt: null }));
  return {
    change: [putRow('bodyParts', bodyPart), ...exerciseRestorations],
    bodyPart,
    isRestored: deletedBodyPart !== undefined,
  };
}

export function renameBodyPart({ diary }: EditContext, bodyPartId: Id, name: string): DiaryEdit {
  const bodyPart = getRow(diary, 'bodyParts', bodyPartId);
  return { change: [putRow('bodyParts', { ...bodyPart, name: cleanName(name) })] };
}

export function reorderBodyParts(orderedBodyParts: readonly BodyPart[]): DiaryEdit {
  return {
    change: orderedBodyParts.map((bodyPart, sortOrder) =>
      putRow('bodyParts', { ...bodyPart, sortOrder }),
    ),
  };
}

/** Deletes its exercises too. The body part is soft-deleted if any of them has history. */
export function deleteBodyPart(context: EditContext, bodyPartId: Id): DiaryEdit {
  const { diary, now } = context;
  const exercises = listBodyPartExercises(diary, bodyPartId);
  const { change, drafts } = deleteExercises(context, exercises);
  const deletion = exercises.some(exercise => hasSessions(diary, exercise))
    ? putRow('bodyParts', { ...getRow(diary, 'bodyParts', bodyPartId), deletedAt: now })
    : deleteRow('bodyParts', bodyPartId);
  return { change: [...change, deletion], drafts };
}
