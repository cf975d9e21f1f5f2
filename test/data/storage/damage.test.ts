import { listVisibleRows } from '@/domain/diary/visibleRows';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createFrozenStorage, STORAGE_KEYS } from './frozenStore';
import { createStorage, failWrites, listKillStates, openApp } from './storageHelpers';
import { createSquatDiary, YESTERDAY } from '../../support/diaries';

const CORRUPT_TEXT = '{"version":1,"data":[[';

function createCorruptStorage(key, text = CORRUPT_TEXT) {
  const storage = createFrozenStorage();
  storage.values.set(key, text);
  return storage;
}

function restoreBackup({ database }) {
  return database.replaceContents(listVisibleRows(createSquatDiary().diary), DEFAULT_SETTINGS);
}

describe.each(STORAGE_KEYS)('a corrupt value of %s', key => {
  test('is reported by a launch that writes nothing', () => {
    const storage = createCorruptStorage(key);
    const { database } = openApp(storage);
    database.flushWrites();
    expect(database.isDamaged).toBe(true);
    expect(storage.writes).toEqual([]);
  });

  test.each([
    ['continuing', app => app.database.acceptDamage()],
    ['a restore', restoreBackup],
  ])('is copied aside and resolved by %s', (_, resolveDamage) => {
    const storage = createCorruptStorage(key);
    resolveDamage(openApp(storage));
    expect(storage.get(`corrupt.${key}`)).toBe(CORRUPT_TEXT);
    expect(openApp(storage).database.isDamaged).toBe(false);
  });
});

test.each([
  ['empty text', ''],
  ['null', 'null'],
  ['no version', '{"data":[]}'],
  ['no data', '{"version":1}'],
  ['a short tuple', '{"version":1,"data":[["entry",[["set",0,80]]]]}'],
  ['a weight as text', '{"version":1,"data":[["entry",[["set",0,"80",5,0]]]]}'],
])('a value with %s is corrupt', (_, text) => {
  const storage = createCorruptStorage('sets', text);
  openApp(storage).database.acceptDamage();
  expect(storage.get('corrupt.sets')).toBe(text);
});

test('damage is still reported after the corrupt value was overwritten', () => {
  const storage = createCorruptStorage('settings');
  openApp(storage).settingsStore.setState({ sound: false });
  expect(storage.get('corrupt.settings')).toBe(CORRUPT_TEXT);
  expect(openApp(storage).database.isDamaged).toBe(true);
});

test('a corrupt value is not overwritten if its copy fails', () => {
  const storage = createCorruptStorage('sets');
  storage.shouldFailWrite = key => key === 'corrupt.sets';
  expect(openApp(storage).database.foldPending()).toBe(false);
  expect(storage.get('sets')).toBe(CORRUPT_TEXT);
});

test('a corrupt value survives a restore that is killed at any write', () => {
  const storage = createCorruptStorage('sets');
  for (const state of listKillStates(storage, () => restoreBackup(openApp(storage)))) {
    openApp(state);
    expect([state.get('sets'), state.get('corrupt.sets')]).toContain(CORRUPT_TEXT);
  }
});

test('a restore that fails before its mark is refused, even if its rollback fails too', () => {
  const storage = createCorruptStorage('pending');
  failWrites(storage, writeIndex => writeIndex >= 1);
  expect(restoreBackup(openApp(storage))).toBe(false);
});

describe('after a refused restore of a damaged store', () => {
  function refuseRestore() {
    const storage = createCorruptStorage('sets');
    const app = openApp(storage);
    storage.shouldFailWrite = key => key === 'timer';
    restoreBackup(app);
    return { storage, app };
  }

  test('nothing is left behind', () => {
    const { storage } = refuseRestore();
    expect(storage.createSnapshot()).toEqual(createCorruptStorage('sets').createSnapshot());
  });

  test('continuing resolves the damage', () => {
    const { storage, app } = refuseRestore();
    app.database.acceptDamage();
    expect(openApp(storage).database.isDamaged).toBe(false);
  });
});

describe('orphans', () => {
  function createStorageWithout(key) {
    const storage = createStorage();
    storage.values.delete(key);
    return storage;
  }

  test.each(['bodyParts', 'exercises', 'workouts', 'entries', 'sets'])(
    'of missing %s are hidden and reported',
    key => {
      const app = openApp(createStorageWithout(key));
      expect(app.getDiary().workoutDates).toEqual([]);
      expect(app.database.isDamaged).toBe(true);
    },
  );

  test.each(['bodyParts', 'workouts', 'entries'])('of missing %s outlast a fold', key => {
    const storage = createStorageWithout(key);
    const app = openApp(storage);
    app.database.acceptDamage();
    app.logSquat(80);
    app.database.foldPending();
    expect(openApp(storage).getDiary().rows.sets.size).toBe(4);
  });

  test.each(['workouts', 'entries', 'sets'])('of missing %s leave their date usable', key => {
    const storage = createStorageWithout(key);
    const app = openApp(storage);
    app.database.acceptDamage();
    app.logSquat(80, YESTERDAY);

    const reopenedApp = openApp(storage);
    expect(reopenedApp.listWeights(YESTERDAY)).toEqual([80]);
    expect(reopenedApp.database.isDamaged).toBe(false);
  });

  test('that appear after earlier ones were accepted are reported', () => {
    const storage = createStorageWithout('sets');
    openApp(storage).database.acceptDamage();
    storage.values.delete('bodyParts');
    expect(openApp(storage).database.isDamaged).toBe(true);
  });
});
