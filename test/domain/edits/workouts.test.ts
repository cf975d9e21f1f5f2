import { listRows } from '@/domain/diary/queries';
import { deleteLog } from '@/domain/edits/logs';
import { moveWorkout, setWorkoutNote } from '@/domain/edits/workouts';

import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../../support/diaries';
import { createSet } from '../../support/DiaryBuilder';
import { summarizeDay } from '../domainHelpers';

const moveYesterdayToToday = context => moveWorkout(context, YESTERDAY, TODAY);

test('deleting the only set removes its entry and workout', () => {
  const { diary } = createGymDiary()
    .logSets(TODAY, 'Squat', [createSet(100, 5)])
    .applyEdit(context => deleteLog(context, listRows(context.diary, 'sets')[0].id));
  expect(diary.rows).toEqual(createGymDiary().diary.rows);
});

test('a note alone makes no workout', () => {
  const { diary } = createGymDiary().applyEdit(context => setWorkoutNote(context, TODAY, 'Tired'));
  expect(listRows(diary, 'workouts')).toEqual([]);
});

test('a merge appends the moved sets and entries to those of the target day', () => {
  const builder = createSquatDiary()
    .logSets(YESTERDAY, 'Dip', [createSet(10, 8)])
    .logSets(TODAY, 'Bench Press', [createSet(80, 5)])
    .logSets(TODAY, 'Squat', [createSet(60, 5)])
    .applyEdit(moveYesterdayToToday);
  expect(summarizeDay(builder, TODAY)).toMatchObject([
    { name: 'Bench Press', logged: [80] },
    { name: 'Squat', logged: [60, 100, 100, 100] },
    { name: 'Dip', logged: [10] },
  ]);
});

test('a merge leaves one workout with both notes', () => {
  const { diary } = createSquatDiary()
    .logCardio(TODAY, 'Running')
    .applyEdit(context => setWorkoutNote(context, TODAY, 'Windy'))
    .applyEdit(context => setWorkoutNote(context, YESTERDAY, ' New belt '))
    .applyEdit(moveYesterdayToToday);
  expect(listRows(diary, 'workouts')).toMatchObject([{ date: TODAY, note: 'Windy\nNew belt' }]);
});
