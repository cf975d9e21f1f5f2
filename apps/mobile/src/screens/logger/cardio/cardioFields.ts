import { NUMBER_RULES, type NumberRule } from '@/domain/limits';
import type { CardioValues, DistanceUnit } from '@/domain/model';
import {
  isValidValue,
  parseOptionalNumberInput,
  type NumberInputError,
} from '@/domain/numberInput';

import type { LogForm, ParsedFields } from '../useLogForm';

type CardioFields = {
  minutesText: string;
  secondsText: string;
  distanceText: string;
  distanceUnit: DistanceUnit;
  caloriesText: string;
};

type CardioErrors = Partial<
  Record<'minutes' | 'seconds' | 'distance' | 'calories', NumberInputError>
> & {
  isDurationOutOfRange: boolean;
};

export type CardioForm = LogForm<CardioValues, CardioFields, CardioErrors>;

const MINUTES_RULE: NumberRule = { min: 0, max: NUMBER_RULES.durationSec.max / 60, step: 1 };
const SECONDS_RULE: NumberRule = { min: 0, max: 59, step: 1 };

/** The fields are empty if `log` is undefined. */
export function createCardioFields(
  log: CardioValues | undefined,
  defaultDistanceUnit: DistanceUnit,
  formatInput: (value: number) => string,
): CardioFields {
  const formatOptional = (value: number | null = null): string =>
    value === null ? '' : formatInput(value);
  return {
    minutesText: formatOptional(log && Math.floor(log.durationSec / 60)),
    secondsText: formatOptional(log && log.durationSec % 60),
    distanceText: formatOptional(log?.distance),
    distanceUnit: log?.distanceUnit ?? defaultDistanceUnit,
    caloriesText: formatOptional(log?.calories),
  };
}

export function parseCardioFields(fields: CardioFields): ParsedFields<CardioValues, CardioErrors> {
  const minutes = parseOptionalNumberInput(fields.minutesText, MINUTES_RULE);
  const seconds = parseOptionalNumberInput(fields.secondsText, SECONDS_RULE);
  const distance = parseOptionalNumberInput(fields.distanceText, NUMBER_RULES.distance);
  const calories = parseOptionalNumberInput(fields.caloriesText, NUMBER_RULES.calories);
  const durationSec = (minutes.value ?? 0) * 60 + (seconds.value ?? 0);
  const errors = {
    minutes: minutes.error,
    seconds: seconds.error,
    distance: distance.error,
    calories: calories.error,
    isDurationOutOfRange: !isValidValue(durationSec, NUMBER_RULES.durationSec),
  };
  if (Object.values(errors).some(Boolean)) return { values: null, errors };

  const values = {
    durationSec,
    distance: distance.value ?? null,
    distanceUnit: distance.value === undefined ? null : fields.distanceUnit,
    calories: calories.value ?? null,
  };
  return { values, errors };
}
