import { deleteRow, putRow } from '../diary/change';
import { findWorkout, listDateSessions } from '../diary/queries';
import type { LocalDate } from '../model';
import type { DiaryEdit, EditContext } from './edit';
import { deleteSessionRows } from './entries';
import { appendLogs, prepareWorkout } from './logging';
import { discardDrafts } from './planning';

/** Joins the distinct non-blank notes, one per line. Null if there is none. */
export function joinNotes(notes: readonly (string | null | undefined)[]): string | null {
  const lines = new Set(notes.map(note => note?.trim()).filter(Boolean));
  return [...lines].join('\n') || null;
}

/** Does nothing on a day without a workout, because a note alone makes none. */
export function setWorkoutNote(context: EditContext, date: LocalDate, note: string): DiaryEdit {
  if (!findWorkout(context.diary, date)) return {};
  const workout = { ...prepareWorkout(context, date), note: joinNotes([note]) };
  return { change: [putRow('workouts', workout)] };
}

/** Deletes the day's drafts too. */
export function deleteWorkout(context: EditContext, date: LocalDate): DiaryEdit {
  const workout = findWorkout(context.diary, date);
  const sessionDeletions = listDateSessions(context.diary, date).flatMap(deleteSessionRows);
  return {
    ...discardDrafts(context, date),
    change: workout && [...sessionDeletions, deleteRow('workouts', workout.id)],
  };
}

/** If `targetDate` has a workout, the moved logs and note are appended to it. */
export function moveWorkout(
  context: EditContext,
  sourceDate: LocalDate,
  targetDate: LocalDate,
): DiaryEdit {
  const sourceWorkout = findWorkout(context.diary, sourceDate);
  if (!sourceWorkout || sourceDate === targetDate) return {};

  const sessions = listDateSessions(context.diary, sourceDate);
  const targetWorkout = findWorkout(context.diary, targetDate);
  const mergedWorkout = {
    ...(targetWorkout ?? sourceWorkout),
    date: targetDate,
    note: joinNotes([targetWorkout?.note, sourceWorkout.note]),
    updatedAt: context.now,
    lastLoggedAt: targetWorkout?.lastLoggedAt,
  };
  return {
    change: [
      ...sessions.map(session => deleteRow('entries', session.entry.id)),
      deleteRow('workouts', sourceWorkout.id),
      ...appendLogs(context, mergedWorkout, sessions),
    ],
  };
}
