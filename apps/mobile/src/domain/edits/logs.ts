import { deleteRow, putRow, type RowChange } from '../diary/change';
import type { Diary } from '../diary/diary';
import { countLogs, removePlannedLogs } from '../drafts';
import type { CardioValues, EntryChild, Id, Session, SetValues, WithId } from '../model';
import type { DiaryEdit, EditContext } from './edit';
import { deleteSession } from './entries';
import { prepareWorkout } from './logging';

function getLogSession(diary: Diary, log: EntryChild): Session {
  const session = diary.sessionByEntry.get(log.entryId);
  if (!session) throw new Error(`Log ${log.id} has no session for entryId ${log.entryId}`);
  return session;
}

function changeLogRow(context: EditContext, log: EntryChild, rowChange: RowChange): DiaryEdit {
  const { date } = getLogSession(context.diary, log);
  return { change: [rowChange, putRow('workouts', prepareWorkout(context, date))] };
}

function replaceById<Log extends { id: Id }>(logs: readonly Log[], editedLog: Log): Log[] {
  return logs.map(log => (log.id === editedLog.id ? editedLog : log));
}

/** Replaces the values of the logged or planned set that has the id of `editedSet`. */
export function editSet(context: EditContext, editedSet: WithId<SetValues>): DiaryEdit {
  const loggedSet = context.diary.rows.sets.get(editedSet.id);
  if (loggedSet) {
    const { entryId, order } = loggedSet;
    return changeLogRow(context, loggedSet, putRow('sets', { ...editedSet, entryId, order }));
  }
  return {
    drafts: context.drafts.map(draft => ({ ...draft, sets: replaceById(draft.sets, editedSet) })),
  };
}

/** Replaces the values of the logged or planned cardio log that has the id of `editedLog`. */
export function editCardioLog(context: EditContext, editedLog: WithId<CardioValues>): DiaryEdit {
  const log = context.diary.rows.cardioLogs.get(editedLog.id);
  if (log) return changeLogRow(context, log, putRow('cardioLogs', { ...log, ...editedLog }));
  return {
    drafts: context.drafts.map(draft => ({
      ...draft,
      cardioLogs: replaceById(draft.cardioLogs, editedLog),
    })),
  };
}

/** Deletes a set or cardio log, logged or planned, and any entry or workout left empty. */
export function deleteLog(context: EditContext, logId: Id): DiaryEdit {
  const { diary, drafts } = context;
  const collection = diary.rows.sets.has(logId) ? 'sets' : 'cardioLogs';
  const log = diary.rows[collection].get(logId);
  if (!log) return { drafts: removePlannedLogs(drafts, plannedId => plannedId === logId) };

  const session = getLogSession(diary, log);
  return countLogs(session) === 1
    ? { change: deleteSession(context, session) }
    : changeLogRow(context, log, deleteRow(collection, logId));
}
