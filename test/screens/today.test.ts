import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import {
  advanceTime,
  launchApp,
  renderApp,
  restartApp,
  setLocalTime,
  suspendUntil,
  waitForIdleTasks,
} from '../support/appLifecycle';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import {
  describeButton,
  describeLogRows,
  describeRestBar,
  getFieldError,
  getFieldText,
  getLogRows,
  listLabels,
} from '../support/screenQueries';
import { readStoredRows, readStoredWorkoutDates } from '../support/storedData';
import {
  fillField,
  getButton,
  launchLogger,
  listTexts,
  logSet,
  openDrawerItem,
  pressButton,
  pressLogRow,
  saveField,
  switchExercise,
} from '../support/userActions';

const TOMORROW = '2027-01-08';

function listCards() {
  return listLabels(/^(Chest|Legs|Cardio), (Never|Today|\d+ days?)$/);
}

function listEntryNames() {
  return listTexts(/^(Bench Press|Dip|Squat)$/);
}

function createThreeEntryDiary() {
  return createGymDiary()
    .logSets(TODAY, 'Bench Press', [createSet(80, 5)])
    .logSets(TODAY, 'Squat', [createSet(100, 5), createSet(100, 10, { unit: 'lb' })])
    .logSets(TODAY, 'Dip', [createSet(0, 12)]);
}

describe('body-part cards', () => {
  test('the first launch stores no records', async () => {
    const services = await renderApp(createFakeServices(new MemoryStorage()));
    await waitForIdleTasks();

    expect(Object.values(readStoredRows(services)).flat()).toEqual([]);
    expect(await services.backupFiles.listFiles()).toEqual([]);
  });

  test('"Never" sorts first, and ties follow the user’s order', async () => {
    await launchApp(createSquatDiary());
    expect(listCards()).toEqual(['Chest, Never', 'Cardio, Never', 'Legs, 1 day']);

    await openDrawerItem('Body Parts');
    await pressButton('More: Cardio', 'Move up', 'More: Cardio', 'Move up');
    await openDrawerItem('Today');
    expect(listCards()).toEqual(['Cardio, Never', 'Chest, Never', 'Legs, 1 day']);
  });

  test('a card opens the picker at its body part', async () => {
    await launchApp(createGymDiary());
    await pressButton('Legs, Never');

    expect(listEntryNames()).toEqual(['Squat']);
  });
});

describe('entries', () => {
  test('a picked exercise is a draft that survives a restart, and no workout', async () => {
    const services = await restartApp(await launchLogger('Squat'));

    expect(describeButton('Squat')).toBe('Squat | Not logged yet');
    expect(listCards()).toContain('Legs, Never');
    expect(readStoredWorkoutDates(services)).toEqual([]);
  });

  test('a draft can be removed', async () => {
    await launchLogger('Squat');
    await pressButton('Back', 'More: Squat', 'Remove');

    expect(listEntryNames()).toEqual([]);
  });

  test('picking an exercise again opens its entry', async () => {
    await launchLogger('Squat', createThreeEntryDiary());
    expect(getLogRows()).toHaveLength(2);

    await pressButton('Back');
    expect(listEntryNames()).toEqual(['Bench Press', 'Squat', 'Dip']);
  });

  test('totals are converted to the default unit', async () => {
    await launchApp(createThreeEntryDiary());

    expect(listLabels(/^(Volume|Sets), /)).toEqual(['Volume, 1,353.6 kg', 'Sets, 4']);
  });

  test('Undo restores a removed entry whole and at its position', async () => {
    await launchApp(createThreeEntryDiary());
    await pressButton('More: Squat', 'Remove');
    expect(listEntryNames()).toEqual(['Bench Press', 'Dip']);

    await pressButton('Undo');
    expect(listEntryNames()).toEqual(['Bench Press', 'Squat', 'Dip']);
    expect(describeButton('Squat')).toBe('Squat | 100 kg × 5 · 100 lb × 10');
  });

  test('a new order survives a restart', async () => {
    const services = await launchApp(createThreeEntryDiary());
    await pressButton('More: Bench Press', 'Move down');
    await restartApp(services);

    expect(listEntryNames()).toEqual(['Squat', 'Bench Press', 'Dip']);
  });

  test('one press in the logger switches exercise while the timer runs on', async () => {
    await launchLogger('Squat', createThreeEntryDiary());
    await pressButton('Add set');
    await advanceTime(5000);
    await switchExercise('Bench Press');

    expect(describeLogRows()).toEqual(['80 kg × 5 | 1RM 93.3 kg']);
    expect(getFieldText('Weight')).toBe('80');
    expect(describeRestBar()).toBe('1:25 rest');
  });

  test('a typed weight survives a switch to another exercise and back', async () => {
    await launchLogger('Bench Press', createThreeEntryDiary());
    fillField('Weight', '82.5');
    await switchExercise('Dip');
    await switchExercise('Bench Press');

    expect(getFieldText('Weight')).toBe('82.5');
  });
});

