import fc from 'fast-check';

import { calculateBodyWeightTrend } from '@/domain/bodyWeightTrend';
import { shiftDate } from '@/domain/dates';
import { listRows } from '@/domain/diary/queries';
import { setBodyWeight } from '@/domain/edits/bodyWeights';
import { NUMBER_RULES } from '@/domain/limits';

import { createNumberArbitrary } from './arbitraries';
import { TODAY, YESTERDAY } from '../support/diaries';
import { DiaryBuilder } from '../support/DiaryBuilder';

test("a second figure replaces the day's first", () => {
  const { diary } = new DiaryBuilder()
    .applyEdit(context => setBodyWeight(context, { date: TODAY, weight: 80, unit: 'kg' }))
    .applyEdit(context => setBodyWeight(context, { date: TODAY, weight: 175, unit: 'lb' }));
  expect(listRows(diary, 'bodyWeights')).toMatchObject([{ date: TODAY, weight: 175, unit: 'lb' }]);
});

test('the average converts units first', () => {
  const bodyWeights = [
    { date: TODAY, weight: 200, unit: 'lb' },
    { date: YESTERDAY, weight: 90, unit: 'kg' },
  ];
  expect(calculateBodyWeightTrend(bodyWeights, 'kg')[1].average).toBeCloseTo(90.359237, 6);
});

test('the average covers seven calendar days, whatever the gaps and the order of entry', () => {
  const figuresArbitrary = fc.uniqueArray(
    fc.record({ day: fc.nat(20), weight: createNumberArbitrary(NUMBER_RULES.bodyWeight) }),
    { selector: figure => figure.day, maxLength: 20, size: 'max' },
  );
  const getDate = day => shiftDate(TODAY, day, 'day');
  fc.assert(
    fc.property(figuresArbitrary, figures => {
      const rows = figures.map(({ day, weight }) => ({ date: getDate(day), weight, unit: 'kg' }));
      const expected = figures
        .toSorted((first, second) => first.day - second.day)
        .map(({ day, weight }) => {
          const week = figures.filter(figure => figure.day > day - 7 && figure.day <= day);
          const average = week.reduce((sum, figure) => sum + figure.weight, 0) / week.length;
          return { date: getDate(day), value: weight, average: expect.closeTo(average, 9) };
        });
      expect(calculateBodyWeightTrend(rows, 'kg')).toEqual(expected);
    }),
  );
});
