import { deleteRow, putRow } from '../diary/change';
import type { Diary } from '../diary/diary';
import {
  findSessionBefore,
  getRow,
  hasBodyPart,
  listDateSessions,
  listRows,
} from '../diary/queries';
import { MAX_NAME_LENGTHS } from '../limits';
import type { Exercise, Id, LocalDate, Routine } from '../model';
import { cleanName, validateName, type NameError } from '../names';
import type { DiaryEdit, EditContext } from './edit';
import { planExercises, type PlanEdit } from './planning';

/** Includes soft-deleted exercises, which return to the routine when they are restored. */
export function listRoutineExercises(diary: Diary, routine: Routine): Exercise[] {
  return routine.exerciseIds
    .flatMap(id => diary.rows.exercises.get(id) ?? [])
    .filter(exercise => hasBodyPart(diary, exercise));
}

/** Pass `id` when renaming, so that the routine is not its own duplicate. */
export function validateRoutineName(
  diary: Diary,
  { id, name }: { id?: Id; name: string },
): NameError | null {
  const siblings = listRows(diary, 'routines').filter(routine => routine.id !== id);
  return validateName(name, MAX_NAME_LENGTHS.routine, siblings);
}

export function saveWorkoutAsRoutine(
  { diary, now, createId }: EditContext,
  date: LocalDate,
  name: string,
): DiaryEdit {
  const exerciseIds = listDateSessions(diary, date).map(session => session.exerciseId);
  const routine = { id: createId(), name: cleanName(name), exerciseIds, createdAt: now };
  return { change: [putRow('routines', routine)] };
}

export function editRoutine(
  { diary }: EditContext,
  routineId: Id,
  fields: Partial<Pick<Routine, 'name' | 'exerciseIds'>>,
): DiaryEdit {
  const routine = { ...getRow(diary, 'routines', routineId), ...fields };
  return { change: [putRow('routines', { ...routine, name: cleanName(routine.name) })] };
}

export function addRoutineExercise(context: EditContext, routineId: Id, exerciseId: Id): DiaryEdit {
  const { exerciseIds } = getRow(context.diary, 'routines', routineId);
  if (exerciseIds.includes(exerciseId)) return {};
  return editRoutine(context, routineId, { exerciseIds: [...exerciseIds, exerciseId] });
}

export function deleteRoutine(routineId: Id): DiaryEdit {
  return { change: [deleteRow('routines', routineId)] };
}

/** Plans each exercise of the routine with the logs of its latest session before `date`. */
export function planRoutine(context: EditContext, routine: Routine, date: LocalDate): PlanEdit {
  const templates = listRoutineExercises(context.diary, routine).map(({ id: exerciseId }) => {
    const lastSession = findSessionBefore(context.diary, { date, exerciseId });
    return lastSession ?? { exerciseId, sets: [], cardioLogs: [] };
  });
  return planExercises(context, date, templates);
}
