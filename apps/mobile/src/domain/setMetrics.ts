import { calculateOneRepMax } from './maxima';
import type { SetValues, WeightUnit } from './model';
import { convertMass } from './units';

export type SetMetric = 'oneRepMax' | 'weight' | 'reps';
export type BestSet = { set: SetValues; value: number };

/** Unrounded, in `unit`. Null if the set has no such figure; an assisted set has none. */
export function measureSet(set: SetValues, metric: SetMetric, unit: WeightUnit): number | null {
  if (set.assisted) return null;
  if (metric === 'reps') return set.reps;
  const weight = convertMass(set.weight, set.unit, unit);
  return metric === 'weight' ? weight : calculateOneRepMax(weight, set.reps);
}

/** The set with the highest `metric`, and then the most reps. Null if none has that figure. */
export function findBestSet(
  sets: readonly SetValues[],
  metric: SetMetric,
  unit: WeightUnit,
): BestSet | null {
  let best: BestSet | null = null;
  for (const set of sets) {
    const value = measureSet(set, metric, unit);
    if (value === null) continue;
    if (best === null || (value - best.value || set.reps - best.set.reps) > 0)
      best = { set, value };
  }
  return best;
}
