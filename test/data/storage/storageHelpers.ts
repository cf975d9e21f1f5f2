import { createStoredValues } from '@chalkmark/dev/samples/createStoredValues';
import { generateDiary } from '@chalkmark/dev/samples/generateDiary';

import { openDatabase } from '@/data/storage/openDatabase';
import { listDateSessions, listRows } from '@/domain/diary/queries';
import { logSet } from '@/domain/edits/logging';
import { findByName } from '@/domain/names';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createStores } from '@/stores/createStores';

import { createFakeServices } from '../../fakes/createFakeServices';
import { MemoryStorage } from '../../fakes/MemoryStorage';
import { createSquatDiary, TODAY } from '../../support/diaries';
import { createSet } from '../../support/DiaryBuilder';

export function generateYears(yearCount: number) {
  return generateDiary({ workoutCount: yearCount * 200, seed: 1, today: TODAY });
}

/** A store that holds `diary`, fully folded. */
export function createStorage(diary = createSquatDiary().diary) {
  return new MemoryStorage(Object.fromEntries(createStoredValues(diary, DEFAULT_SETTINGS)));
}

/** Opens `storage` as a launch does. */
export function openApp(storage: MemoryStorage) {
  const result = openDatabase(storage);
  if (result.status !== 'ready') throw new Error(`Expected status ready, got ${result.status}`);
  const stores = createStores(createFakeServices(storage), result.database, () => {});
  const { actions } = stores.diaryStore.getState();
  const getDiary = () => stores.diaryStore.getState().diary;
  return {
    ...stores,
    ...actions,
    getDiary,
    getDrafts: () => stores.diaryStore.getState().drafts,
    countFailedWrites: () => stores.storageStatusStore.getState().failedWriteCount,
    listWeights: (date = TODAY) =>
      listDateSessions(getDiary(), date).flatMap(({ sets }) => sets.map(set => set.weight)),
    logSquat(weight: number, date = TODAY) {
      const exerciseId = findByName(listRows(getDiary(), 'exercises'), 'Squat').id;
      actions.applyEdit(context => logSet(context, { date, exerciseId }, createSet(weight, 5)));
    },
  };
}

/** Fails each later write whose zero-based index satisfies `shouldFail`. */
export function failWrites(storage: MemoryStorage, shouldFail: (writeIndex: number) => boolean) {
  let writeIndex = 0;
  storage.shouldFailWrite = () => shouldFail(writeIndex++);
}

/** Runs `performWrites`, and returns what a kill after each of its writes would leave. */
export function listKillStates(storage: MemoryStorage, performWrites: () => void) {
  const snapshots = [];
  storage.shouldFailWrite = () => {
    snapshots.push(storage.createSnapshot());
    return false;
  };
  performWrites();
  return [...snapshots.slice(1), storage.createSnapshot()].map(values => new MemoryStorage(values));
}

export function listWrittenKeys(storage: MemoryStorage) {
  return storage.writes.map(write => write.key);
}
