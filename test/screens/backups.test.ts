import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/data/backup/serializeBackup';
import { setBodyWeight } from '@/domain/edits/bodyWeights';
import { deleteExercises, editExercise } from '@/domain/edits/exercises';
import { saveWorkoutAsRoutine } from '@/domain/edits/routines';
import { setWorkoutNote } from '@/domain/edits/workouts';

import {
  createServices,
  launchApp,
  moveToBackground,
  renderApp,
  restartApp,
  waitForIdleTasks,
} from '../support/appLifecycle';
import {
  deleteAllData,
  exportFile,
  pickFile,
  pressTaskButton,
} from '../support/dataTransferActions';
import { createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import { describeButton } from '../support/screenQueries';
import { readStoredRows, readStoredSettings, readStoredWorkoutDates } from '../support/storedData';
import {
  getButton,
  launchDrawerItem,
  launchLogger,
  listTexts,
  openDrawerItem,
  openLogger,
  pressButton,
  saveField,
} from '../support/userActions';

const SHEET = 'Date,Exercise,Weight (lb),Reps\n2027-01-02,Curl,90,10';

/** Has a row in every collection, every optional field, and changed settings. */
function createFullDiary() {
  const builder = createSquatDiary()
    .logSets(TODAY, 'Dip', [
      createSet(22.25, 8, { unit: 'lb', assisted: true, warmUp: true, rpe: 7.5 }),
    ])
    .logCardio(TODAY, 'Running', { distance: 2.125, distanceUnit: 'mi', calories: 150 })
    .setSettings({ defaultUnit: 'lb', sound: false, timerPresetsSec: [45] });
  const squatId = builder.getExercise('Squat').id;
  return builder
    .applyEdit(context => editExercise(context, squatId, { note: 'Low bar', restSec: 45 }))
    .applyEdit(context => setWorkoutNote(context, TODAY, 'Short on time'))
    .applyEdit(context => saveWorkoutAsRoutine(context, TODAY, 'Mixed'))
    .applyEdit(context => setBodyWeight(context, { date: TODAY, weight: 81.4, unit: 'kg' }))
    .applyEdit(context => deleteExercises(context, [builder.getExercise('Dip')]));
}

function createBackupText() {
  const { diary, settings, now } = createFullDiary();
  return serializeBackup(diary, settings, now);
}

/** Launches on yesterday's squats, and lets the automatic backup be written. */
async function launchWithBackup() {
  const services = await launchApp(createSquatDiary());
  await waitForIdleTasks();
  return services;
}

async function openBackupList() {
  await openDrawerItem('Settings');
  await pressTaskButton('Automatic backups');
}

function listBackups() {
  return listTexts(/· \d+ workouts?$/);
}

describe('restoring a file', () => {
  test('export, delete all and restore give back the same diary and settings', async () => {
    const services = await launchDrawerItem('Settings', createFullDiary());
    const originalRows = readStoredRows(services);
    const originalSettings = readStoredSettings(services);
    const file = await exportFile(services, 'Backup (JSON)');
    await deleteAllData();
    await pickFile(services, file.text);
    await pressTaskButton('Restore');

    expect(getButton('Short on time')).toBeOnTheScreen();
    expect(readStoredRows(services)).toEqual(originalRows);
    expect(readStoredSettings(services)).toEqual(originalSettings);
  });

  test('an imported 90 lb × 10 comes back exactly', async () => {
    const services = await launchApp();
    await pickFile(services, SHEET);
    await pressTaskButton('Import', 'Back');
    const file = await exportFile(services, 'Backup (JSON)');
    await deleteAllData();
    await pickFile(services, file.text);
    await pressTaskButton('Restore');
    await openDrawerItem('History');

    expect(describeButton('Curl')).toBe('Curl | 90 × 10 lb');
  });

  test('the backup is shown beside the diary, and Cancel changes nothing', async () => {
    const services = await launchApp(createSquatDiary());
    await pickFile(services, createBackupText());
    expect(listTexts(/^(Now|Backup|\d workouts?)$/)).toEqual([
      'Now',
      '1 workout',
      'Backup',
      '2 workouts',
    ]);

    await pressButton('Cancel');
    expect(services.storage.writes).toEqual([]);
  });

  test.each([
    ['an empty file', '', /file is empty/],
    ['a cut-off backup', createBackupText().slice(0, -40), /cut off or damaged/],
    ['an unrelated CSV', 'Account,Amount\nRent,900', /doesn’t look like a workout log/],
    ['foreign JSON', '{"workouts":[]}', /isn’t a Chalkmark backup/],
    ['a newer backup', createBackupText().replace('"version":1', '"version":2'), /newer version/],
    ['an invalid value', createBackupText().replace('"reps":5', '"reps":0'), /sets\[0\]\.reps/],
  ])('%s is refused with its cause', async (_description, text, expectedMessage) => {
    const services = await launchApp(createSquatDiary());
    await pickFile(services, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(services.storage.writes).toEqual([]);
  });

  test('a restore that storage refuses leaves the diary untouched', async () => {
    const services = await launchApp(createSquatDiary());
    const originalRows = readStoredRows(services);
    await pickFile(services, createBackupText());
    services.storage.shouldFailWrite = key => key === 'sets';
    await pressTaskButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t enough storage/);
    expect(readStoredRows(services)).toEqual(originalRows);
  });
});

describe('automatic backups', () => {
  test('none is written while a logger is open', async () => {
    const { backupFiles } = await launchLogger('Dip');
    await pressButton('Add set');
    await waitForIdleTasks();
    expect(await backupFiles.listFiles()).toEqual([]);

    await pressButton('Back');
    await waitForIdleTasks();
    expect(await backupFiles.listFiles()).toHaveLength(1);
  });

  test('each training day has one, which is refreshed', async () => {
    await launchWithBackup();
    await pressButton('Copy previous workout', 'Squat', 'Add set', 'Back');
    await waitForIdleTasks();
    await pressButton('Log all');
    await waitForIdleTasks();
    await openBackupList();
    expect(listBackups()).toEqual(['Training day · 2 workouts', 'Training day · 1 workout']);

    await pressTaskButton('Training day · 2 workouts');
    expect(listTexts(/^\d sets$/)).toEqual(['6 sets', '6 sets']);
  });

  test.each([
    ['Before an import', SHEET, ['Import', 'Done']],
    ['Before a restore', createBackupText(), ['Restore']],
  ])('the one named "%s" gives back the earlier diary', async (reason, text, buttonNames) => {
    const services = await launchApp(createSquatDiary());
    await pickFile(services, text);
    await pressTaskButton(...buttonNames);
    expect(readStoredWorkoutDates(services)).toHaveLength(2);

    await openBackupList();
    await pressTaskButton(`${reason} · 1 workout`, 'Restore');
    expect(readStoredWorkoutDates(services)).toEqual([YESTERDAY]);
  });
});

describe('recovery at launch', () => {
  function corruptSets({ storage }) {
    storage.values.set('sets', storage.get('sets').slice(0, -10));
  }

  test.each([
    ['Part of your diary can’t be read', corruptSets],
    ['Your diary is empty', ({ storage }) => storage.values.clear()],
  ])('"%s" offers the newest backup', async (expectedTitle, damageStorage) => {
    const services = await launchWithBackup();
    damageStorage(services);
    const restartedServices = await restartApp(services);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressTaskButton('Restore the newest backup', 'Restore');
    await restartApp(restartedServices);
    expect(getButton('Legs, 1 day')).toBeOnTheScreen();
  });

  test('no backup is written or deleted while damage is unresolved', async () => {
    const services = await launchWithBackup();
    const originalFiles = await services.backupFiles.listFiles();
    await pressButton('Copy previous workout', 'Log all');
    corruptSets(services);
    await restartApp(services);
    await waitForIdleTasks();

    expect(await services.backupFiles.listFiles()).toEqual(originalFiles);
  });

  test('without a backup, the user continues with what is left and is asked once', async () => {
    const services = createServices(createSquatDiary());
    corruptSets(services);
    await renderApp(services);
    await pressButton('Continue without restoring');
    await openLogger('Dip');
    await pressButton('Add set');
    await restartApp(services);

    expect(describeButton('Dip')).toBe('Dip | Bodyweight × 8');
  });

  test('continuing with a damaged diary keeps the last good backup', async () => {
    const services = await launchApp(createSquatDiary().logCardio(YESTERDAY, 'Running'));
    await waitForIdleTasks();
    corruptSets(services);
    await restartApp(services);
    await pressButton('Continue without restoring', 'Add body weight');
    await saveField('Body weight (kg)', '81');
    await waitForIdleTasks();

    await openDrawerItem('Settings');
    await pressTaskButton('Automatic backups', /Before data went missing/);
    expect(screen.getByText('3 sets')).toBeOnTheScreen();
  });

  test('a store from a newer version asks for an update and is not written', async () => {
    const services = createServices(createSquatDiary());
    services.storage.values.set('sets', JSON.stringify({ version: 2, data: [] }));
    await renderApp(services);
    await waitForIdleTasks();
    await moveToBackground();

    expect(screen.getByText('Update Chalkmark')).toBeOnTheScreen();
    expect(services.storage.writes).toEqual([]);
  });
});
