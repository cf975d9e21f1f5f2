import fc from 'fast-check';

import { NUMBER_RULES, type NumberRule } from '@/domain/limits';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/model';

/** Any valid value of the rule. It does not use the rounding code that it helps to test. */
export function createNumberArbitrary({ min, max, step }: NumberRule) {
  const stepsPerUnit = Math.round(1 / step);
  return fc
    .integer({ min: min * stepsPerUnit, max: max * stepsPerUnit })
    .map(stepCount => stepCount / stepsPerUnit);
}

export const unitArbitrary = fc.constantFrom(...WEIGHT_UNITS);
export const weightArbitrary = createNumberArbitrary(NUMBER_RULES.weight);

export const setArbitrary = fc.record(
  {
    weight: weightArbitrary,
    unit: unitArbitrary,
    reps: createNumberArbitrary(NUMBER_RULES.reps),
    assisted: fc.boolean(),
    warmUp: fc.constant(true),
    rpe: createNumberArbitrary(NUMBER_RULES.rpe),
  },
  { requiredKeys: ['weight', 'unit', 'reps', 'assisted'] },
);

export const cardioArbitrary = fc
  .tuple(
    createNumberArbitrary(NUMBER_RULES.durationSec),
    fc.option(createNumberArbitrary(NUMBER_RULES.calories)),
    fc.option(createNumberArbitrary(NUMBER_RULES.distance)),
    fc.constantFrom(...DISTANCE_UNITS),
  )
  .map(([durationSec, calories, distance, unit]) => ({
    durationSec,
    calories,
    distance,
    distanceUnit: distance === null ? null : unit,
  }));
