import { applyChange, invertChange } from '@/domain/diary/diary';
import { listDateSessions, listExerciseSessions, listRows } from '@/domain/diary/queries';
import { listVisibleRows } from '@/domain/diary/visibleRows';
import { deleteEntry } from '@/domain/edits/entries';
import { deleteLog } from '@/domain/edits/logs';
import { deleteWorkout, moveWorkout, setWorkoutNote } from '@/domain/edits/workouts';

import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';

test('sessions are indexed by date, whatever the order of entry', () => {
  const builder = createGymDiary();
  for (const date of ['2026-08-05', '2026-07-01', '2026-09-09']) builder.logCardio(date, 'Running');
  const sessions = listExerciseSessions(builder.diary, builder.getExercise('Running').id);
  expect(sessions.map(({ date }) => date)).toEqual(['2026-07-01', '2026-08-05', '2026-09-09']);
});

test('logging a set neither copies the rows nor rebuilds the indexes of other days', () => {
  const builder = createSquatDiary().logSets(TODAY, 'Dip', [createSet(0, 10)]);
  const { rows, workoutDates } = builder.diary;
  const sessions = listDateSessions(builder.diary, YESTERDAY);
  const { diary } = builder.logSets(TODAY, 'Squat', [createSet(100, 5)]);
  expect(diary.rows.sets).toBe(rows.sets);
  expect(diary.workoutDates).toBe(workoutDates);
  expect(listDateSessions(diary, YESTERDAY)).toBe(sessions);
});

test.each([
  ['deleting a set', context => deleteLog(context, listRows(context.diary, 'sets')[1].id)],
  [
    'deleting an entry',
    context => deleteEntry(context, listDateSessions(context.diary, YESTERDAY)[0]),
  ],
  ['deleting a workout', context => deleteWorkout(context, YESTERDAY)],
  ['merging workouts', context => moveWorkout(context, YESTERDAY, TODAY)],
])('the inverse of %s restores every row in its position', (_, createEdit) => {
  const builder = createSquatDiary()
    .logCardio(YESTERDAY, 'Running')
    .logCardio(TODAY, 'Running')
    .applyEdit(context => setWorkoutNote(context, YESTERDAY, 'New belt'));
  const expectedRows = listVisibleRows(builder.diary);
  builder.now += 1000;
  const { change } = createEdit(builder.createContext());
  const inverseChange = invertChange(builder.diary, change);

  const changedDiary = applyChange(builder.diary, change);
  expect(listVisibleRows(changedDiary)).not.toEqual(expectedRows);
  expect(listVisibleRows(applyChange(changedDiary, inverseChange))).toEqual(expectedRows);
});
