import { launchApp } from '../support/appLifecycle';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';
import { describeButton, getLogRows, listLabels } from '../support/screenQueries';
import {
  fillField,
  getButton,
  launchDrawerItem,
  launchLogger,
  listTexts,
  logSet,
  openDrawerItem,
  pressButton,
  pressLogRow,
  saveField,
  toggleSwitch,
} from '../support/userActions';

/** Has a record today: 105 kg after yesterday's 100 kg. */
function createRecordDiary() {
  return createSquatDiary().logSets(TODAY, 'Squat', [createSet(105, 5)]);
}

function countRecordBadges() {
  return listTexts(/^Record$/).length;
}

describe('in the logger', () => {
  test.each([
    ['a higher 1RM', '100', '6'],
    ['a higher top weight', '102.5', '1'],
  ])('%s gets a badge and a haptic, and no dialog', async (_description, weightText, repsText) => {
    const { feedback } = await launchLogger('Squat', createSquatDiary());
    await logSet(weightText, repsText);

    expect(countRecordBadges()).toBe(1);
    expect(feedback.playHaptic).toHaveBeenLastCalledWith('success');
    expect(getButton('Add set')).toBeOnTheScreen();
  });

  test('more reps at bodyweight are a record', async () => {
    await launchLogger('Dip', createGymDiary().logSets(YESTERDAY, 'Dip', [createSet(0, 10)]));
    await logSet('', '11');

    expect(countRecordBadges()).toBe(1);
  });

  test('equalling the best is no record', async () => {
    const { feedback } = await launchLogger('Squat', createSquatDiary());
    await logSet('100', '5');

    expect(countRecordBadges()).toBe(0);
    expect(feedback.playHaptic).not.toHaveBeenCalledWith('success');
  });

  test('a first session sets none', async () => {
    await launchLogger('Squat');
    await logSet('60', '5');
    await logSet('100', '5');

    expect(countRecordBadges()).toBe(0);
  });

  test.each(['Assisted', 'Warm-up'])('a set marked %s sets none', async switchName => {
    await launchLogger('Squat', createSquatDiary());
    await pressButton('Warm-up, RPE');
    await toggleSwitch(switchName);
    await logSet('120', '5');

    expect(getLogRows()).toHaveLength(1);
    expect(countRecordBadges()).toBe(0);
  });

  test.each([
    ['100', ['6 reps for a record']],
    ['95', ['7 reps for a record']],
    ['60', []],
  ])('after 100 kg × 5, the hint at %s kg is %j', async (weightText, expectedHints) => {
    await launchLogger('Squat', createSquatDiary());
    fillField('Weight', weightText);

    expect(listTexts(/for a record/)).toEqual(expectedHints);
  });
});

test('Today marks the entry and counts the record', async () => {
  await launchApp(createRecordDiary());

  expect(describeButton('Squat')).toBe('Squat | 105 × 5 kg | Record');
  expect(listLabels(/^Record/)).toEqual(['Record, 1']);
});

test.each([
  ['the share card', ['Share']],
  ['Exercise History', ['Squat', 'Exercise History']],
  ['Graphs', ['Squat', 'Exercise History', 'Graphs']],
])('%s shows the record', async (_screenName, buttonNames) => {
  await launchApp(createRecordDiary());
  await pressButton(...buttonNames);

  expect(countRecordBadges()).toBe(1);
});

test('editing the past corrects a record', async () => {
  await launchDrawerItem('History', createRecordDiary());
  await pressButton('Wednesday 6 January, training day', 'Squat');
  await pressLogRow(0);
  await saveField('Weight', '110');
  await pressButton('Back');
  await openDrawerItem('Today');

  expect(describeButton('Squat')).toBe('Squat | 105 × 5 kg');
});
