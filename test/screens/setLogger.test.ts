import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, restartApp, setLocalTime } from '../support/appLifecycle';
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
import { readStoredRows } from '../support/storedData';
import {
  fillField,
  getButton,
  launchLogger,
  listTexts,
  logSet,
  openLogger,
  pressButton,
  pressLogRow,
  saveField,
  toggleSwitch,
} from '../support/userActions';

const WEIGHT_RULE = 'Enter a number from 0 to 1000, in steps of 0.25.';
const REPS_RULE = 'Enter a whole number from 1 to 100.';
const PYRAMID_SETS = [createSet(60, 10), createSet(90, 5), createSet(105, 2)];

function launchSquatLogger(date, sets) {
  return launchLogger('Squat', createGymDiary().logSets(date, 'Squat', sets));
}

function describeInputs() {
  return `${getFieldText('Weight')} ${describeButton(/^Unit: /)} × ${getFieldText('Reps')}`;
}

describe('suggested values', () => {
  test('an exercise never done starts with an empty weight and 8 reps', async () => {
    await launchLogger('Squat', createGymDiary().setSettings({ defaultUnit: 'lb' }));

    expect(describeInputs()).toBe(' lb × 8');
  });

  test('the inputs hold the first set of the last session', async () => {
    await launchSquatLogger(YESTERDAY, PYRAMID_SETS);

    expect(describeInputs()).toBe('60 kg × 10');
  });

  test('the last session is converted to the nearest step of the default unit', async () => {
    await launchSquatLogger(YESTERDAY, [createSet(135, 5, { unit: 'lb' })]);

    expect(describeInputs()).toBe('61.25 kg × 5');
  });

  test('pressing a set of the last session loads it with its own unit', async () => {
    await launchSquatLogger(YESTERDAY, [createSet(60, 10), createSet(135, 5, { unit: 'lb' })]);
    await pressButton('Use 135 × 5 lb');

    expect(describeInputs()).toBe('135 lb × 5');
  });

  test('one press repeats the previous set with its unit', async () => {
    await launchSquatLogger(TODAY, [createSet(60, 10), createSet(150, 6, { unit: 'lb' })]);
    await pressButton('Add set');

    expect(describeLogRows()[2]).toBe('150 lb × 6 | 1RM 180 lb');
  });
});

describe('inputs', () => {
  test('the weight has a decimal keypad and selects its text on focus', async () => {
    await launchLogger('Squat');

    expect(screen.getByLabelText('Weight')).toHaveProp('inputMode', 'decimal');
    expect(screen.getByLabelText('Weight')).toHaveProp('selectTextOnFocus', true);
  });

  test.each([
    [['Increase Weight', 'Decrease Reps'], '102.5 kg × 4'],
    [['Unit: kg'], '100 lb × 5'],
    [['Unit: kg', 'Decrease Weight', 'Increase Reps'], '95 lb × 6'],
  ])('pressing %j turns 100 kg × 5 into %s', async (buttonNames, expectedInputs) => {
    await launchLogger('Squat', createSquatDiary());
    await pressButton(...buttonNames);

    expect(describeInputs()).toBe(expectedInputs);
  });

  test('a step button repeats until it is released', async () => {
    await launchLogger('Squat');
    fireEvent(getButton('Increase Reps'), 'longPress');
    for (let interval = 0; interval < 5; interval += 1) await advanceTime(200);
    fireEvent(getButton('Increase Reps'), 'pressOut');
    const repsAtRelease = getFieldText('Reps');
    await advanceTime(1000);

    expect(Number(repsAtRelease)).toBeGreaterThan(11);
    expect(getFieldText('Reps')).toBe(repsAtRelease);
  });

  test('82,5 typed key by key is 82.5', async () => {
    await launchLogger('Squat');
    for (const key of '82,5') fillField('Weight', getFieldText('Weight') + key);
    fillField('Reps', '5');
    await pressButton('Add set');
    expect(describeLogRows()).toEqual(['82.5 kg × 5 | 1RM 96.3 kg']);

    await pressButton('Back');
    expect(listLabels(/^Volume/)).toEqual(['Volume, 412.5 kg']);
  });

  test('erasing the weight keeps the unit', async () => {
    await launchSquatLogger(TODAY, [createSet(135, 5, { unit: 'lb' })]);
    fillField('Weight', '');
    await logSet('140', '1');

    expect(describeLogRows()[1]).toBe('140 lb × 1 | 1RM 140 lb');
  });

  test.each([
    ['Weight', '82.3', `${WEIGHT_RULE} The nearest is 82.25.`],
    ['Weight', '1001', `${WEIGHT_RULE} The nearest is 1000.`],
    ['Weight', '-5', `${WEIGHT_RULE} The nearest is 0.`],
    ['Weight', '8..5', WEIGHT_RULE],
    ['Reps', '0', `${REPS_RULE} The nearest is 1.`],
    ['Reps', '101', `${REPS_RULE} The nearest is 100.`],
    ['Reps', '', REPS_RULE],
  ])('%s "%s" is refused beside its field', async (label, text, expectedMessage) => {
    const services = await launchLogger('Squat');
    fillField(label, text);
    await pressButton('Add set');

    expect(getFieldError(label)).toBe(expectedMessage);
    expect(getFieldText(label)).toBe(text);
    expect(readStoredRows(services).sets).toEqual([]);
    expect(describeRestBar()).toBeNull();
  });

  test('correcting a refused value removes its message', async () => {
    await launchLogger('Squat');
    await logSet('82.3', '5');
    fillField('Weight', '82.25');

    expect(getFieldError('Weight')).toBeNull();
  });
});

