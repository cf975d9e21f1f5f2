import type { CardioValues, DistanceUnit, Session, SetValues, WeightUnit } from './model';
import { convertDistance, convertMass, getDefaultDistanceUnit } from './units';

export type WorkoutTotals = {
  setCount: number;
  repCount: number;
  volume: number;
  cardio: CardioTotals;
};

export type CardioTotals = {
  durationSec: number;
  distance: number | null;
  distanceUnit: DistanceUnit;
  calories: number | null;
  /** Seconds per `distanceUnit`, over the logs that have a distance. */
  paceSec: number | null;
};

/** Unrounded, in `unit`. Assisted and warm-up sets count. */
export function sumVolume(sets: readonly SetValues[], unit: WeightUnit): number {
  return sets.reduce((sum, set) => sum + convertMass(set.weight, set.unit, unit) * set.reps, 0);
}

/** Unrounded. A figure that no log has is null, not 0. */
export function sumCardioLogs(
  logs: readonly CardioValues[],
  distanceUnit: DistanceUnit,
): CardioTotals {
  let durationSec = 0;
  let durationWithDistanceSec = 0;
  let distance: number | null = null;
  let calories: number | null = null;
  for (const log of logs) {
    durationSec += log.durationSec;
    if (log.calories !== null) calories = (calories ?? 0) + log.calories;
    if (log.distance !== null && log.distanceUnit !== null) {
      distance = (distance ?? 0) + convertDistance(log.distance, log.distanceUnit, distanceUnit);
      durationWithDistanceSec += log.durationSec;
    }
  }
  const paceSec = distance ? durationWithDistanceSec / distance : null;
  return { durationSec, distance, distanceUnit, calories, paceSec };
}

export function sumSessions(sessions: readonly Session[], unit: WeightUnit): WorkoutTotals {
  const sets = sessions.flatMap(session => session.sets);
  const cardioLogs = sessions.flatMap(session => session.cardioLogs);
  return {
    setCount: sets.length,
    repCount: sets.reduce((sum, set) => sum + set.reps, 0),
    volume: sumVolume(sets, unit),
    cardio: sumCardioLogs(cardioLogs, getDefaultDistanceUnit(unit)),
  };
}
