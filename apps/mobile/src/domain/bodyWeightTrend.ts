import { compareByDate, getDayNumber } from './dates';
import type { BodyWeight, LocalDate, WeightUnit } from './model';
import { convertMass } from './units';

const AVERAGE_DAY_COUNT = 7;

/** `average` covers the figures of this day and the six days before it. */
type BodyWeightPoint = { date: LocalDate; value: number; average: number };

/** Oldest first, unrounded, in `unit`. */
export function calculateBodyWeightTrend(
  bodyWeights: readonly BodyWeight[],
  unit: WeightUnit,
): BodyWeightPoint[] {
  const points = [...bodyWeights].sort(compareByDate).map(bodyWeight => ({
    date: bodyWeight.date,
    dayNumber: getDayNumber(bodyWeight.date),
    value: convertMass(bodyWeight.weight, bodyWeight.unit, unit),
  }));
  return points.map(({ date, dayNumber, value }, index) => {
    const recentPoints = points
      .slice(Math.max(0, index + 1 - AVERAGE_DAY_COUNT), index + 1)
      .filter(point => dayNumber - point.dayNumber < AVERAGE_DAY_COUNT);
    const sum = recentPoints.reduce((total, point) => total + point.value, 0);
    return { date, value, average: sum / recentPoints.length };
  });
}
