import { countWeeklySets } from '@/domain/weeklySets';

import { deleteBodyPartByName } from './domainHelpers';
import { createGymDiary, createSquatDiary, TODAY } from '../support/diaries';
import { createSet } from '../support/DiaryBuilder';

function countByName({ diary }) {
  const rows = countWeeklySets(diary, ['2026-12-28', '2027-01-04']);
  return Object.fromEntries(rows.map(row => [row.bodyPart.name, row.setCounts]));
}

test('a week counts the sets from its first day to its seventh', () => {
  const builder = createGymDiary();
  for (const date of ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04', '2027-01-11']) {
    builder
      .logSets(date, 'Dip', [createSet(0, 10)])
      .logSets(date, 'Bench Press', [createSet(80, 5)]);
  }
  expect(countByName(builder)).toEqual({ Chest: [4, 2], Legs: [0, 0] });
});

test('assisted sets count and warm-ups do not', () => {
  const builder = createGymDiary()
    .logSets(TODAY, 'Dip', [createSet(0, 10, { assisted: true })])
    .logSets(TODAY, 'Squat', [createSet(60, 5, { warmUp: true })]);
  expect(countByName(builder)).toEqual({ Chest: [0, 1], Legs: [0, 0] });
});

test('a body part with only cardio is not listed', () => {
  expect(countByName(createGymDiary().logCardio(TODAY, 'Running'))).not.toHaveProperty('Cardio');
});

test('a deleted body part is listed while it has sets in the weeks', () => {
  expect(countByName(deleteBodyPartByName(createSquatDiary(), 'Legs')).Legs).toEqual([0, 3]);
});
