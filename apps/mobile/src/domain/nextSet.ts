import { NUMBER_RULES } from './limits';
import type { ExerciseLogs, SetValues, WeightUnit } from './model';
import { isValidValue } from './numberInput';
import { roundToStep } from './rounding';
import { convertMass } from './units';

const DEFAULT_REPS = 8;

type NextSetSources = {
  draft: ExerciseLogs | undefined;
  session: ExerciseLogs | undefined;
  lastSession: ExerciseLogs | undefined;
};

/** Keeps the set's own unit if the converted weight would be out of range. */
function convertSet(set: SetValues, unit: WeightUnit): SetValues {
  const weight = roundToStep(convertMass(set.weight, set.unit, unit), NUMBER_RULES.weight.step);
  return isValidValue(weight, NUMBER_RULES.weight) ? { ...set, weight, unit } : set;
}

/** A tag is not repeated, because its control is collapsed and it would go unnoticed. */
function removeTags({ weight, unit, reps, assisted }: SetValues): SetValues {
  return { weight, unit, reps, assisted };
}

/** The next planned set, else the entry's previous set, else the last session's first set. */
export function suggestNextSet(
  { draft, session, lastSession }: NextSetSources,
  defaultUnit: WeightUnit,
): SetValues {
  const plannedSet = draft?.sets[0];
  if (plannedSet) return plannedSet;
  const previousSet = session?.sets.at(-1);
  if (previousSet) return removeTags(previousSet);
  const lastFirstSet = lastSession?.sets[0];
  if (lastFirstSet) return convertSet(removeTags(lastFirstSet), defaultUnit);
  return { weight: 0, unit: defaultUnit, reps: DEFAULT_REPS, assisted: false };
}