describe('set rows', () => {
  test.each([
    ['', '12', 'Bodyweight × 12 | —'],
    ['0', '12', 'Bodyweight × 12 | —'],
    ['20', '30', '20 kg × 30 | 1RM 40 kg'],
    ['20', '31', '20 kg × 31 | —'],
    ['1000', '1', '1,000 kg × 1 | 1RM 1,000 kg'],
  ])('weight "%s" with %s reps reads "%s"', async (weightText, repsText, expectedRow) => {
    await launchLogger('Dip');
    await logSet(weightText, repsText);

    expect(describeLogRows()).toEqual([expectedRow]);
  });

  test('62.25 kg × 8 keeps its weight after a restart, and its 1RM rounds half up', async () => {
    const services = await launchLogger('Squat');
    await logSet('62.25', '8');
    await restartApp(services);
    await pressButton('Squat');

    expect(describeLogRows()).toEqual(['62.25 kg × 8 | 1RM 78.9 kg']);
  });

  test('an assisted set has a badge and no 1RM', async () => {
    await launchLogger('Dip');
    await toggleSwitch('Assisted');
    await logSet('102.5', '12');

    expect(describeLogRows()).toEqual(['102.5 kg × 12 | A | —']);
  });

  test('the weight, reps and badge scale to 200% and have no line limit', async () => {
    await launchSquatLogger(TODAY, [createSet(102.5, 12, { assisted: true })]);

    for (const text of ['102.5 kg × 12', 'A']) {
      expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', 2);
      expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
    }
  });
});

describe('editing and deleting', () => {
  test('an edited set keeps its position', async () => {
    await launchSquatLogger(TODAY, PYRAMID_SETS);
    await pressLogRow(1);
    await saveField('Weight', '92.5');

    expect(listTexts(/kg ×/)).toEqual(['60 kg × 10', '92.5 kg × 5', '105 kg × 2']);
  });

  test('Cancel leaves the set unchanged', async () => {
    await launchSquatLogger(TODAY, [createSet(90, 5)]);
    await pressLogRow(0);
    fillField('Weight', '50');
    await pressButton('Cancel');

    expect(listTexts(/kg ×/)).toEqual(['90 kg × 5']);
    expect(describeInputs()).toBe('90 kg × 5');
  });

  test('an invalid edit is refused', async () => {
    const services = await launchSquatLogger(TODAY, [createSet(90, 5)]);
    await pressLogRow(0);
    await saveField('Reps', '500');

    expect(getFieldError('Reps')).toContain(REPS_RULE);
    expect(readStoredRows(services).sets).toMatchObject([{ reps: 5 }]);
  });

  test('a row that is swiped open offers Delete', async () => {
    await launchSquatLogger(TODAY, PYRAMID_SETS);
    fireEvent(getLogRows()[1], 'swipeableOpenStartDrag');
    await pressButton('Delete');

    expect(listTexts(/kg ×/)).toEqual(['60 kg × 10', '105 kg × 2']);
  });

  test('Undo restores a deleted set at its position', async () => {
    await launchSquatLogger(TODAY, PYRAMID_SETS);
    await pressButton('90 kg × 5', 'Delete');
    expect(getLogRows()).toHaveLength(2);

    await pressButton('Undo');
    expect(listTexts(/kg ×/)).toEqual(['60 kg × 10', '90 kg × 5', '105 kg × 2']);
  });

  test('Undo is withdrawn by the next change', async () => {
    await launchSquatLogger(TODAY, PYRAMID_SETS);
    await pressButton('90 kg × 5', 'Delete', 'Add set');

    expect(listTexts(/^Undo$/)).toEqual([]);
  });

  test('deleting the only set deletes its entry and workout', async () => {
    const services = await launchSquatLogger(TODAY, [createSet(90, 5)]);
    await pressButton('90 kg × 5', 'Delete');

    expect(readStoredRows(services)).toMatchObject({ workouts: [], entries: [], sets: [] });
  });
});

