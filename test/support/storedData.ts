import { readStorage } from '@/data/storage/readStorage';
import { listVisibleRows } from '@/domain/diary/visibleRows';

import type { FakeServices } from '../fakes/createFakeServices';

/** The rows that the next launch would find, sorted by id because their order has no meaning. */
export function readStoredRows({ storage }: FakeServices) {
  const rowsByCollection = listVisibleRows(readStorage(storage).diary);
  return Object.fromEntries(
    Object.entries(rowsByCollection).map(([collection, rows]) => [
      collection,
      rows.toSorted((first, second) => first.id.localeCompare(second.id)),
    ]),
  );
}

export function readStoredWorkoutDates({ storage }: FakeServices) {
  return readStorage(storage).diary.workoutDates;
}

export function readStoredSettings({ storage }: FakeServices) {
  return readStorage(storage).values.settings;
}
