import { NUMBER_RULES } from './limits';
import type { BarbellSetup } from './settings';

type BarbellLoad = {
  /** Heaviest first. */
  platesPerSide: number[];
  /** The bar plus all plates. Differs from the requested weight if that cannot be loaded. */
  totalWeight: number;
};

const PLATE_STEP = NUMBER_RULES.plateWeight.step;

/** The fewest plates that come closest to `weight` without exceeding it. At least the bar. */
export function calculateBarbellLoad(weight: number, setup: BarbellSetup): BarbellLoad {
  const plateWeights = [...setup.plateWeights].sort((first, second) => second - first);
  const targetStepCount = Math.floor((weight - setup.barWeight) / 2 / PLATE_STEP);

  // Taking the heaviest plate first can miss a solution: 25s and 15s make 30 only as 15 + 15.
  // So element n holds the fewest plates that weigh n steps, if any do.
  const solutions: (number[] | undefined)[] = [[]];
  for (let stepCount = 1; stepCount <= targetStepCount; stepCount += 1) {
    let best: number[] | undefined;
    for (const plateWeight of plateWeights) {
      const otherPlates = solutions[stepCount - plateWeight / PLATE_STEP];
      if (otherPlates && (!best || otherPlates.length + 1 < best.length))
        best = [plateWeight, ...otherPlates];
    }
    solutions.push(best);
  }

  const platesPerSide = solutions.findLast(solution => solution !== undefined) ?? [];
  const sideWeight = platesPerSide.reduce((sum, plateWeight) => sum + plateWeight, 0);
  return { platesPerSide, totalWeight: setup.barWeight + 2 * sideWeight };
}
