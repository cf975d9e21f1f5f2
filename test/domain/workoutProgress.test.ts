import { listRows } from '@/domain/diary/queries';
import { editSet } from '@/domain/edits/logs';
import { isWorkoutInProgress } from '@/domain/workoutProgress';

import { createGymDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';

function logIntoYesterday(...localTimes) {
  const builder = createGymDiary();
  for (const localTime of localTimes) {
    builder.now = Date.parse(localTime);
    builder.logSets(YESTERDAY, 'Squat', [createSet(100, 5)]);
  }
  return builder;
}

function isInProgressAt({ diary }, time, date = YESTERDAY) {
  return isWorkoutInProgress(diary, date, Date.parse(`${TODAY}T${time}`));
}

test('a workout continues past midnight until three hours after its last set', () => {
  const builder = logIntoYesterday(`${YESTERDAY}T23:55`, `${TODAY}T00:05`);
  expect(isInProgressAt(builder, '03:04')).toBe(true);
  expect(isInProgressAt(builder, '03:05')).toBe(false);
});

test('adding a forgotten set does not resume a finished workout', () => {
  const builder = logIntoYesterday(`${YESTERDAY}T20:00`, `${TODAY}T18:00`);
  expect(isInProgressAt(builder, '18:01')).toBe(false);
});

test('editing a set does not extend a workout', () => {
  const builder = logIntoYesterday(`${YESTERDAY}T23:00`);
  builder.now = Date.parse(`${TODAY}T01:59`);
  builder.applyEdit(context =>
    editSet(context, { ...listRows(context.diary, 'sets')[0], reps: 6 }),
  );
  expect(isInProgressAt(builder, '02:00')).toBe(false);
});

test.each([TODAY, '2027-01-08'])('%s is in progress without any set', date => {
  expect(isInProgressAt(createGymDiary(), '18:00', date)).toBe(true);
});
