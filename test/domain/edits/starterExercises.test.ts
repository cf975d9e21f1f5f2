import { listActiveBodyParts, listActiveExercises, listRows } from '@/domain/diary/queries';
import { validateExerciseName } from '@/domain/edits/exercises';
import { addStarterExercises } from '@/domain/edits/starterExercises';

import { createSquatDiary, TODAY } from '../../support/diaries';
import { createSet, DiaryBuilder } from '../../support/DiaryBuilder';
import { deleteBodyPartByName, listNames } from '../domainHelpers';

function addStarters(builder, language = 'en') {
  return builder.applyEdit(context => addStarterExercises(context, language));
}

function listExercises({ diary }) {
  return listActiveBodyParts(diary).flatMap(({ id }) => listActiveExercises(diary, id));
}

function listInvalidNames(builder) {
  return listNames(listExercises(builder).filter(row => validateExerciseName(builder.diary, row)));
}

test.each(['en', 'de'])('an empty diary gets 62 validly named exercises in %s', language => {
  const builder = addStarters(new DiaryBuilder(), language);
  expect(listExercises(builder)).toHaveLength(62);
  expect(listInvalidNames(builder)).toEqual([]);
});

test('exercises get their type and barbell flag', () => {
  const builder = addStarters(new DiaryBuilder(), 'de');
  expect(builder.getExercise('Laufen').type).toBe('cardio');
  expect(builder.getExercise('Kniebeugen')).toMatchObject({ type: 'strength', barbell: true });
});

test.each(['en', 'de'])('adding them again in %s adds nothing', language => {
  const context = addStarters(new DiaryBuilder()).createContext();
  expect(addStarterExercises(context, language)).toEqual({ change: [], addedExerciseCount: 0 });
});

test("new body parts follow the user's own, which are reused", () => {
  const { diary } = addStarters(new DiaryBuilder().addBodyPart('legs'));
  expect(listNames(listActiveBodyParts(diary)).join()).toBe(
    'legs,Chest,Back,Shoulders,Arms,Core,Cardio',
  );
});

test('an exercise that the user keeps under another body part is not added', () => {
  const context = new DiaryBuilder().addExercise('Legs', 'deadlift').createContext();
  expect(addStarterExercises(context, 'en').addedExerciseCount).toBe(61);
});

describe('a soft-deleted body part', () => {
  test('returns with its history', () => {
    const builder = deleteBodyPartByName(createSquatDiary(), 'Legs');
    const [{ exerciseId }] = listRows(builder.diary, 'entries');
    const squats = listExercises(addStarters(builder)).filter(({ name }) => name === 'Squat');
    expect(squats).toMatchObject([{ id: exerciseId }]);
  });

  test.each([
    ['of another type', 'Cardio', 'Rowing Machine'],
    ['in the other language', 'Legs', 'Kniebeugen'],
    ['that the catalog has under another body part', 'Legs', 'Deadlift'],
  ])('gets no duplicate of an exercise %s', (_, bodyPartName, name) => {
    const builder = new DiaryBuilder()
      .addExercise(bodyPartName, name)
      .logSets(TODAY, name, [createSet(50, 10)]);
    deleteBodyPartByName(builder, bodyPartName);
    expect(addStarterExercises(builder.createContext(), 'en').addedExerciseCount).toBe(62);
    expect(listExercises(addStarters(builder))).toHaveLength(62);
  });
});
