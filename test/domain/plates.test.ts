import fc from 'fast-check';

import { NUMBER_RULES } from '@/domain/limits';
import { calculateBarbellLoad } from '@/domain/plates';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createNumberArbitrary } from './arbitraries';

test.each([
  [102.5, 'kg', [25, 15, 1.25], 102.5],
  [225, 'lb', [45, 45], 225],
  [61, 'kg', [20], 60],
  [20, 'kg', [], 20],
  [15, 'kg', [], 20],
])('%d %s takes %j per side and weighs %d', (weight, unit, platesPerSide, totalWeight) => {
  const load = calculateBarbellLoad(weight, DEFAULT_SETTINGS.barbells[unit]);
  expect(load).toEqual({ platesPerSide, totalWeight });
});

test('the heaviest plate is skipped if only lighter ones make the weight', () => {
  const { platesPerSide } = calculateBarbellLoad(80, { barWeight: 20, plateWeights: [25, 15] });
  expect(platesPerSide).toEqual([15, 15]);
});

/** Every combination of `plateWeights` that weighs at most `maxWeight`. */
function listCombinations(plateWeights, maxWeight) {
  if (maxWeight < 0) return [];
  if (plateWeights.length === 0) return [{ weight: 0, plateCount: 0 }];
  const [plateWeight, ...otherWeights] = plateWeights;
  return listCombinations(plateWeights, maxWeight - plateWeight)
    .map(({ weight, plateCount }) => ({ weight: weight + plateWeight, plateCount: plateCount + 1 }))
    .concat(listCombinations(otherWeights, maxWeight));
}

test('an exhaustive search finds no closer load and none with fewer plates', () => {
  const weightArbitrary = createNumberArbitrary({ ...NUMBER_RULES.weight, min: 20, max: 140 });
  const platesArbitrary = fc.shuffledSubarray([25, 20, 15, 10, 2.5, 1.25], {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(weightArbitrary, platesArbitrary, (weight, plateWeights) => {
      const [best] = listCombinations(plateWeights, (weight - 20) / 2).sort(
        (first, second) => second.weight - first.weight || first.plateCount - second.plateCount,
      );
      const load = calculateBarbellLoad(weight, { barWeight: 20, plateWeights });
      expect(load.totalWeight).toBe(20 + 2 * best.weight);
      expect(load.platesPerSide).toHaveLength(best.plateCount);
    }),
  );
});
