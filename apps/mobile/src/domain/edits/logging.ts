import { putRow, putRows, type DiaryChange, type RowChange } from '../diary/change';
import { findWorkout } from '../diary/queries';
import {
  countLogs,
  findDraft,
  listDayEntries,
  listLogIds,
  listPlannedDrafts,
  removePlannedLogs,
  type Drafts,
} from '../drafts';
import type {
  CardioValues,
  EntryChild,
  EntryKey,
  ExerciseLogs,
  Id,
  LocalDate,
  SetValues,
  Workout,
} from '../model';
import { getNextOrder } from '../ordering';
import { isWorkoutInProgress } from '../workoutProgress';
import type { DiaryEdit, EditContext } from './edit';

/** The workout of `date`, or a new one, with `updatedAt` set to now. */
export function prepareWorkout({ diary, now, createId }: EditContext, date: LocalDate): Workout {
  const workout = findWorkout(diary, date) ?? { id: createId(), date, note: null, createdAt: now };
  return { ...workout, updatedAt: now };
}

function attachLogs<Log extends { id: Id }>(
  logs: readonly Log[],
  entryId: Id,
  existingLogs: readonly EntryChild[] = [],
): (Log & EntryChild)[] {
  const firstOrder = getNextOrder(existingLogs);
  return logs.map((log, index) => ({ ...log, entryId, order: firstOrder + index }));
}

/**
 * Writes `workout` and appends `additions` to it, creating entries as needed. Each addition must
 * have a distinct exercise and at least one log.
 */
export function appendLogs(
  { diary, drafts, createId }: EditContext,
  workout: Workout,
  additions: readonly ExerciseLogs[],
): DiaryChange {
  const dayEntries = listDayEntries(diary, drafts, workout.date);
  const firstNewOrder = getNextOrder(dayEntries);
  const entryChanges = additions.flatMap(({ exerciseId, sets, cardioLogs }, index): RowChange[] => {
    const dayEntry = dayEntries.find(candidate => candidate.exercise.id === exerciseId);
    const session = dayEntry?.session;
    const order = dayEntry?.order ?? firstNewOrder + index;
    const entry = session?.entry ?? { id: createId(), workoutId: workout.id, exerciseId, order };
    return [
      putRow('entries', entry),
      ...putRows('sets', attachLogs(sets, entry.id, session?.sets)),
      ...putRows('cardioLogs', attachLogs(cardioLogs, entry.id, session?.cardioLogs)),
    ];
  });
  return [putRow('workouts', workout), ...entryChanges];
}

function removeLoggedDrafts(
  drafts: Drafts,
  date: LocalDate,
  additions: readonly ExerciseLogs[],
): Drafts | undefined {
  const usedDrafts = additions.flatMap(
    ({ exerciseId }) => findDraft(drafts, { date, exerciseId }) ?? [],
  );
  if (usedDrafts.length === 0) return undefined;
  const loggedIds = new Set(additions.flatMap(listLogIds));
  return removePlannedLogs(
    drafts.filter(draft => countLogs(draft) > 0 || !usedDrafts.includes(draft)),
    logId => loggedIds.has(logId),
  );
}

function logExercises(
  context: EditContext,
  date: LocalDate,
  additions: readonly ExerciseLogs[],
): DiaryEdit {
  if (additions.length === 0) return {};
  const workout = prepareWorkout(context, date);
  if (isWorkoutInProgress(context.diary, date, context.now)) workout.lastLoggedAt = context.now;
  return {
    change: appendLogs(context, workout, additions),
    drafts: removeLoggedDrafts(context.drafts, date, additions),
  };
}

/** The new set replaces the entry's next planned set and takes its id, unless it is an extra warm-up. */
export function logSet(
  context: EditContext,
  entryKey: EntryKey,
  values: SetValues,
): DiaryEdit & { setId: Id } {
  const { date, exerciseId } = entryKey;
  const plannedSet = findDraft(context.drafts, entryKey)?.sets[0];
  const isExtraWarmUp = values.warmUp && !plannedSet?.warmUp;
  const id = plannedSet && !isExtraWarmUp ? plannedSet.id : context.createId();
  const addition = { exerciseId, sets: [{ ...values, id }], cardioLogs: [] };
  return { ...logExercises(context, date, [addition]), setId: id };
}

/** The new log replaces the entry's next planned log, if there is one, and takes its id. */
export function logCardio(
  context: EditContext,
  entryKey: EntryKey,
  values: CardioValues,
): DiaryEdit {
  const { date, exerciseId } = entryKey;
  const id = findDraft(context.drafts, entryKey)?.cardioLogs[0]?.id ?? context.createId();
  return logExercises(context, date, [{ exerciseId, sets: [], cardioLogs: [{ ...values, id }] }]);
}

export function logAllPlanned(context: EditContext, date: LocalDate): DiaryEdit {
  return logExercises(context, date, listPlannedDrafts(context.drafts, date));
}
