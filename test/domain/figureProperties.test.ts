import fc from 'fast-check';

import { NUMBER_RULES } from '@/domain/limits';
import { calculateOneRepMax, calculateRepMax } from '@/domain/maxima';
import { roundToStep, roundToTenth } from '@/domain/rounding';
import { measureSet } from '@/domain/setMetrics';
import { sumVolume } from '@/domain/totals';
import { convertMass, getOtherWeightUnit } from '@/domain/units';

import { createNumberArbitrary, setArbitrary, unitArbitrary, weightArbitrary } from './arbitraries';
import { createSet } from '../support/DiaryBuilder';

/** In units of 1e-8 kg, so that the expected values use exact integer arithmetic. */
const UNIT_MASSES = { kg: 100_000_000n, lb: 45_359_237n };

const positiveWeightArbitrary = weightArbitrary.filter(weight => weight > 0);
const repsArbitrary = createNumberArbitrary(NUMBER_RULES.estimateReps);

/** Four times the mass, which makes a weight on the 0.25 step an integer. */
function getScaledMass({ weight, unit }) {
  return BigInt(weight * 4) * UNIT_MASSES[unit];
}

function roundFractionToTenth(numerator, denominator) {
  return Number((numerator * 20n + denominator) / (denominator * 2n)) / 10;
}

function assertProperty(...args) {
  fc.assert(fc.property(...args), { numRuns: 2000 });
}

test('converting to the other unit and back returns the weight', () => {
  assertProperty(weightArbitrary, unitArbitrary, (weight, unit) => {
    const otherUnit = getOtherWeightUnit(unit);
    const otherWeight = convertMass(weight, unit, otherUnit);
    expect(convertMass(otherWeight, otherUnit, unit)).toBeCloseTo(weight, 9);
  });
});

test('converting to the same unit is exact', () => {
  assertProperty(weightArbitrary, unitArbitrary, (weight, unit) => {
    expect(convertMass(weight, unit, unit)).toBe(weight);
  });
});

test('the displayed 1RM is the exact Epley value, rounded half up', () => {
  assertProperty(
    positiveWeightArbitrary,
    repsArbitrary,
    unitArbitrary,
    unitArbitrary,
    (weight, reps, unit, displayUnit) => {
      const set = createSet(weight, reps, { unit });
      const numerator = getScaledMass(set) * BigInt(reps === 1 ? 30 : 30 + reps);
      const expected = roundFractionToTenth(numerator, 4n * 30n * UNIT_MASSES[displayUnit]);
      expect(roundToTenth(measureSet(set, 'oneRepMax', displayUnit))).toBe(expected);
    },
  );
});

test('the rep-max table inverts the 1RM estimate', () => {
  assertProperty(positiveWeightArbitrary, repsArbitrary, (weight, reps) => {
    expect(calculateRepMax(calculateOneRepMax(weight, reps), reps)).toBeCloseTo(weight, 9);
  });
});

test('the displayed volume is the exact sum over every set, rounded half up', () => {
  assertProperty(fc.array(setArbitrary), unitArbitrary, (sets, unit) => {
    const numerator = sets.reduce((sum, set) => sum + getScaledMass(set) * BigInt(set.reps), 0n);
    const expected = roundFractionToTenth(numerator, 4n * UNIT_MASSES[unit]);
    expect(roundToTenth(sumVolume(sets, unit))).toBe(expected);
  });
});

test('a decimal rounds half up', () => {
  assertProperty(fc.nat(100_000_000), hundredths => {
    expect(roundToTenth(hundredths / 100)).toBe(roundFractionToTenth(BigInt(hundredths), 100n));
  });
});

test.each(Object.entries(NUMBER_RULES))('rounding leaves a valid %s unchanged', (_, rule) => {
  assertProperty(createNumberArbitrary(rule), value => roundToStep(value, rule.step) === value);
});
