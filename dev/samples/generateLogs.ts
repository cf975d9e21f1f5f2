import type { CardioValues, SetValues } from '@/domain/model';
import { roundToTenth } from '@/domain/rounding';

import type { RandomSource } from './random';
import type { PlannedLift } from './trainingPlan';

/** Strength relative to the first workout: quick early gains, then slow ones with plateaus. */
export function getStrengthFactor(workoutIndex: number): number {
  return 1 + 0.2 * Math.log(1 + workoutIndex / 50) + 0.02 * Math.sin(workoutIndex / 11);
}

export function generateSets(
  lift: PlannedLift,
  strengthFactor: number,
  getRandom: RandomSource,
): SetValues[] {
  const { startWeight, increment, unit = 'kg', setCount, hasWarmUp } = lift;
  const roundWeight = (weight: number): number => Math.floor(weight / increment) * increment;
  const weight = roundWeight(startWeight * strengthFactor);
  const topReps = (weight === 0 ? lift.reps * strengthFactor : lift.reps) + getRandom();

  return Array.from({ length: setCount }, (_, index) => {
    if (hasWarmUp && index === 0) {
      return { weight: roundWeight(weight * 0.6), unit, reps: 8, assisted: false, warmUp: true };
    }
    const isLastSet = index === setCount - 1;
    return {
      weight,
      unit,
      reps: Math.round(topReps - index * getRandom() * 0.6),
      assisted: weight === 0 && isLastSet,
      rpe: hasWarmUp && isLastSet ? 8 + Math.floor(getRandom() * 4) / 2 : undefined,
    };
  });
}

export function generateCardioLog(getRandom: RandomSource): CardioValues {
  const distance = roundToTenth(3 + getRandom() * 3);
  const paceSec = 320 + getRandom() * 50;
  const calories = getRandom() < 0.5 ? Math.round(distance * 70) : null;
  return { durationSec: Math.round(distance * paceSec), distance, distanceUnit: 'km', calories };
}
