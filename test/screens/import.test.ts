import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { launchApp } from '../support/appLifecycle';
import { answerFilePicker, pickFile, pressTaskButton } from '../support/dataTransferActions';
import { createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { describeButton, listLabels } from '../support/screenQueries';
import { readStoredRows, readStoredWorkoutDates } from '../support/storedData';
import {
  getButton,
  listTexts,
  openDrawerItem,
  openLogger,
  pressButton,
  saveName,
  selectOption,
  waitForTask,
} from '../support/userActions';

const HEADER = 'Date,Exercise,Weight (kg),Reps';
const SHEET = [
  HEADER,
  '2027-01-02,Squat,90,5',
  '2027-01-02,Deadlift,120,5',
  '2027-01-04,Squat,95,5',
  '2027-01-04,Stone Toss,30,3',
].join('\n');

function readFixture(fileName) {
  return readFileSync(require.resolve(`../fixtures/exports/${fileName}`), 'utf8');
}

async function launchPreview(text) {
  const services = await launchApp(createSquatDiary());
  await pickFile(services, text);
  return services;
}

async function answerQuestion(optionName) {
  await selectOption(optionName);
  await waitForTask();
}

describe('preview', () => {
  test('it shows the span and the counts, and stores nothing', async () => {
    const { storage } = await launchPreview(SHEET);

    expect(screen.getByText('2 Jan 2027 – 4 Jan 2027')).toBeOnTheScreen();
    expect(listLabels(/, \d+$/)).toEqual(['Workouts, 2', 'Sets, 4', 'New exercises, 2']);
    expect(storage.writes).toEqual([]);
  });

  test('a new exercise gets a guessed body part, or "Other"', async () => {
    await launchPreview(SHEET);

    expect(describeButton('Deadlift')).toBe('Deadlift | Back');
    expect(describeButton('Stone Toss')).toBe('Stone Toss | Other');
  });

  test('the body part can be changed to an existing or a new one', async () => {
    await launchPreview(SHEET);
    await pressButton('Deadlift', 'Chest', 'Stone Toss', 'New body part…');
    await saveName('Strongman');
    await pressTaskButton('Import', 'Done');

    expect(listLabels(/, (Never|\d days?)$/)).toEqual([
      'Cardio, Never',
      'Chest, 5 days',
      'Strongman, 3 days',
      'Legs, 1 day',
    ]);
  });

  test('skipped and adjusted rows are grouped by reason, with line numbers', async () => {
    const rows = ['2027-01-02,Squat,90,500', '2027-01-02,Squat,90.1,5', '2027-01-02,Squat,90,101'];
    await launchPreview([HEADER, ...rows].join('\n'));

    expect(listTexts(/^Will be|^The reps|^Weight rounded|line/)).toEqual([
      'Will be skipped',
      'The reps aren’t a whole number from 1 to 100',
      '2 rows · lines 2, 4',
      'Will be adjusted',
      'Weight rounded to the nearest 0.25',
      '1 row · line 3',
    ]);
  });

  test('Import waits for the weight unit and the date order', async () => {
    const services = await launchPreview('Date,Exercise,Weight,Reps\n03/04/2026,Dip,45,8');
    expect(getButton('Import')).toBeDisabled();

    await answerQuestion('lb');
    expect(getButton('Import')).toBeDisabled();

    await answerQuestion('4 Mar 2026');
    await pressTaskButton('Import');
    expect(readStoredWorkoutDates(services)).toEqual(['2026-03-04', YESTERDAY]);
    expect(readStoredRows(services).sets).toContainEqual(
      expect.objectContaining({ weight: 45, unit: 'lb', reps: 8 }),
    );
  });

  test('it asks for a missing distance unit', async () => {
    const services = await launchPreview(readFixture('strong-ios.csv'));
    await answerQuestion('kg');
    await answerQuestion('mi');
    await pressTaskButton('Import');

    expect(readStoredRows(services).cardioLogs).toMatchObject([
      { distance: 3, distanceUnit: 'mi' },
    ]);
  });

  test('an answer keeps a body part that was already changed', async () => {
    await launchPreview('Date,Exercise,Weight,Reps\n2027-01-02,Stone Toss,45,8');
    await pressButton('Stone Toss', 'Legs');
    await answerQuestion('lb');

    expect(describeButton('Stone Toss')).toBe('Stone Toss | Legs');
  });
});

describe('importing', () => {
  test('the empty Today leads to it', async () => {
    await launchApp();
    await pressButton('Import from another app');

    expect(getButton('Choose a file')).toBeEnabled();
  });

  test('it shows progress, and adds to the diary', async () => {
    await launchPreview(SHEET);
    await pressButton('Import');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await waitForTask();
    await pressButton('Done');
    await openDrawerItem('History');
    expect(listLabels(/training day/)).toHaveLength(3);
  });

  test('the same file again adds nothing', async () => {
    const services = await launchPreview(readFixture('hevy.csv'));
    await pressTaskButton('Import', 'Done');
    await pickFile(services, readFixture('hevy.csv'));

    expect(screen.getByText('The exercise is already in your diary on that day')).toBeOnTheScreen();
    expect(getButton('Import')).toBeDisabled();
  });

  test('"Undo import" restores the diary', async () => {
    const services = await launchPreview(SHEET);
    const originalRows = readStoredRows(services);
    await pressTaskButton('Import', 'Undo import');

    expect(readStoredRows(services)).toEqual(originalRows);
  });

  test('Settings offers the undo until the next change', async () => {
    await launchPreview(SHEET);
    await pressTaskButton('Import', 'Done');
    await openDrawerItem('Settings');
    expect(getButton('Undo import')).toBeOnTheScreen();

    await openDrawerItem('Today');
    await pressButton('Copy previous workout', 'Log all');
    await openDrawerItem('Settings');
    expect(listTexts(/^Undo import$/)).toEqual([]);
  });

  test('an import too big for storage is refused whole, and logging still works', async () => {
    const rows = Array.from({ length: 300 }, (_, index) => `2026-05-01,Lift ${index % 10},50,5`);
    const services = await launchPreview([HEADER, ...rows].join('\n'));
    const originalValues = services.storage.createSnapshot();
    services.storage.maxCharacterCount = services.storage.countCharacters() + 4000;
    await pressTaskButton('Import');
    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t enough storage/);
    expect(services.storage.createSnapshot()).toEqual(originalValues);

    await pressButton('Back');
    await openDrawerItem('Today');
    await openLogger('Squat');
    await pressButton('Add set');
    expect(readStoredWorkoutDates(services)).toEqual([YESTERDAY, TODAY]);
  });
});

describe('refusals', () => {
  test.each([
    ['jefit.csv', /JEFIT files are not supported/],
    ['stronglifts-old.csv', /StrongLifts layout is not supported/],
  ])('%s is not supported', async (fileName, expectedMessage) => {
    await launchPreview(readFixture(fileName));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a file in another encoding gets advice on saving it again', async () => {
    await pickFile(await launchApp(), `${HEADER}\n2027-01-02,Bankdrücken,80,5`, 'latin1');

    expect(screen.getByRole('alert')).toHaveTextContent(/save it as “CSV UTF-8”/);
  });

  test('a file over 50 MB is refused by its size', async () => {
    const pickResult = { status: 'tooLarge', name: 'video.mp4', byteCount: 60_000_000 };
    await answerFilePicker(await launchApp(), pickResult);

    expect(screen.getByRole('alert')).toHaveTextContent(/larger than 50 MB/);
  });

  test('cancelling the picker is no error', async () => {
    await answerFilePicker(await launchApp(), { status: 'cancelled' });

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton('Choose a file')).toBeEnabled();
  });
});
