import { compareByDate } from '@/domain/dates';
import type { Diary } from '@/domain/diary/diary';
import { findWorkout } from '@/domain/diary/queries';
import type { LocalDate } from '@/domain/model';

import { forEachInBatches, GROUPS_PER_BATCH, ROWS_PER_BATCH } from '../batches';
import { getOrCreate } from '../maps';
import type {
  DateOrder,
  ExportNote,
  PlannedEntry,
  PlannedWorkout,
  ProgressListener,
} from '../types';
import type { AcceptedRow } from './selectRows';

async function groupByDate<Item>(
  items: readonly Item[],
  getDate: (item: Item) => LocalDate,
): Promise<Map<LocalDate, Item[]>> {
  const groups = new Map<LocalDate, Item[]>();
  await forEachInBatches(items, ROWS_PER_BATCH, undefined, item => {
    getOrCreate(groups, getDate(item), () => []).push(item);
  });
  return groups;
}

/** Some apps list the newest workout first, so the rows of a day are put in order of time. */
function planEntries(dayRows: AcceptedRow[]): PlannedEntry[] {
  dayRows.sort((first, second) => first.row.date.secondOfDay - second.row.date.secondOfDay);
  const entries = new Map<string, PlannedEntry>();
  for (const { row, exercise, values } of dayRows) {
    const entry = getOrCreate(entries, exercise.key, exerciseKey => ({
      exerciseKey,
      sets: [],
      cardioLogs: [],
    }));
    for (let index = 0; index < row.repeatCount; index++) {
      if ('reps' in values) entry.sets.push(values);
      else entry.cardioLogs.push(values);
    }
  }
  return [...entries.values()];
}

/** Leaves out the notes that an earlier import already put into `existingNote`. */
function planNotes(dayNotes: readonly ExportNote[], existingNote: string): string[] {
  const texts = dayNotes.map(({ exerciseName, text }) =>
    exerciseName ? `${exerciseName}: ${text}` : text,
  );
  return [...new Set(texts)].filter(text => !`\n${existingNote}\n`.includes(`\n${text}\n`));
}

/** One workout per date, oldest first. */
export async function planWorkouts(
  diary: Diary,
  {
    rows,
    notes,
    dateOrder,
  }: { rows: readonly AcceptedRow[]; notes: readonly ExportNote[]; dateOrder: DateOrder },
  onProgress: ProgressListener,
): Promise<PlannedWorkout[]> {
  const rowsByDate = await groupByDate(rows, ({ row }) => row.date[dateOrder]);
  const notesByDate = await groupByDate(notes, note => note.date[dateOrder]);
  const workouts: PlannedWorkout[] = [];
  await forEachInBatches([...rowsByDate], GROUPS_PER_BATCH, onProgress, ([date, dayRows]) => {
    workouts.push({
      date,
      entries: planEntries(dayRows),
      notes: planNotes(notesByDate.get(date) ?? [], findWorkout(diary, date)?.note ?? ''),
    });
  });
  return workouts.sort(compareByDate);
}
