import { NUMBER_RULES } from './limits';
import type { CardioValues, SetValues, WeightUnit } from './model';
import { roundToStep } from './rounding';
import { convertMass } from './units';

/** Copies the values of a set without its id, entry and order. */
export function getSetValues({ weight, unit, reps, assisted, warmUp, rpe }: SetValues): SetValues {
  return { weight, unit, reps, assisted, warmUp, rpe };
}

/** The weight is rounded to its step, and may be out of range. */
export function convertSet(set: SetValues, unit: WeightUnit): SetValues {
  const weight = roundToStep(convertMass(set.weight, set.unit, unit), NUMBER_RULES.weight.step);
  return { ...set, weight, unit };
}

/** Copies the values of a cardio log without its id, entry and order. */
export function getCardioValues(log: CardioValues): CardioValues {
  const { durationSec, distance, distanceUnit, calories } = log;
  return { durationSec, distance, distanceUnit, calories };
}
