import { deleteWorkout } from '@/domain/edits/workouts';

import { createStorage, listKillStates, listWrittenKeys, openApp } from './storageHelpers';
import { YESTERDAY } from '../../support/diaries';

let storage;
let app;

// Leaves both rows and tombstones in the pending key.
beforeEach(() => {
  storage = createStorage();
  app = openApp(storage);
  app.logSquat(80);
  app.applyEdit(context => deleteWorkout(context, YESTERDAY));
  storage.writes.length = 0;
});

test('a fold writes pending, then the changed collections, then deletes pending', () => {
  app.database.foldPending();
  expect(listWrittenKeys(storage)).toEqual(['pending', 'workouts', 'entries', 'sets', 'pending']);
  expect(storage.get('pending')).toBeUndefined();
});

test('a kill after any write of a fold leaves the same diary', () => {
  const killStates = listKillStates(storage, () => app.database.foldPending());
  expect(killStates.map(state => openApp(state).getDiary().rows)).toEqual(
    Array(5).fill(app.getDiary().rows),
  );
});

test('a fold stops at its first failure', () => {
  storage.shouldFailWrite = key => key === 'entries';
  expect(app.database.foldPending()).toBe(false);
  expect(listWrittenKeys(storage)).toEqual(['pending', 'workouts']);
});

test('a few changes need no fold', () => {
  expect(app.database.needsFold()).toBe(false);
});

test('a tap, a flush and a launch do not fold, even when a fold is due', () => {
  for (let setIndex = 0; setIndex < 400; setIndex += 1) app.logSquat(80);
  app.database.flushWrites();
  expect(openApp(storage).database.needsFold()).toBe(true);
  expect(listWrittenKeys(storage)).toEqual(Array(400).fill('pending'));
});
