import { putAllRows } from '@/domain/diary/change';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import {
  createStorage,
  failWrites,
  generateYears,
  listKillStates,
  openApp,
} from './storageHelpers';
import { createGymDiary, YESTERDAY } from '../../support/diaries';

const rows = listVisibleRows(generateYears(0.1));

function openAppWithPendingSet() {
  const storage = createStorage(createGymDiary().diary);
  const app = openApp(storage);
  app.logSquat(80);
  storage.writes.length = 0;
  return { storage, app };
}

describe.each([
  ['an import', app => app.applyImport(putAllRows(rows))],
  ['a restore', app => app.database.replaceContents(rows, DEFAULT_SETTINGS)],
])('%s', (_, storeRows) => {
  function storeWithoutFailure() {
    const { storage, app } = openAppWithPendingSet();
    storeRows(app);
    return storage;
  }

  test('is folded at once', () => {
    const storage = storeWithoutFailure();
    expect(storage.get('pending')).toBeUndefined();
    expect(openApp(storage).listWeights(YESTERDAY)).toHaveLength(25);
  });

  test('is whole after a kill at any write', () => {
    const { storage, app } = openAppWithPendingSet();
    const killStates = listKillStates(storage, () => storeRows(app));
    const expectedRows = openApp(storage).getDiary().rows;
    for (const state of killStates) expect(openApp(state).getDiary().rows).toEqual(expectedRows);
  });

  test('is refused and leaves nothing behind, whichever write fails', () => {
    for (const failedIndex of storeWithoutFailure().writes.keys()) {
      const { storage, app } = openAppWithPendingSet();
      const snapshot = storage.createSnapshot();
      failWrites(storage, writeIndex => writeIndex === failedIndex);
      expect(storeRows(app)).toBe(false);
      expect(storage.createSnapshot()).toEqual(snapshot);
      expect(app.getDiary().rows.sets.size).toBe(1);
    }
  });

  test('that fits the pending key but not the collections does not block later saves', () => {
    const { storage, app } = openAppWithPendingSet();
    storage.maxCharacterCount = 1.5 * storeWithoutFailure().countCharacters();
    expect(storeRows(app)).toBe(false);
    app.logSquat(85);
    expect(app.database.foldPending()).toBe(true);
    expect(openApp(storage).listWeights()).toEqual([80, 85]);
  });

  test.each([1, 2, 3])('counts as stored if write %d of its rollback fails too', offset => {
    const { storage, app } = openAppWithPendingSet();
    failWrites(storage, writeIndex => writeIndex === 3 || writeIndex === 3 + offset);
    expect(storeRows(app)).toBe(true);
    expect(openApp(storage).listWeights(YESTERDAY)).toHaveLength(25);
  });
});
