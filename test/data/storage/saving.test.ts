import { listDates } from '@/domain/dates';
import { listDateSessions } from '@/domain/diary/queries';
import { countPlannedLogs } from '@/domain/drafts';
import { deleteLog, editSet } from '@/domain/edits/logs';
import { copyWorkout } from '@/domain/edits/planning';
import { startTimer } from '@/domain/timer';

import { createStorage, generateYears, listWrittenKeys, openApp } from './storageHelpers';
import { MemoryStorage } from '../../fakes/MemoryStorage';
import { TODAY, YESTERDAY } from '../../support/diaries';

function copyYesterday(context) {
  return copyWorkout(context, YESTERDAY, TODAY);
}

/** Logs 500 sets with a fold whenever one is due, and returns the bytes written by each tap. */
function measureSetWrites(yearCount) {
  const storage = createStorage(generateYears(yearCount));
  const app = openApp(storage);
  return listDates(TODAY, 20, 'day')
    .flatMap(date => Array(25).fill(date))
    .map(date => {
      if (app.database.needsFold()) app.database.foldPending();
      storage.writes.length = 0;
      app.logSquat(102.5, date);
      return Buffer.byteLength(storage.writes.map(write => write.value).join(''));
    });
}

test('the first launch writes nothing', () => {
  const storage = new MemoryStorage();
  openApp(storage).database.flushWrites();
  expect(storage.writes).toEqual([]);
});

test('a set is one write, of the pending key', () => {
  const storage = createStorage();
  openApp(storage).logSquat(62.25);
  expect(listWrittenKeys(storage)).toEqual(['pending']);
  expect(openApp(storage).listWeights()).toEqual([62.25]);
});

test('a set writes at most 16 KB, the same at ten years as at one', () => {
  const byteCounts = measureSetWrites(10);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(16 * 1024);
  expect(byteCounts).toEqual(measureSetWrites(1));
});

test('settings, the timer and drafts write only their own keys', () => {
  const storage = createStorage();
  const app = openApp(storage);
  app.settingsStore.setState({ defaultUnit: 'lb' });
  app.timerStore.setState(startTimer(90, 0));
  app.applyEdit(copyYesterday);
  expect(listWrittenKeys(storage)).toEqual(['settings', 'timer', 'drafts']);
});

describe('a failed write', () => {
  function logWithFailure() {
    const storage = createStorage();
    const app = openApp(storage);
    storage.shouldFailWrite = () => true;
    app.logSquat(80);
    storage.shouldFailWrite = () => false;
    return { storage, app };
  }

  test('is reported, and the set stays in memory', () => {
    const { app } = logWithFailure();
    expect(app.countFailedWrites()).toBe(1);
    expect(app.listWeights()).toEqual([80]);
  });

  test('is carried by the next set', () => {
    const { storage, app } = logWithFailure();
    app.logSquat(85);
    expect(openApp(storage).listWeights()).toEqual([80, 85]);
  });

  test('is carried by the next write of another key', () => {
    const { storage, app } = logWithFailure();
    app.timerStore.setState(startTimer(90, 0));
    expect(openApp(storage).listWeights()).toEqual([80]);
  });
});

describe('planned sets', () => {
  function logPlannedSetWithoutDraftsWrite() {
    const storage = createStorage();
    const app = openApp(storage);
    app.applyEdit(copyYesterday);
    storage.shouldFailWrite = key => key === 'drafts';
    app.logSquat(100);
    return new MemoryStorage(storage.createSnapshot());
  }

  test('survive a kill with their edits', () => {
    const storage = createStorage();
    const app = openApp(storage);
    app.applyEdit(copyYesterday);
    app.logSquat(100);
    app.applyEdit(context => editSet(context, { ...context.drafts[0].sets[0], weight: 102.5 }));

    const reopenedApp = openApp(storage);
    expect(reopenedApp.listWeights()).toEqual([100]);
    expect(reopenedApp.getDrafts()[0].sets.map(set => set.weight)).toEqual([102.5, 100]);
  });

  test('do not show twice after a kill between the diary and drafts writes', () => {
    const app = openApp(logPlannedSetWithoutDraftsWrite());
    expect(app.listWeights()).toEqual([100]);
    expect(countPlannedLogs(app.getDrafts(), TODAY)).toBe(2);
  });

  test('do not return when a set logged just before such a kill is deleted', () => {
    const storage = logPlannedSetWithoutDraftsWrite();
    const app = openApp(storage);
    const [loggedSet] = listDateSessions(app.getDiary(), TODAY)[0].sets;
    app.applyEdit(context => deleteLog(context, loggedSet.id));
    expect(countPlannedLogs(openApp(storage).getDrafts(), TODAY)).toBe(2);
  });
});
