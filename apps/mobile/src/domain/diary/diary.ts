import { compareByDate } from '../dates';
import type {
  CardioLog,
  CollectionName,
  Id,
  LocalDate,
  RowByCollection,
  Session,
  StrengthSet,
  WorkoutEntry,
} from '../model';
import { compareByOrder } from '../ordering';
import type { DiaryChange, RowChange } from './change';
import { GroupIndex, type Replacement } from './GroupIndex';

/** Every row and its indexes. Read it through `queries.ts`; change it through `applyChange`. */
export type Diary = {
  /** Includes orphans, which have no session and so are hidden but never dropped. */
  readonly rows: { [Name in CollectionName]: Map<Id, RowByCollection[Name]> };
  readonly entriesByWorkout: GroupIndex<WorkoutEntry>;
  readonly setsByEntry: GroupIndex<StrengthSet>;
  readonly cardioLogsByEntry: GroupIndex<CardioLog>;
  readonly sessionByEntry: Map<Id, Session>;
  readonly sessionsByDate: GroupIndex<Session>;
  readonly sessionsByExercise: GroupIndex<Session>;
  /** The dates that have a session, oldest first. */
  readonly workoutDates: readonly LocalDate[];
};

type RowReplacements = { [Name in CollectionName]?: Replacement<RowByCollection[Name]>[] };

export function createEmptyDiary(): Diary {
  return {
    rows: {
      bodyParts: new Map(),
      exercises: new Map(),
      workouts: new Map(),
      entries: new Map(),
      sets: new Map(),
      cardioLogs: new Map(),
      routines: new Map(),
      bodyWeights: new Map(),
    },
    entriesByWorkout: new GroupIndex<WorkoutEntry>(entry => entry.workoutId, compareByOrder),
    setsByEntry: new GroupIndex<StrengthSet>(set => set.entryId, compareByOrder),
    cardioLogsByEntry: new GroupIndex<CardioLog>(log => log.entryId, compareByOrder),
    sessionByEntry: new Map(),
    sessionsByDate: new GroupIndex<Session>(
      session => session.date,
      (first, second) => compareByOrder(first.entry, second.entry),
    ),
    sessionsByExercise: new GroupIndex<Session>(session => session.exerciseId, compareByDate),
    workoutDates: [],
  };
}

function replaceValue<Value>(map: Map<Id, Value>, id: Id, after?: Value): Replacement<Value> {
  const before = map.get(id);
  if (after) map.set(id, after);
  else map.delete(id);
  return { before, after };
}

function writeRow<Name extends CollectionName>(
  diary: Diary,
  { collection, id, row }: RowChange<Name>,
  replacements: { [Key in Name]?: Replacement<RowByCollection[Key]>[] },
): void {
  const replacement = replaceValue(diary.rows[collection], id, row ?? undefined);
  (replacements[collection] ??= []).push(replacement);
}

/** Updates the indexes of rows by parent. Returns the ids of the entries whose session is stale. */
function updateRowIndexes(diary: Diary, replacements: RowReplacements): Set<Id> {
  diary.entriesByWorkout.replaceItems(replacements.entries);
  const entryIds = new Set([
    ...diary.setsByEntry.replaceItems(replacements.sets),
    ...diary.cardioLogsByEntry.replaceItems(replacements.cardioLogs),
  ]);
  replacements.entries?.forEach(({ before, after }) => {
    const entry = before ?? after;
    if (entry) entryIds.add(entry.id);
  });
  replacements.workouts?.forEach(({ before, after }) => {
    const workout = before ?? after;
    if (!workout || before?.date === after?.date) return;
    diary.entriesByWorkout.getGroup(workout.id).forEach(entry => entryIds.add(entry.id));
  });
  return entryIds;
}

function buildSession(diary: Diary, entryId: Id): Session | undefined {
  const entry = diary.rows.entries.get(entryId);
  if (!entry) return undefined;
  const workout = diary.rows.workouts.get(entry.workoutId);
  const exercise = diary.rows.exercises.get(entry.exerciseId);
  if (!workout || !exercise || !diary.rows.bodyParts.has(exercise.bodyPartId)) return undefined;

  const sets = diary.setsByEntry.getGroup(entryId);
  const cardioLogs = diary.cardioLogsByEntry.getGroup(entryId);
  if (sets.length + cardioLogs.length === 0) return undefined;
  return { date: workout.date, exerciseId: exercise.id, entry, sets, cardioLogs };
}

/**
 * Updates the maps and indexes of `diary` in place, so that no other day's rows are visited or
 * copied. The returned object replaces `diary`; its new identity signals the change.
 */
export function applyChange(diary: Diary, change: DiaryChange): Diary {
  const replacements: RowReplacements = {};
  change.forEach(rowChange => writeRow(diary, rowChange, replacements));
  const sessionReplacements = [...updateRowIndexes(diary, replacements)].map(entryId =>
    replaceValue(diary.sessionByEntry, entryId, buildSession(diary, entryId)),
  );
  diary.sessionsByExercise.replaceItems(sessionReplacements);
  const hasChangedDates = diary.sessionsByDate.replaceItems(sessionReplacements).some(date => {
    const hasSessions = diary.sessionsByDate.getGroup(date).length > 0;
    return hasSessions !== diary.workoutDates.includes(date);
  });
  return {
    ...diary,
    workoutDates: hasChangedDates ? diary.sessionsByDate.listKeys().sort() : diary.workoutDates,
  };
}

function readCurrentRow<Name extends CollectionName>(
  diary: Diary,
  { collection, id }: RowChange<Name>,
): RowChange<Name> {
  return { collection, id, row: diary.rows[collection].get(id) ?? null };
}

/** The change that undoes `change`. Call it before `change` is applied. */
export function invertChange(diary: Diary, change: DiaryChange): DiaryChange {
  return change.map(rowChange => readCurrentRow(diary, rowChange));
}
