import { findWorkout, getRow, listDateSessions } from '../diary/queries';
import { countLogs, findDraft, listDayEntries } from '../drafts';
import { getCardioValues, getSetValues } from '../logValues';
import type { DraftEntry, EntryKey, Exercise, ExerciseLogs, LocalDate } from '../model';
import { compareByOrder, getNextOrder } from '../ordering';
import type { DiaryEdit, EditContext } from './edit';

export type PlanEdit = DiaryEdit & {
  /** How many exercises were added to the day or given planned logs. */
  plannedExerciseCount: number;
  /** The exercises left out because they are deleted. */
  skippedExercises: Exercise[];
};

/**
 * Plans copies of `templates` on `date`. Repeating it adds nothing twice: an exercise that has
 * planned logs is left alone, and each log already performed replaces one of its template's.
 */
export function planExercises(
  { diary, drafts, createId }: EditContext,
  date: LocalDate,
  templates: readonly ExerciseLogs[],
): PlanEdit {
  const dayEntries = listDayEntries(diary, drafts, date);
  const newDrafts: DraftEntry[] = [];
  const skippedExercises: Exercise[] = [];

  for (const { exerciseId, sets, cardioLogs } of templates) {
    const exercise = getRow(diary, 'exercises', exerciseId);
    if (exercise.deletedAt !== null) {
      skippedExercises.push(exercise);
      continue;
    }
    const dayEntry = dayEntries.find(candidate => candidate.exercise.id === exerciseId);
    if (countLogs(dayEntry?.draft) > 0) continue;

    const draft: DraftEntry = {
      date,
      exerciseId,
      order: dayEntry?.order ?? getNextOrder([...dayEntries, ...newDrafts]),
      sets: sets
        .slice(dayEntry?.session?.sets.length)
        .map(set => ({ ...getSetValues(set), rpe: undefined, id: createId() })),
      cardioLogs: cardioLogs
        .slice(dayEntry?.session?.cardioLogs.length)
        .map(log => ({ ...getCardioValues(log), id: createId() })),
    };
    if (!dayEntry || countLogs(draft) > 0) newDrafts.push(draft);
  }

  const keptDrafts = drafts.filter(draft => !findDraft(newDrafts, draft));
  return {
    drafts: newDrafts.length > 0 ? [...keptDrafts, ...newDrafts] : undefined,
    plannedExerciseCount: newDrafts.length,
    skippedExercises,
  };
}

export function copyWorkout(
  context: EditContext,
  sourceDate: LocalDate,
  targetDate: LocalDate,
): PlanEdit {
  return planExercises(context, targetDate, listDateSessions(context.diary, sourceDate));
}

/** Adds the exercise to the day as a draft without logs, unless it is already there. */
export function pickExercise(context: EditContext, { date, exerciseId }: EntryKey): DiaryEdit {
  return planExercises(context, date, [{ exerciseId, sets: [], cardioLogs: [] }]);
}

export function discardDrafts({ drafts }: EditContext, date: LocalDate): DiaryEdit {
  return { drafts: drafts.filter(draft => draft.date !== date) };
}

/** Moves the drafts of `sourceDate` to `targetDate`, unless a workout on `sourceDate` has begun. */
export function postponePlan(
  context: EditContext,
  sourceDate: LocalDate,
  targetDate: LocalDate,
): DiaryEdit {
  const sourceDrafts = context.drafts
    .filter(draft => draft.date === sourceDate)
    .sort(compareByOrder);
  if (sourceDrafts.length === 0 || findWorkout(context.diary, sourceDate)) return {};
  const { drafts = context.drafts } = planExercises(context, targetDate, sourceDrafts);
  return discardDrafts({ ...context, drafts }, sourceDate);
}
