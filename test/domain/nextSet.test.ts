import { suggestNextSet } from '@/domain/nextSet';

import { createSet } from '../support/DiaryBuilder';

const draft = { sets: [createSet(135, 3, { unit: 'lb', warmUp: true }), createSet(70, 3)] };
const session = { sets: [createSet(80, 5), createSet(185, 4, { unit: 'lb', assisted: true })] };
const lastSession = { sets: [createSet(100, 8), createSet(90, 6)] };

test('the next planned set comes first, with its unit and warm-up tag', () => {
  expect(suggestNextSet({ draft, session, lastSession }, 'kg')).toEqual(draft.sets[0]);
});

test('without a planned set, the previous set is repeated in its own unit', () => {
  const sources = { draft: { sets: [] }, session, lastSession };
  expect(suggestNextSet(sources, 'kg')).toEqual(session.sets[1]);
});

test("an entry starts with the last session's first set, in the default unit", () => {
  expect(suggestNextSet({ lastSession }, 'kg')).toEqual(createSet(100, 8));
  expect(suggestNextSet({ lastSession }, 'lb')).toEqual(createSet(220.5, 8, { unit: 'lb' }));
});

test('a weight that would exceed 1000 lb stays in kg', () => {
  const set = createSet(500, 8);
  expect(suggestNextSet({ lastSession: { sets: [set] } }, 'lb')).toEqual(set);
});

test('a new exercise starts with no weight and 8 reps', () => {
  expect(suggestNextSet({}, 'lb')).toEqual(createSet(0, 8, { unit: 'lb' }));
});

test.each(['session', 'lastSession'])('the warm-up tag and RPE of %s are not repeated', source => {
  const sets = [createSet(60, 5, { warmUp: true, rpe: 6 })];
  expect(suggestNextSet({ [source]: { sets } }, 'kg')).toEqual(createSet(60, 5));
});