describe('days', () => {
  async function launchLateWorkout() {
    setLocalTime(`${TODAY}T23:55:00`);
    const services = await launchApp(createSquatDiary());
    await pressButton('Copy previous workout', 'Squat', 'Add set');
    return services;
  }

  test('Today rolls over at midnight', async () => {
    setLocalTime(`${TODAY}T23:59:58`);
    await launchApp(createSquatDiary());
    await advanceTime(2000);

    expect(listTexts(/January/)).toEqual(['Friday 8 January']);
    expect(listCards()).toContain('Legs, 2 days');
  });

  test('Today rolls over on resume', async () => {
    await launchApp(createThreeEntryDiary());
    await suspendUntil('2027-01-10T09:00:00');

    expect(listTexts(/January/)).toEqual(['Sunday 10 January']);
    expect(listEntryNames()).toEqual([]);
  });

  test('sets at 23:55 and 00:05 in one logger are one workout', async () => {
    const services = await launchLateWorkout();
    await suspendUntil(`${TOMORROW}T00:05:00`);
    await pressButton('Add set');

    expect(readStoredRows(services).sets).toHaveLength(5);
    expect(readStoredWorkoutDates(services)).toEqual([YESTERDAY, TODAY]);
  });

  test('a logger left open from Monday 20:00 to Tuesday 18:00 starts a second workout', async () => {
    setLocalTime('2027-01-04T20:00:00');
    const services = await launchLogger('Squat');
    await logSet('100', '5');
    await suspendUntil('2027-01-05T18:00:00');
    await pressButton('Add set');

    expect(readStoredWorkoutDates(services)).toEqual(['2027-01-04', '2027-01-05']);
  });

  test('a logger that moves to a new day stops editing the old day’s set', async () => {
    await launchLogger('Squat');
    await logSet('100', '5');
    await pressLogRow(0);
    await suspendUntil(`${TOMORROW}T18:00:00`);

    expect(describeLogRows()).toEqual([]);
    expect(listTexts(/^(Add set|Save|Delete)$/)).toEqual(['Add set']);
  });

  test('last night’s workout continues with its planned sets and the timer', async () => {
    await launchLateWorkout();
    await pressButton('Back');
    await suspendUntil(`${TOMORROW}T00:05:00`);
    await pressButton('Continue last night’s workout', 'Squat', 'Add set');

    expect(listTexts(/^(1RM|Planned)/)).toEqual(['1RM 116.7 kg', '1RM 116.7 kg', 'Planned']);
    expect(describeRestBar()).toBe('1:30 rest');
  });

  test('the offer to continue ends three hours after the last set', async () => {
    const services = await launchLateWorkout();
    setLocalTime(`${TOMORROW}T02:54:00`);
    await restartApp(services);
    expect(listTexts(/^Continue|planned/)).toEqual(['Continue last night’s workout']);

    await suspendUntil(`${TOMORROW}T02:56:00`);
    expect(listTexts(/^Continue|planned/)).toEqual(['2 planned sets left from 7 Jan']);
  });

  test('a workout moved from today to yesterday is not offered as last night’s', async () => {
    await launchLogger('Dip');
    await pressButton('Add set', 'Back');
    await openDrawerItem('History');
    await pressButton(/^More: /, 'Move to another day', 'Wednesday 6 January');
    await openDrawerItem('Today');

    expect(listCards()).toContain('Chest, 1 day');
    expect(listTexts(/^Continue/)).toEqual([]);
  });

  test('a workout dated tomorrow stays visible and counts as today', async () => {
    await launchApp(createGymDiary().logSets(TOMORROW, 'Squat', [createSet(100, 5)]));
    expect(listCards()).toContain('Legs, Today');

    await pressButton('Workout from another time zone');
    expect(describeButton('Squat')).toBe('Squat | 100 × 5 kg');
  });
});

describe('body weight', () => {
  async function launchAndEnterBodyWeight(text) {
    const services = await launchApp(createGymDiary());
    await pressButton('Add body weight');
    await saveField('Body weight (kg)', text);
    return services;
  }

  test('a day has one editable figure, which makes no workout', async () => {
    const services = await launchAndEnterBodyWeight('81,4');
    await pressButton('Body weight 81.4 kg');
    await saveField('Body weight (kg)', '80.9');

    expect(readStoredRows(services)).toMatchObject({
      bodyWeights: [{ date: TODAY, weight: 80.9, unit: 'kg' }],
      workouts: [],
    });
  });

  test('Undo restores a deleted figure', async () => {
    const services = await launchAndEnterBodyWeight('81');
    await pressButton('Body weight 81 kg', 'Delete');
    expect(readStoredRows(services).bodyWeights).toEqual([]);

    await pressButton('Undo');
    expect(getButton('Body weight 81 kg')).toBeOnTheScreen();
  });

  test('a figure out of range is refused', async () => {
    const services = await launchAndEnterBodyWeight('8140');

    expect(getFieldError('Body weight (kg)')).toMatch(/from 1 to 1000/);
    expect(getFieldText('Body weight (kg)')).toBe('8140');
    expect(readStoredRows(services).bodyWeights).toEqual([]);
  });
});
