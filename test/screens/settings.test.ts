import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

import { advanceTime, launchApp, restartApp, waitForIdleTasks } from '../support/appLifecycle';
import { deleteAllData, exportFile, pressTaskButton } from '../support/dataTransferActions';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import {
  describeButton,
  describeElement,
  describeLogRows,
  getFieldError,
  getFieldText,
  listLabels,
} from '../support/screenQueries';
import { readStoredRows, readStoredSettings, readStoredWorkoutDates } from '../support/storedData';
import {
  fillField,
  getButton,
  launchDrawerItem,
  launchLogger,
  listTexts,
  logSet,
  openDrawerItem,
  openLogger,
  pressButton,
  saveField,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

test('a new default unit converts totals and leaves logged sets as typed', async () => {
  await launchLogger('Squat');
  await logSet('100', '5');
  await pressButton('Back');
  await openDrawerItem('Settings');
  await selectOption('lb');
  await openDrawerItem('Today');
  expect(listLabels(/^Volume/)).toEqual(['Volume, 1,102.3 lb']);

  await pressButton('Squat');
  expect(describeLogRows()).toEqual(['100 kg × 5 | 1RM 116.7 kg']);
});

test.each([
  ['Auto-start timer', 'autoStartTimer'],
  ['Sound', 'sound'],
  ['Vibration', 'vibrate'],
  ['Keep screen awake', 'keepAwake'],
])('the switch "%s" stores %s and nothing else', async (name, settingKey) => {
  const services = await launchDrawerItem('Settings');
  const originalSettings = readStoredSettings(services);
  await toggleSwitch(name);

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  expect(readStoredSettings(services)).toEqual({ ...originalSettings, [settingKey]: false });
});

test('the theme is applied and stored', async () => {
  const services = await launchDrawerItem('Settings');
  await pressButton('Theme', 'Dark');

  expect(Uniwind.currentTheme).toBe('dark');
  expect(readStoredSettings(services).theme).toBe('dark');
});

test('"Punctual alerts" opens the system switch on phones that have one', async () => {
  const { alerts } = await launchApp();
  alerts.openExactAlarmSettings = jest.fn();
  await openDrawerItem('Settings');
  await pressButton('Punctual alerts');

  expect(alerts.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

describe('timer presets', () => {
  const FIELD_LABEL = 'Rest length (sec)';
  const listPresets = () => listTexts(/^\d+:\d\d$/);

  test('a fifth preset is sorted in and fills the list', async () => {
    await launchDrawerItem('Settings');
    await pressButton('Presets', 'Add preset');
    await saveField(FIELD_LABEL, '10');

    expect(listPresets()).toEqual(['0:10', '1:00', '1:30', '2:00', '3:00']);
    expect(listLabels(/^Add preset$/)).toEqual([]);
  });

  test('edits and removals reach the timer', async () => {
    await launchDrawerItem('Settings');
    await pressButton('Presets', 'Remove 1:00', '1:30');
    await saveField(FIELD_LABEL, '600');
    await pressButton('Back');
    await openDrawerItem('Today');
    await openLogger('Running');
    await pressButton('Rest Timer');

    expect(screen.getAllByRole('radio').map(describeElement)).toEqual(['2:00', '3:00', '10:00']);
  });

  test('the last preset cannot be removed', async () => {
    await launchDrawerItem('Settings', createGymDiary().setSettings({ timerPresetsSec: [60] }));
    await pressButton('Presets');

    expect(getButton('Remove 1:00')).toBeDisabled();
  });

  test.each([
    ['9', 'Enter a whole number from 10 to 600. The nearest is 10.'],
    ['601', 'Enter a whole number from 10 to 600. The nearest is 600.'],
    ['90', '1:30 is already in the list.'],
  ])('%s s is refused beside the field', async (text, expectedMessage) => {
    const { storage } = await launchDrawerItem('Settings');
    await pressButton('Presets', 'Add preset');
    await saveField(FIELD_LABEL, text);

    expect(getFieldError(FIELD_LABEL)).toBe(expectedMessage);
    expect(getFieldText(FIELD_LABEL)).toBe(text);
    expect(storage.writes).toEqual([]);
  });
});

describe('bar and plates', () => {
  test('changes reach the logger', async () => {
    await launchDrawerItem('Settings');
    await pressButton('Bar and plates', 'Remove 25 kg', 'Bar');
    await saveField('Bar (kg)', '15');
    await pressButton('Add plate');
    await saveField('Plate (kg)', '0,5');
    await pressButton('Back');
    await openDrawerItem('Today');
    await openLogger('Bench Press');
    fillField('Weight', '66');

    expect(listTexts(/^Per side/)).toEqual(['Per side: 20 + 5 + 0.5']);
  });

  test('each unit has its own bar', async () => {
    const services = await launchDrawerItem('Settings');
    await pressButton('Bar and plates');
    await selectOption('lb');
    await pressButton('Bar');
    await saveField('Bar (lb)', '35');

    expect(readStoredSettings(services).barbells).toMatchObject({
      kg: { barWeight: 20 },
      lb: { barWeight: 35 },
    });
  });
});

describe('export', () => {
  test('the backup is a versioned JSON file with every row', async () => {
    const services = await launchDrawerItem('Settings', createSquatDiary());
    const file = await exportFile(services, 'Backup (JSON)');

    expect(file.name).toBe(`chalkmark-${TODAY}.json`);
    expect(JSON.parse(file.text)).toEqual(
      expect.objectContaining({ version: 1, ...readStoredRows(services) }),
    );
  });

  test('the CSV has a row per log, and a formula stays text', async () => {
    const builder = createSquatDiary()
      .addExercise('Cardio', '=1+1', { type: 'cardio' })
      .logCardio(TODAY, '=1+1');
    const services = await launchDrawerItem('Settings', builder);
    const file = await exportFile(services, 'Spreadsheet (CSV)');
    const lines = file.text.trim().split('\r\n');

    expect(lines.map(line => line.split(',')[2])).toEqual([
      'Exercise',
      'Squat',
      'Squat',
      'Squat',
      "'=1+1",
    ]);
  });

  test('Settings shows the time of the last export', async () => {
    const services = await launchDrawerItem('Settings');
    await exportFile(services, 'Backup (JSON)');
    await restartApp(services);
    await openDrawerItem('Settings');

    expect(describeButton('Export')).toContain('7 Jan 2027, 18:00');
  });

  test('a failed export shows a message and does not count', async () => {
    const services = await launchDrawerItem('Settings');
    services.files.shareTextFile.mockRejectedValue(new Error('Simulated write failure'));
    await exportFile(services, 'Backup (JSON)');

    expect(screen.getByText(/^The export failed/)).toBeOnTheScreen();
    expect(describeButton('Export')).toBe('Export | Not exported yet');
  });
});

describe('delete all data', () => {
  test('it asks first and offers an export', async () => {
    const services = await launchDrawerItem('Settings', createSquatDiary());
    await pressTaskButton('Delete all data', 'Export a backup first', 'Cancel');

    expect(services.files.shareTextFile).toHaveBeenCalledTimes(1);
    expect(readStoredWorkoutDates(services)).toEqual([YESTERDAY]);
  });

  test('it erases the store and the files, and returns to the empty start', async () => {
    const { storage, backupFiles, files } = await launchDrawerItem('Settings', createSquatDiary());
    await waitForIdleTasks();
    expect(await backupFiles.listFiles()).toHaveLength(1);

    await deleteAllData();
    await waitForIdleTasks();
    expect(getButton('Add your first body part')).toBeOnTheScreen();
    expect(storage.createSnapshot()).toEqual({});
    expect(await backupFiles.listFiles()).toEqual([]);
    expect(files.deleteCachedFiles).toHaveBeenCalled();
  });

  test('it stops the timer', async () => {
    const { alerts, feedback } = await launchLogger('Dip');
    await pressButton('Add set', 'Back');
    await openDrawerItem('Settings');
    await deleteAllData();
    expect(alerts.pendingAlert).toBeNull();

    await advanceTime(90_000);
    expect(feedback.playRestEndSound).not.toHaveBeenCalled();
  });

  test('it withdraws the Undo of an earlier change', async () => {
    await launchDrawerItem('History', createSquatDiary());
    await pressButton(/^More: /, 'Delete');
    await openDrawerItem('Settings');
    await deleteAllData();

    expect(listTexts(/^Undo$/)).toEqual([]);
  });

  test('a failed deletion says so and can be retried', async () => {
    const { backupFiles, storage } = await launchDrawerItem('Settings');
    jest.spyOn(backupFiles, 'deleteAllFiles').mockRejectedValueOnce(new Error('Simulated failure'));
    await deleteAllData();
    expect(screen.getByText(/^Some data couldn’t be deleted/)).toBeOnTheScreen();

    await pressTaskButton('Try again');
    expect(storage.createSnapshot()).toEqual({});
  });
});
