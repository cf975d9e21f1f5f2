import { NUMBER_RULES, type NumberRule } from '@/domain/limits';
import type { CardioValues, SetValues, WeightUnit } from '@/domain/model';
import { getNearestValidValue } from '@/domain/numberInput';
import { roundToStep } from '@/domain/rounding';
import { convertMass, getOtherWeightUnit } from '@/domain/units';

import type { AdjustReason, ImportChoices, RawCardioLog, RawSet, SkipReason } from '../types';

type Weight = Pick<SetValues, 'weight' | 'unit'>;

const FLOAT_TOLERANCE = 1e-9;
const OTHER_UNIT_TOLERANCE = 0.005;

function findValidValue(value: number, rule: NumberRule, tolerance: number): number | null {
  const nearestValue = getNearestValidValue(value, rule);
  return Math.abs(nearestValue - value) <= tolerance ? nearestValue : null;
}

/** Null if `value` is NaN, or out of range after rounding. */
function roundWithinRange(value: number, rule: NumberRule): number | null {
  return findValidValue(roundToStep(value, rule.step), rule, 0);
}

function convertWeight(
  value: number,
  unit: WeightUnit,
  adjustments: AdjustReason[],
): Weight | null {
  const rule = NUMBER_RULES.weight;
  const exactWeight = findValidValue(value, rule, FLOAT_TOLERANCE);
  if (exactWeight !== null) return { weight: exactWeight, unit };

  const otherUnit = getOtherWeightUnit(unit);
  const otherValue = convertMass(value, unit, otherUnit);
  if (unit === 'lb' && value > rule.max) {
    adjustments.push('weightConverted');
    const kilograms = roundWithinRange(otherValue, rule);
    return kilograms === null ? null : { weight: kilograms, unit: otherUnit };
  }
  // Some apps export everything in one unit, so 18.1437 kg was typed as 40 lb.
  const typedWeight = findValidValue(otherValue, rule, OTHER_UNIT_TOLERANCE);
  if (typedWeight !== null) return { weight: typedWeight, unit: otherUnit };

  adjustments.push('weightRounded');
  const roundedWeight = roundWithinRange(value, rule);
  return roundedWeight === null ? null : { weight: roundedWeight, unit };
}

/** An invalid optional value is dropped, so that the rest of its row is kept. */
function convertOptionalValue(
  value: number | null,
  field: 'rpe' | 'distance' | 'calories',
  adjustments: AdjustReason[],
): number | null {
  if (value === null) return null;
  const roundedValue = roundWithinRange(value, NUMBER_RULES[field]);
  if (roundedValue === null) adjustments.push(`${field}Dropped`);
  else if (Math.abs(roundedValue - value) > FLOAT_TOLERANCE) adjustments.push(`${field}Rounded`);
  return roundedValue;
}

function normalizeRawSet(
  rawSet: RawSet,
  choices: ImportChoices,
  adjustments: AdjustReason[],
): SetValues | SkipReason {
  const converted = convertWeight(rawSet.weight, rawSet.unit ?? choices.weightUnit, adjustments);
  if (!converted) return 'invalidWeight';
  const { weight, unit } = converted;
  const set: SetValues = { weight, unit, reps: rawSet.reps, assisted: rawSet.assisted };
  if (rawSet.warmUp) set.warmUp = true;
  const rpe = convertOptionalValue(rawSet.rpe, 'rpe', adjustments);
  if (rpe !== null) set.rpe = rpe;
  return set;
}

function convertCardioLog(
  log: RawCardioLog,
  choices: ImportChoices,
  adjustments: AdjustReason[],
): CardioValues | SkipReason {
  const durationSec = roundWithinRange(log.durationSec, NUMBER_RULES.durationSec);
  if (durationSec === null) return 'invalidDuration';
  if (Math.abs(durationSec - log.durationSec) > FLOAT_TOLERANCE)
    adjustments.push('durationRounded');
  const distance = convertOptionalValue(log.distance, 'distance', adjustments);
  return {
    durationSec,
    distance,
    distanceUnit: distance === null ? null : (log.distanceUnit ?? choices.distanceUnit),
    calories: convertOptionalValue(log.calories, 'calories', adjustments),
  };
}

/** Brings `log` within the diary's limits, and appends what that changed to `adjustments`. */
export function convertLog(
  log: RawSet | RawCardioLog,
  choices: ImportChoices,
  adjustments: AdjustReason[],
): SetValues | CardioValues | SkipReason {
  return log.type === 'strength'
    ? normalizeRawSet(log, choices, adjustments)
    : convertCardioLog(log, choices, adjustments);
}
