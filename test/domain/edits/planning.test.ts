import { listDateSessions } from '@/domain/diary/queries';
import { reorderEntries } from '@/domain/edits/entries';
import { logAllPlanned } from '@/domain/edits/logging';
import { copyWorkout, pickExercise } from '@/domain/edits/planning';

import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../../support/diaries';
import { createSet } from '../../support/DiaryBuilder';
import { deleteExerciseByName, getEntryKey, listNames, summarizeDay } from '../domainHelpers';

const copyYesterday = context => copyWorkout(context, YESTERDAY, TODAY);
const logAll = context => logAllPlanned(context, TODAY);

function pickByName(builder, name) {
  return builder.applyEdit(context => pickExercise(context, getEntryKey(builder, TODAY, name)));
}

test('a copy plans the sets and makes no workout', () => {
  const builder = createSquatDiary().applyEdit(copyYesterday);
  expect(summarizeDay(builder, TODAY)).toEqual([
    { name: 'Squat', logged: [], planned: [100, 100, 100] },
  ]);
  expect(builder.diary.workoutDates).toEqual([YESTERDAY]);
});

test('a copied set keeps everything but its RPE', () => {
  const set = createSet(135, 5, { unit: 'lb', assisted: true, warmUp: true });
  const { drafts } = createGymDiary()
    .logSets(YESTERDAY, 'Dip', [{ ...set, rpe: 9 }])
    .applyEdit(copyYesterday);
  expect(drafts[0].sets).toEqual([{ ...set, id: expect.any(String) }]);
});

test('a second copy adds nothing and overwrites nothing logged', () => {
  const builder = createSquatDiary()
    .applyEdit(copyYesterday)
    .logSets(TODAY, 'Squat', [createSet(105, 5)])
    .applyEdit(copyYesterday);
  expect(summarizeDay(builder, TODAY)).toMatchObject([{ logged: [105], planned: [100, 100] }]);
});

test('a copy after "Log all" plans nothing', () => {
  const builder = createSquatDiary().applyEdit(copyYesterday).applyEdit(logAll);
  expect(builder.applyEdit(copyYesterday).drafts).toEqual([]);
});

test('a copy skips and reports deleted exercises', () => {
  const builder = deleteExerciseByName(createSquatDiary().logCardio(YESTERDAY, 'Running'), 'Squat');
  expect(copyYesterday(builder.createContext())).toMatchObject({
    plannedExerciseCount: 1,
    skippedExercises: [{ name: 'Squat' }],
  });
});

test('planned sets keep their ids when they are logged', () => {
  const builder = createSquatDiary().applyEdit(copyYesterday);
  const plannedSets = builder.drafts[0].sets;
  const { diary } = builder.logSets(TODAY, 'Squat', [createSet(100, 5)]).applyEdit(logAll);
  expect(listDateSessions(diary, TODAY)[0].sets).toMatchObject(
    plannedSets.map(({ id }) => ({ id })),
  );
});

test('a picked exercise is a draft and makes no workout', () => {
  const builder = pickByName(createGymDiary(), 'Dip');
  expect(summarizeDay(builder, TODAY)).toEqual([{ name: 'Dip', logged: [], planned: [] }]);
  expect(builder.diary.rows.workouts.size).toBe(0);
});

test('picking an exercise that is already planned changes nothing', () => {
  const builder = createSquatDiary().applyEdit(copyYesterday);
  const { drafts } = builder;
  expect(pickByName(builder, 'Squat').drafts).toBe(drafts);
});

test('entries keep their order when a later one is logged first', () => {
  const builder = createSquatDiary()
    .applyEdit(copyYesterday)
    .logCardio(TODAY, 'Running')
    .applyEdit(logAll);
  expect(listNames(summarizeDay(builder, TODAY))).toEqual(['Squat', 'Running']);
});

test('logged, planned and picked entries are reordered together', () => {
  const builder = createSquatDiary().logCardio(TODAY, 'Running').applyEdit(copyYesterday);
  const names = ['Dip', 'Running', 'Squat'];
  const exerciseIds = names.map(name => builder.getExercise(name).id);
  pickByName(builder, 'Dip').applyEdit(context => reorderEntries(context, TODAY, exerciseIds));
  expect(listNames(summarizeDay(builder, TODAY))).toEqual(names);
});
