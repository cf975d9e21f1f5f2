import { findWorkoutDateBefore } from '@/domain/diary/queries';
import { listRepeatableWorkoutDates } from '@/domain/recentWorkouts';

import { createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';

const sets = [createSet(80, 5)];

test('the previous workout is the latest one before the date, if any', () => {
  const { diary } = createSquatDiary()
    .logSets('2027-01-01', 'Dip', sets)
    .logSets(TODAY, 'Dip', sets);
  expect(findWorkoutDateBefore(diary, TODAY)).toBe(YESTERDAY);
  expect(findWorkoutDateBefore(diary, '2027-01-01')).toBeUndefined();
});

test('each combination of body parts is offered once, the most overdue first', () => {
  const { diary } = createSquatDiary()
    .logSets('2027-01-01', 'Squat', sets)
    .logSets('2027-01-02', 'Dip', sets)
    .logCardio('2027-01-03', 'Running')
    .logSets('2027-01-04', 'Bench Press', sets);
  expect(listRepeatableWorkoutDates(diary, TODAY)).toEqual(['2027-01-03', '2027-01-04', YESTERDAY]);
});

test('cardio after lifting does not make a distinct workout', () => {
  const { diary } = createSquatDiary()
    .logSets('2027-01-01', 'Squat', sets)
    .logCardio(YESTERDAY, 'Running');
  expect(listRepeatableWorkoutDates(diary, TODAY)).toEqual([YESTERDAY]);
});
