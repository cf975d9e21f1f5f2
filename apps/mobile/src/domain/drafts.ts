import type { Diary } from './diary/diary';
import { getRow, hasBodyPart, listDateSessions } from './diary/queries';
import type { DraftEntry, EntryKey, Exercise, ExerciseLogs, Id, LocalDate, Session } from './model';
import { compareByOrder } from './ordering';

export type Drafts = readonly DraftEntry[];

/** One exercise of a day, with what is logged, what is planned, or both. */
export type DayEntry = {
  exercise: Exercise;
  order: number;
  session: Session | undefined;
  draft: DraftEntry | undefined;
};

export function countLogs(logs: ExerciseLogs | undefined): number {
  return logs ? logs.sets.length + logs.cardioLogs.length : 0;
}

export function listLogIds(logs: ExerciseLogs | undefined): Id[] {
  return logs ? [...logs.sets, ...logs.cardioLogs].map(log => log.id) : [];
}

export function findDraft(drafts: Drafts, { date, exerciseId }: EntryKey): DraftEntry | undefined {
  return drafts.find(draft => draft.date === date && draft.exerciseId === exerciseId);
}

/** The drafts of `date` that have a planned log. */
export function listPlannedDrafts(drafts: Drafts, date: LocalDate): DraftEntry[] {
  return drafts.filter(draft => draft.date === date && countLogs(draft) > 0);
}

export function countPlannedLogs(drafts: Drafts, date: LocalDate): number {
  return listPlannedDrafts(drafts, date).reduce((count, draft) => count + countLogs(draft), 0);
}

/** Removes the matching planned logs, and each draft that loses its last one. */
export function removePlannedLogs(drafts: Drafts, shouldRemove: (logId: Id) => boolean): Drafts {
  return drafts.flatMap(draft => {
    const remainingDraft = {
      ...draft,
      sets: draft.sets.filter(set => !shouldRemove(set.id)),
      cardioLogs: draft.cardioLogs.filter(log => !shouldRemove(log.id)),
    };
    if (countLogs(remainingDraft) === countLogs(draft)) return [draft];
    return countLogs(remainingDraft) > 0 ? [remainingDraft] : [];
  });
}

/** Drafts are written after the diary, so a kill between the two writes leaves them stale. */
export function reconcileDrafts(diary: Diary, drafts: Drafts): Drafts {
  const { exercises, sets, cardioLogs } = diary.rows;
  const validDrafts = drafts.filter(draft => {
    const exercise = exercises.get(draft.exerciseId);
    return exercise?.deletedAt === null && hasBodyPart(diary, exercise);
  });
  return removePlannedLogs(validDrafts, logId => sets.has(logId) || cardioLogs.has(logId));
}

export function listDayEntries(diary: Diary, drafts: Drafts, date: LocalDate): DayEntry[] {
  const sessions = listDateSessions(diary, date);
  const dateDrafts = drafts.filter(draft => draft.date === date);
  const exerciseIds = new Set([...sessions, ...dateDrafts].map(item => item.exerciseId));
  return [...exerciseIds]
    .map(exerciseId => {
      const session = sessions.find(candidate => candidate.exerciseId === exerciseId);
      const draft = findDraft(dateDrafts, { date, exerciseId });
      const order = session?.entry.order ?? draft?.order ?? 0;
      return { exercise: getRow(diary, 'exercises', exerciseId), order, session, draft };
    })
    .sort(compareByOrder);
}
