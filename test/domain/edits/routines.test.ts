import { listRows } from '@/domain/diary/queries';
import {
  addRoutineExercise,
  listRoutineExercises,
  planRoutine,
  saveWorkoutAsRoutine,
  validateRoutineName,
} from '@/domain/edits/routines';

import { createSquatDiary, TODAY } from '../../support/diaries';
import { createSet } from '../../support/DiaryBuilder';
import { deleteExerciseByName, listNames, summarizeDay } from '../domainHelpers';

let builder;

beforeEach(() => {
  builder = createSquatDiary()
    .logSets('2027-01-01', 'Bench Press', [createSet(80, 5)])
    .logSets('2027-01-01', 'Squat', [createSet(90, 5)])
    .applyEdit(context => saveWorkoutAsRoutine(context, '2027-01-01', ' Full body '));
});

function getRoutine() {
  return listRows(builder.diary, 'routines')[0];
}

function addToRoutine(name) {
  const exerciseId = builder.getExercise(name).id;
  builder.applyEdit(context => addRoutineExercise(context, getRoutine().id, exerciseId));
}

function planToday() {
  builder.applyEdit(context => planRoutine(context, getRoutine(), TODAY));
  return summarizeDay(builder, TODAY);
}

test('a routine plans each exercise with the sets of its latest session, if any', () => {
  addToRoutine('Dip');
  expect(planToday()).toMatchObject([
    { name: 'Bench Press', planned: [80] },
    { name: 'Squat', planned: [100, 100, 100] },
    { name: 'Dip', planned: [] },
  ]);
});

test('an exercise is in a routine at most once', () => {
  addToRoutine('Squat');
  const exercises = listRoutineExercises(builder.diary, getRoutine());
  expect(listNames(exercises)).toEqual(['Bench Press', 'Squat']);
});

test('a soft-deleted exercise is skipped until it is restored', () => {
  deleteExerciseByName(builder, 'Squat');
  expect(listNames(planToday())).toEqual(['Bench Press']);
  builder.addExercise('Legs', 'Squat');
  expect(listNames(planToday())).toEqual(['Bench Press', 'Squat']);
});

test('deleting an exercise without history removes it from the routine', () => {
  const { exerciseIds } = getRoutine();
  addToRoutine('Dip');
  deleteExerciseByName(builder, 'Dip');
  expect(getRoutine().exerciseIds).toEqual(exerciseIds);
});

test('a name is a duplicate for every routine but its own', () => {
  const name = 'FULL BODY';
  expect(validateRoutineName(builder.diary, { name })).toHaveProperty('existingName', 'Full body');
  expect(validateRoutineName(builder.diary, { id: getRoutine().id, name })).toBeNull();
});
