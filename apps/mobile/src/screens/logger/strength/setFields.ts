import { NUMBER_RULES } from '@/domain/limits';
import type { SetValues, WeightUnit } from '@/domain/model';
import {
  parseNumberInput,
  parseOptionalNumberInput,
  type NumberInputError,
} from '@/domain/numberInput';

import type { LogForm, ParsedFields } from '../useLogForm';

type SetFields = {
  weightText: string;
  unit: WeightUnit;
  repsText: string;
  assisted: boolean;
  warmUp: boolean;
  rpeText: string;
};

type SetErrors = Partial<Record<'weight' | 'reps' | 'rpe', NumberInputError>>;

export type SetForm = LogForm<SetValues, SetFields, SetErrors>;

export function createSetFields(set: SetValues, formatInput: (value: number) => string): SetFields {
  return {
    weightText: set.weight === 0 ? '' : formatInput(set.weight),
    unit: set.unit,
    repsText: formatInput(set.reps),
    assisted: set.assisted,
    warmUp: set.warmUp ?? false,
    rpeText: set.rpe === undefined ? '' : formatInput(set.rpe),
  };
}

export function parseSetFields(fields: SetFields): ParsedFields<SetValues, SetErrors> {
  const weight = parseOptionalNumberInput(fields.weightText, NUMBER_RULES.weight);
  const reps = parseNumberInput(fields.repsText, NUMBER_RULES.reps);
  const rpe = parseOptionalNumberInput(fields.rpeText, NUMBER_RULES.rpe);
  const errors = { weight: weight.error, reps: reps.error, rpe: rpe.error };
  if (weight.error || reps.error || rpe.error) return { values: null, errors };

  const values = {
    weight: weight.value ?? 0,
    unit: fields.unit,
    reps: reps.value,
    assisted: fields.assisted,
    warmUp: fields.warmUp || undefined,
    rpe: rpe.value,
  };
  return { values, errors };
}
