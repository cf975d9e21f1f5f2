import { NUMBER_RULES } from './limits';
import { convertSet } from './logValues';
import type { ExerciseLogs, SetValues, WeightUnit } from './model';
import { isValidValue } from './numberInput';

const DEFAULT_REPS = 8;

type NextSetSources = {
  draft: ExerciseLogs | undefined;
  session: ExerciseLogs | undefined;
  lastSession: ExerciseLogs | undefined;
};

/** Keeps the set's own unit if the converted weight would be out of range. */
function convertSetIfValid(set: SetValues, unit: WeightUnit): SetValues {
  const convertedSet = convertSet(set, unit);
  return isValidValue(convertedSet.weight, NUMBER_RULES.weight) ? convertedSet : set;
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
  if (lastFirstSet) return convertSetIfValid(removeTags(lastFirstSet), defaultUnit);
  return { weight: 0, unit: defaultUnit, reps: DEFAULT_REPS, assisted: false };
}