describe('warm-up and RPE', () => {
  test('they are collapsed at first', async () => {
    await launchLogger('Squat');

    expect(listLabels(/^(RPE|Warm-up)$/)).toEqual([]);
  });

  test('they tag one set and are not repeated', async () => {
    await launchLogger('Squat');
    await pressButton('Warm-up, RPE');
    await toggleSwitch('Warm-up');
    fillField('RPE', '6,5');
    await logSet('60', '5');
    await pressButton('Add set');

    expect(describeLogRows()).toEqual([
      '60 kg × 5 | Warm-up | RPE 6.5 | 1RM 70 kg',
      '60 kg × 5 | 1RM 70 kg',
    ]);
  });

  test('an edit can remove them', async () => {
    await launchSquatLogger(TODAY, [createSet(60, 5, { warmUp: true, rpe: 6 })]);
    await pressLogRow(0);
    await toggleSwitch('Warm-up');
    await saveField('RPE', '');

    expect(describeLogRows()).toEqual(['60 kg × 5 | 1RM 70 kg']);
  });

  test('an RPE above 10 is refused', async () => {
    await launchLogger('Squat');
    await pressButton('Warm-up, RPE');
    fillField('RPE', '11');
    await logSet('60', '5');

    expect(getFieldError('RPE')).toMatch(/from 1 to 10.*The nearest is 10\./);
    expect(describeLogRows()).toEqual([]);
  });
});

describe('plates', () => {
  test.each([
    ['102.5', 'Per side: 25 + 15 + 1.25'],
    ['20', 'Just the bar'],
    ['61', 'Can’t load exactly. Try 60 kg'],
  ])('a barbell lift at %s kg says "%s"', async (weightText, expectedHint) => {
    await launchLogger('Bench Press');
    fillField('Weight', weightText);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test('pounds have their own bar and plates', async () => {
    await launchLogger('Bench Press');
    await pressButton('Unit: kg');
    fillField('Weight', '225');

    expect(listTexts(/^Per side/)).toEqual(['Per side: 45 + 45']);
  });

  test('other exercises show none', async () => {
    await launchLogger('Dip');
    fillField('Weight', '60');

    expect(listTexts(/^Per side/)).toEqual([]);
  });
});

test('an exercise note comes back in the next workout', async () => {
  const services = await launchLogger('Squat');
  await pressButton('Add an exercise note');
  await saveField('Note', 'Rack height 7');
  setLocalTime('2027-01-14T18:00:00');
  await restartApp(services);
  await openLogger('Squat');

  expect(screen.getByText(/Rack height 7/)).toBeOnTheScreen();
});

describe('keep-awake', () => {
  test.each(['Squat', 'Running'])('the %s logger holds the lock only in focus', async name => {
    const { system } = await launchApp(createGymDiary());
    expect(system.wakeLockCount).toBe(0);

    await openLogger(name);
    expect(system.wakeLockCount).toBe(1);

    await pressButton('Exercise History');
    expect(system.wakeLockCount).toBe(0);

    await pressButton('Back');
    expect(system.wakeLockCount).toBe(1);

    await pressButton('Back');
    expect(system.wakeLockCount).toBe(0);
  });

  test('no lock is taken when the setting is off', async () => {
    const builder = createGymDiary().setSettings({ keepAwake: false });
    const { system } = await launchLogger('Squat', builder);

    expect(system.wakeLockCount).toBe(0);
  });
});
