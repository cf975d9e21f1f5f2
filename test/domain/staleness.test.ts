import { reorderBodyParts } from '@/domain/edits/bodyParts';
import { copyWorkout } from '@/domain/edits/planning';
import { listBodyPartStaleness } from '@/domain/staleness';

import { deleteExerciseByName } from './domainHelpers';
import { createGymDiary, createSquatDiary, TODAY, YESTERDAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';

function listCards({ diary }, today = TODAY) {
  return listBodyPartStaleness(diary, today).map(card => `${card.bodyPart.name} ${card.dayCount}`);
}

test('never trained sorts first, then the most stale', () => {
  const builder = createGymDiary()
    .logSets('2026-12-01', 'Dip', [createSet(0, 10)])
    .logSets(TODAY, 'Bench Press', [createSet(80, 5)])
    .logSets('2027-01-03', 'Squat', [createSet(100, 5)]);
  expect(listCards(builder)).toEqual(['Cardio null', 'Legs 4', 'Chest 0']);
});

test("ties follow the user's order", () => {
  const builder = createGymDiary();
  const bodyParts = ['Legs', 'Cardio', 'Chest'].map(name => builder.getBodyPart(name));
  builder.applyEdit(() => reorderBodyParts(bodyParts));
  expect(listCards(builder)).toEqual(['Legs null', 'Cardio null', 'Chest null']);
});

test('a workout dated tomorrow counts as today', () => {
  expect(listCards(createSquatDiary(), '2027-01-05')).toContain('Legs 0');
});

test('a session of a deleted exercise counts', () => {
  expect(listCards(deleteExerciseByName(createSquatDiary(), 'Squat'))).toContain('Legs 1');
});

test('planned sets do not count', () => {
  const builder = createSquatDiary().applyEdit(context => copyWorkout(context, YESTERDAY, TODAY));
  expect(listCards(builder)).toContain('Legs 1');
});
