import { findWorkout } from '@/domain/diary/queries';
import { deleteBodyPart } from '@/domain/edits/bodyParts';
import { deleteExercises, editExercise } from '@/domain/edits/exercises';
import { setWorkoutNote } from '@/domain/edits/workouts';

import {
  createBuilder,
  createSheet,
  getLinesByReason,
  importText,
  listLogs,
  SHEET_HEADER,
} from './importHelpers';
import { createSet } from '../../support/DiaryBuilder';

const TWO_DAYS = createSheet('2024-03-14,Squat,100,5', '2024-03-16,Squat,105,5');

let builder;

beforeEach(() => {
  builder = createBuilder()
    .addExercise('Legs', 'Squat')
    .logSets('2024-03-14', 'Squat', [createSet(90, 3)]);
});

test('skips an exercise that is logged on that day, whatever its values', async () => {
  const { diary, plan } = await importText(TWO_DAYS, { builder });
  expect(listLogs(diary)).toEqual(['Squat: 90 kg x 3', 'Squat: 105 kg x 5']);
  expect(getLinesByReason(plan.skipped)).toEqual({ alreadyLogged: [2] });
});

test('the preview counts only what is new', async () => {
  expect((await importText(TWO_DAYS, { builder })).plan).toMatchObject({
    dateSpan: { firstDate: '2024-03-16', lastDate: '2024-03-16' },
    workoutCount: 1,
    setCount: 1,
    cardioLogCount: 0,
    newExercises: [],
  });
});

test('a newer export continues a renamed exercise', async () => {
  await importText(TWO_DAYS, { builder });
  builder.applyEdit(context =>
    editExercise(context, builder.getExercise('Squat').id, { name: 'Low Bar' }),
  );
  const { diary } = await importText(`${TWO_DAYS}2024-03-18,Squat,110,5`, { builder });
  expect(listLogs(diary)).toEqual([
    'Low Bar: 90 kg x 3',
    'Low Bar: 105 kg x 5',
    'Low Bar: 110 kg x 5',
  ]);
});

test('a new exercise joins the existing workout of its day', async () => {
  const { diary } = await importText(createSheet('2024-03-14,Lunge,20,10'), { builder });
  expect(diary.rows.workouts.size).toBe(1);
  expect(listLogs(diary)).toEqual(['Squat: 90 kg x 3', 'Lunge: 20 kg x 10']);
});

test('appends only the notes that the workout lacks', async () => {
  builder.applyEdit(context => setWorkoutNote(context, '2024-03-14', 'Mine\nRainy'));
  const text = `${SHEET_HEADER},Notes,Workout Notes\n2024-03-14,Lunge,20,10,Wobbly,Rainy`;
  const { diary } = await importText(text, { builder });
  expect(findWorkout(diary, '2024-03-14').note).toBe('Mine\nRainy\nLunge: Wobbly');
});

test('reports rows that go to a deleted exercise, which stays deleted', async () => {
  builder.applyEdit(context => deleteExercises(context, [builder.getExercise('Squat')]));
  const { plan } = await importText(TWO_DAYS, { builder });
  expect(getLinesByReason(plan.adjusted)).toEqual({ exerciseDeleted: [3] });
  expect(builder.getExercise('Squat').deletedAt).not.toBeNull();
});

test('a new exercise restores its deleted body part, with the exercises deleted with it', async () => {
  builder.applyEdit(context => deleteBodyPart(context, builder.getBodyPart('Legs').id));
  await importText(`${TWO_DAYS}2024-03-18,Lunge,20,10`, { builder });
  expect(builder.getBodyPart('Legs').deletedAt).toBeNull();
  expect(builder.getExercise('Squat').deletedAt).toBeNull();
});

test('skips a row whose exercise name is invisible', async () => {
  const { plan } = await importText(`${TWO_DAYS}2024-03-18,\u200b,20,10`);
  expect(plan.skipped.map(group => group.reason)).toEqual(['missingExercise']);
});
