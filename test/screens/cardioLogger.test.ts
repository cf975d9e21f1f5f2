import { launchApp } from '../support/appLifecycle';
import { createGymDiary, TODAY } from '../support/diaries';
import {
  describeButton,
  describeLogRows,
  getFieldError,
  getFieldText,
  getHeading,
  listLabels,
} from '../support/screenQueries';
import { readStoredRows, readStoredWorkoutDates } from '../support/storedData';
import {
  fillField,
  launchLogger,
  pressButton,
  pressLogRow,
  saveField,
} from '../support/userActions';

const FIVE_KILOMETRES = { durationSec: 1500, distance: 5, distanceUnit: 'km' };

function createRunDiary() {
  return createGymDiary().logCardio(TODAY, 'Running', FIVE_KILOMETRES);
}

test('Save returns to Today, which shows the log with its pace', async () => {
  await launchLogger('Running');
  fillField('Minutes', '27');
  fillField('Seconds', '30');
  fillField('Distance', '5,5');
  await saveField('Calories', '320');

  expect(getHeading('Today')).toBeOnTheScreen();
  expect(describeButton('Running')).toBe('Running | 27:30 · 5.5 km · 5:00 /km · 320 kcal');
});

test('a missing distance is not zero', async () => {
  const services = await launchLogger('Running');
  await saveField('Minutes', '20');

  expect(listLabels(/^Distance/)).toEqual([]);
  expect(readStoredRows(services).cardioLogs).toMatchObject([
    { durationSec: 1200, distance: null, distanceUnit: null, calories: null },
  ]);
});

test('the logs of a session are summed across units', async () => {
  await launchLogger('Running', createRunDiary());
  await pressButton('Unit: km');
  fillField('Distance', '1');
  await saveField('Minutes', '10');

  expect(listLabels(/^(Cardio|Distance), \d/)).toEqual(['Cardio, 35:00', 'Distance, 6.6 km']);
});

test('totals are in miles when the default unit is lb', async () => {
  await launchApp(createRunDiary().setSettings({ defaultUnit: 'lb' }));

  expect(listLabels(/^Distance/)).toEqual(['Distance, 3.1 mi']);
});

test('an edit can remove the distance', async () => {
  await launchLogger('Running', createRunDiary());
  await pressLogRow(0);
  await saveField('Distance', '');

  expect(describeLogRows()).toEqual(['25:00']);
});

test('Undo restores a deleted log', async () => {
  const services = await launchLogger('Running', createRunDiary());
  await pressLogRow(0);
  await pressButton('Delete');
  expect(readStoredWorkoutDates(services)).toEqual([]);

  await pressButton('Undo');
  expect(readStoredRows(services).cardioLogs).toMatchObject([FIVE_KILOMETRES]);
});

test.each([
  ['Minutes', '', /from 1 second to 24 hours/],
  ['Minutes', '1441', /from 0 to 1440\. The nearest is 1440\./],
  ['Seconds', '60', /from 0 to 59\. The nearest is 59\./],
  ['Distance', '-1', /from 0\.001 to 10000/],
  ['Calories', '12.5', /whole number.*The nearest is 13\./],
])('%s "%s" is refused beside its field', async (label, text, expectedMessage) => {
  const services = await launchLogger('Running');
  fillField('Minutes', '20');
  await saveField(label, text);

  expect(getFieldError(label)).toMatch(expectedMessage);
  expect(getFieldText(label)).toBe(text);
  expect(readStoredWorkoutDates(services)).toEqual([]);
});
