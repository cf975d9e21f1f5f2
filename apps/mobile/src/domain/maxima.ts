import { NUMBER_RULES } from './limits';

function getEpleyFactor(reps: number): number {
  return reps === 1 ? 1 : 1 + reps / 30;
}

/** Epley's estimate, unrounded. Null for a bodyweight set or more than 30 reps. */
export function calculateOneRepMax(weight: number, reps: number): number | null {
  if (weight === 0 || reps > NUMBER_RULES.estimateReps.max) return null;
  return weight * getEpleyFactor(reps);
}

/** The load that `oneRepMax` predicts for `reps` repetitions, unrounded. */
export function calculateRepMax(oneRepMax: number, reps: number): number {
  return oneRepMax / getEpleyFactor(reps);
}
