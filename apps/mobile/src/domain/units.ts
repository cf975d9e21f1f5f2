import type { DistanceUnit, WeightUnit } from './model';

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const KILOMETRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** What one press of a weight stepper adds. */
export const WEIGHT_INCREMENTS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

export function convertMass(value: number, fromUnit: WeightUnit, toUnit: WeightUnit): number {
  return value * (KILOGRAMS_PER_UNIT[fromUnit] / KILOGRAMS_PER_UNIT[toUnit]);
}

export function convertDistance(
  value: number,
  fromUnit: DistanceUnit,
  toUnit: DistanceUnit,
): number {
  return value * (KILOMETRES_PER_UNIT[fromUnit] / KILOMETRES_PER_UNIT[toUnit]);
}

export function getOtherWeightUnit(unit: WeightUnit): WeightUnit {
  return unit === 'kg' ? 'lb' : 'kg';
}

export function getDefaultDistanceUnit(defaultUnit: WeightUnit): DistanceUnit {
  return defaultUnit === 'kg' ? 'km' : 'mi';
}
