import { listActiveBodyParts, listActiveExercises } from '@/domain/diary/queries';
import { validateBodyPartName } from '@/domain/edits/bodyParts';
import { addExercise, editExercise, validateExerciseName } from '@/domain/edits/exercises';

import { createGymDiary, createSquatDiary, YESTERDAY } from '../../support/diaries';
import { createSet } from '../../support/DiaryBuilder';
import {
  deleteBodyPartByName,
  deleteExerciseByName,
  listNames,
  summarizeDay,
} from '../domainHelpers';

function listLegExercises(builder) {
  return listNames(listActiveExercises(builder.diary, builder.getBodyPart('Legs').id));
}

test('an exercise name is unique only within its body part', () => {
  const builder = createGymDiary();
  const validateIn = bodyPartName =>
    validateExerciseName(builder.diary, {
      bodyPartId: builder.getBodyPart(bodyPartName).id,
      name: 'squat',
    });
  expect(validateIn('Legs')).toEqual({ type: 'duplicate', existingName: 'Squat' });
  expect(validateIn('Chest')).toBeNull();
});

test('a rename may change only the letter case', () => {
  const builder = createGymDiary();
  const { diary } = builder;
  expect(validateBodyPartName(diary, { ...builder.getBodyPart('Legs'), name: 'LEGS' })).toBeNull();
  expect(validateExerciseName(diary, { ...builder.getExercise('Dip'), name: 'DIP' })).toBeNull();
});

test('a renamed and deleted exercise stays in history under its new name', () => {
  const builder = createSquatDiary();
  const { id } = builder.getExercise('Squat');
  builder.applyEdit(context => editExercise(context, id, { name: 'Back Squat' }));
  deleteExerciseByName(builder, 'Back Squat');
  expect(listLegExercises(builder)).toEqual([]);
  expect(listNames(summarizeDay(builder, YESTERDAY))).toEqual(['Back Squat']);
});

test('a body part without history is removed with its exercises', () => {
  const builder = deleteBodyPartByName(createGymDiary(), 'Chest');
  expect(builder.getBodyPart('Chest')).toBeUndefined();
  expect(builder.getExercise('Dip')).toBeUndefined();
});

test.each([
  ['strength', true],
  ['cardio', false],
])('adding a deleted strength exercise as %s restores it: %p', (type, isRestored) => {
  const builder = deleteExerciseByName(createSquatDiary(), 'Squat');
  const { id, bodyPartId } = builder.getExercise('Squat');
  const addition = addExercise(builder.createContext(), { bodyPartId, name: ' squat', type });
  expect(addition.isRestored).toBe(isRestored);
  expect(addition.exercise.id === id).toBe(isRestored);
});

test('a restored body part goes last', () => {
  const { diary } = deleteBodyPartByName(createSquatDiary(), 'Legs').addBodyPart('LEGS');
  expect(listNames(listActiveBodyParts(diary))).toEqual(['Chest', 'Cardio', 'LEGS']);
});

test('a restored body part brings back only the exercises that were deleted with it', () => {
  const builder = createSquatDiary()
    .addExercise('Legs', 'Lunge')
    .logSets(YESTERDAY, 'Lunge', [createSet(20, 10)]);
  deleteExerciseByName(builder, 'Lunge');
  builder.now += 1000;
  deleteBodyPartByName(builder, 'Legs').addBodyPart('Legs');
  expect(listLegExercises(builder)).toEqual(['Squat']);
});
