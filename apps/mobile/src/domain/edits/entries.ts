import { deleteRow, putRow, type DiaryChange } from '../diary/change';
import { findSession, listDateSessions } from '../diary/queries';
import { findDraft } from '../drafts';
import type { EntryKey, Id, LocalDate, Session } from '../model';
import type { DiaryEdit, EditContext } from './edit';
import { prepareWorkout } from './logging';

export function deleteSessionRows(session: Session): DiaryChange {
  return [
    ...session.sets.map(set => deleteRow('sets', set.id)),
    ...session.cardioLogs.map(log => deleteRow('cardioLogs', log.id)),
    deleteRow('entries', session.entry.id),
  ];
}

/** Deletes the workout too if `session` is its only one. */
export function deleteSession(context: EditContext, session: Session): DiaryChange {
  const isOnlySession = listDateSessions(context.diary, session.date).length === 1;
  const workoutChange = isOnlySession
    ? deleteRow('workouts', session.entry.workoutId)
    : putRow('workouts', prepareWorkout(context, session.date));
  return [...deleteSessionRows(session), workoutChange];
}

/** Removes an exercise from a day, with its logged and planned logs. */
export function deleteEntry(context: EditContext, entryKey: EntryKey): DiaryEdit {
  const session = findSession(context.diary, entryKey);
  const entryDraft = findDraft(context.drafts, entryKey);
  return {
    change: session && deleteSession(context, session),
    drafts: entryDraft && context.drafts.filter(draft => draft !== entryDraft),
  };
}

/** `exerciseIds` lists every exercise of the day, logged or not, in the new order. */
export function reorderEntries(
  { diary, drafts }: EditContext,
  date: LocalDate,
  exerciseIds: readonly Id[],
): DiaryEdit {
  return {
    change: listDateSessions(diary, date).map(({ entry }) =>
      putRow('entries', { ...entry, order: exerciseIds.indexOf(entry.exerciseId) }),
    ),
    drafts: drafts.map(draft =>
      draft.date === date ? { ...draft, order: exerciseIds.indexOf(draft.exerciseId) } : draft,
    ),
  };
}
