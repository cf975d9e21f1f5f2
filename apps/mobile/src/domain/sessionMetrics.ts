import type { ExerciseType, Session, SetValues, WeightUnit } from './model';
import { findBestSet, type SetMetric } from './setMetrics';
import { sumCardioLogs, sumVolume } from './totals';
import { getDefaultDistanceUnit } from './units';

export type SessionMetric = SetMetric | 'volume' | 'duration' | 'distance' | 'pace' | 'calories';

/** `set` is the set that the value comes from, if it comes from a single one. */
export type Measurement = { value: number; set?: SetValues };

export const GRAPH_METRICS = {
  strength: ['oneRepMax', 'weight', 'volume', 'reps'],
  cardio: ['duration', 'distance'],
} as const satisfies Record<ExerciseType, readonly SessionMetric[]>;

const CARDIO_TOTAL_FIELDS = {
  duration: 'durationSec',
  distance: 'distance',
  pace: 'paceSec',
  calories: 'calories',
} as const;

/**
 * Unrounded. Weights are in `unit`, distances in its distance unit, and times in seconds.
 * Null if the session has no such figure.
 */
export function measureSession(
  session: Session,
  metric: SessionMetric,
  unit: WeightUnit,
): Measurement | null {
  switch (metric) {
    case 'oneRepMax':
    case 'weight':
    case 'reps':
      return findBestSet(session.sets, metric, unit);
    case 'volume':
      return { value: sumVolume(session.sets, unit) };
    default: {
      const totals = sumCardioLogs(session.cardioLogs, getDefaultDistanceUnit(unit));
      const value = totals[CARDIO_TOTAL_FIELDS[metric]];
      return value === null ? null : { value };
    }
  }
}

/** The weight of an assisted set is ignored, because it may be the assistance. */
export function isBodyweightOnly(sessions: readonly Session[]): boolean {
  return sessions.every(session => session.sets.every(set => set.weight === 0 || set.assisted));
}
