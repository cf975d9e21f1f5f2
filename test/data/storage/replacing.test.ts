import { eraseAllData } from '@/data/storage/eraseAllData';
import { openDatabase } from '@/data/storage/openDatabase';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import { copyWorkout } from '@/domain/edits/planning';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { IDLE_TIMER, startTimer } from '@/domain/timer';

import { createStorage, listKillStates, openApp } from './storageHelpers';
import { createGymDiary, TODAY, YESTERDAY } from '../../support/diaries';
import { createSet } from '../../support/DiaryBuilder';

const { diary } = createGymDiary().logSets(TODAY, 'Squat', [createSet(140, 1)]);
const rows = listVisibleRows(diary);
const settings = { ...DEFAULT_SETTINGS, defaultUnit: 'lb' };

let storage;
let app;

beforeEach(() => {
  storage = createStorage();
  app = openApp(storage);
  app.applyEdit(context => copyWorkout(context, YESTERDAY, TODAY));
  app.logSquat(100);
  app.timerStore.setState(startTimer(90, 0));
});

function stageFailedWrites() {
  storage.shouldFailWrite = () => true;
  app.logSquat(105);
  app.settingsStore.setState({ sound: false });
  storage.shouldFailWrite = () => false;
}

describe('restore', () => {
  function interruptRestore() {
    return listKillStates(storage, () => app.database.replaceContents(rows, settings));
  }

  test('is finished by the next launch after a kill at any write', () => {
    for (const state of interruptRestore()) {
      const { database } = openApp(state);
      expect(database.getDiary().rows).toEqual(diary.rows);
      expect(database.initialValues).toMatchObject({ settings, drafts: [], timer: IDLE_TIMER });
      expect(state.createSnapshot()).toEqual(storage.createSnapshot());
    }
  });

  test('that launch could not finish does not override later changes', () => {
    const [state] = interruptRestore();
    state.shouldFailWrite = () => true;
    const reopenedApp = openApp(state);
    state.shouldFailWrite = () => false;
    reopenedApp.settingsStore.setState({ theme: 'dark' });
    expect(openApp(state).settingsStore.getState()).toEqual({ ...settings, theme: 'dark' });
  });

  test('keeps the facts about this installation', () => {
    app.installStateStore.setState({ lastExportedAt: 123 });
    app.database.replaceContents(rows, settings);
    expect(openApp(storage).installStateStore.getState().lastExportedAt).toBe(123);
  });

  test('is not overwritten by a flush or fold that runs before the relaunch', () => {
    stageFailedWrites();
    app.database.replaceContents(rows, settings);
    const snapshot = storage.createSnapshot();
    app.database.flushWrites();
    app.database.foldPending();
    expect(storage.createSnapshot()).toEqual(snapshot);
  });
});

describe('delete-all', () => {
  beforeEach(() => app.services.backupFiles.writeFile('backup.json', new Uint8Array(1)));

  test('removes the store, the backups and the cached exports', async () => {
    app.database.markForErase();
    await eraseAllData(app.services);
    expect(storage.createSnapshot()).toEqual({});
    expect(await app.services.backupFiles.listFiles()).toEqual([]);
    expect(app.services.files.deleteCachedFiles).toHaveBeenCalled();
  });

  test.each([
    ['backupFiles', 'deleteAllFiles'],
    ['files', 'deleteCachedFiles'],
  ])('is resumed by the next launch if it stops at %s.%s', async (service, method) => {
    jest.spyOn(app.services[service], method).mockRejectedValue(new Error('Simulated kill'));
    app.database.markForErase();
    await expect(eraseAllData(app.services)).rejects.toThrow('Simulated kill');
    expect(openDatabase(storage)).toEqual({ status: 'erasing' });
  });

  test('keeps the diary writable if the mark cannot be written', () => {
    storage.shouldFailWrite = () => true;
    expect(app.database.markForErase()).toBe(false);
    storage.shouldFailWrite = () => false;
    app.logSquat(105);
    expect(openApp(storage).listWeights()).toEqual([100, 105]);
  });

  test('is not cancelled by a flush that runs before the relaunch', () => {
    stageFailedWrites();
    app.database.markForErase();
    app.database.flushWrites();
    expect(openDatabase(storage).status).toBe('erasing');
  });
});
