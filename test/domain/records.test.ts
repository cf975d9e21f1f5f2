import { listExerciseSessions, listRows } from '@/domain/diary/queries';
import { editSet } from '@/domain/edits/logs';
import {
  findAllTimeBest,
  findOneRepMaxToBeat,
  findRepsForRecord,
  listDateRecords,
} from '@/domain/records';

import { getEntryKey } from './domainHelpers';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';

function listRecords(earlierSets, todaySets) {
  const builder = createGymDiary().logSets(YESTERDAY, 'Dip', earlierSets);
  return listDateRecords(builder.logSets(TODAY, 'Dip', todaySets).diary, TODAY);
}

describe('after 100 kg × 5', () => {
  test.each([
    ['a higher 1RM', createSet(95, 8)],
    ['a higher weight', createSet(102.5, 1)],
  ])('%s is a record', (_, set) => {
    expect(listRecords([createSet(100, 5)], [set])).toMatchObject([set]);
  });

  test.each([
    ['an equal set', createSet(100, 5)],
    ['a set in lb with the same figures in kg', createSet(220.5, 5, { unit: 'lb' })],
    ['an assisted set', createSet(120, 5, { assisted: true })],
    ['a warm-up', createSet(120, 5, { warmUp: true })],
    ['a lighter set of over 30 reps', createSet(90, 31)],
    ['a first bodyweight set', createSet(0, 20)],
  ])('%s is no record', (_, set) => {
    expect(listRecords([createSet(100, 5)], [set])).toEqual([]);
  });
});

test('a first session sets no record', () => {
  expect(listRecords([], [createSet(60, 5), createSet(100, 5)])).toEqual([]);
});

test('the same load, rounded into the other unit, is no record', () => {
  expect(listRecords([createSet(110, 12, { unit: 'lb' })], [createSet(50, 12)])).toEqual([]);
});

test('repeating a record is no second record', () => {
  const records = listRecords([createSet(100, 5)], [createSet(105, 5), createSet(105, 5)]);
  expect(records).toMatchObject([{ order: 0 }]);
});

test('more reps at bodyweight are a record', () => {
  const records = listRecords([createSet(0, 12)], [createSet(0, 12), createSet(0, 13)]);
  expect(records).toMatchObject([{ reps: 13 }]);
});

test.each(['assisted', 'warmUp'])('a set tagged %s does not raise the figure to beat', tag => {
  const earlierSets = [createSet(140, 5, { [tag]: true }), createSet(100, 5)];
  expect(listRecords(earlierSets, [createSet(105, 5)])).toHaveLength(1);
});

test('editing the past corrects the records', () => {
  const builder = createSquatDiary().logSets(TODAY, 'Squat', [createSet(105, 5)]);
  expect(listDateRecords(builder.diary, TODAY)).toHaveLength(1);
  const [earlierSet] = listRows(builder.diary, 'sets');
  builder.applyEdit(context => editSet(context, { ...earlierSet, weight: 110 }));
  expect(listDateRecords(builder.diary, TODAY)).toEqual([]);
});

test('all-time bests leave out warm-ups, except from volume', () => {
  const builder = createSquatDiary().logSets(YESTERDAY, 'Squat', [
    createSet(120, 1, { warmUp: true }),
  ]);
  const sessions = listExerciseSessions(builder.diary, builder.getExercise('Squat').id);
  expect(findAllTimeBest(sessions, 'weight', 'kg')).toBe(100);
  expect(findAllTimeBest(sessions, 'volume', 'kg')).toBe(1620);
});

describe('the hint after 100 kg × 5', () => {
  const builder = createSquatDiary();
  const findTarget = date =>
    findOneRepMaxToBeat(builder.diary, getEntryKey(builder, date, 'Squat'), 'kg');

  test.each([
    [100, 6],
    [95, 7],
    [120, 1],
    [60, null],
  ])('at %d kg is %p reps', (weight, expectedReps) => {
    expect(findRepsForRecord(createSet(weight, 5), findTarget(TODAY))).toBe(expectedReps);
  });

  test('is absent in the first session itself', () => {
    expect(findTarget(YESTERDAY)).toBeNull();
  });
});
