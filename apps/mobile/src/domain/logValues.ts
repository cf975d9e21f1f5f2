import type { CardioValues, SetValues } from './model';

/** Copies the values of a set without its id, entry and order. */
export function getSetValues({ weight, unit, reps, assisted, warmUp, rpe }: SetValues): SetValues {
  return { weight, unit, reps, assisted, warmUp, rpe };
}

/** Copies the values of a cardio log without its id, entry and order. */
export function getCardioValues(log: CardioValues): CardioValues {
  const { durationSec, distance, distanceUnit, calories } = log;
  return { durationSec, distance, distanceUnit, calories };
}
