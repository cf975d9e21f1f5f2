import { z } from 'zod';

import {
  MAX_NAME_LENGTHS,
  MAX_PLATE_SIZE_COUNT,
  MAX_TIMER_PRESET_COUNT,
  NUMBER_RULES,
  type NumberRule,
} from '@/domain/limits';
import {
  DISTANCE_UNITS,
  EXERCISE_TYPES,
  WEIGHT_UNITS,
  type CollectionName,
  type RowByCollection,
} from '@/domain/model';
import { validateName } from '@/domain/names';
import { isValidValue } from '@/domain/numberInput';
import { LANGUAGE_SETTINGS, THEME_SETTINGS, type Settings } from '@/domain/settings';

function createNumberSchema(rule: NumberRule): z.ZodNumber {
  return z.number().refine(value => isValidValue(value, rule));
}

function createNameSchema(maxLength: number): z.ZodString {
  return z.string().refine(name => validateName(name, maxLength, []) === null);
}

const id = z.string().min(1);
const order = z.int();
const timestamp = z.int();
const date = z.iso.date();
const unit = z.enum(WEIGHT_UNITS);

export const ROW_SCHEMAS: { [Name in CollectionName]: z.ZodType<RowByCollection[Name]> } = {
  bodyParts: z.object({
    id,
    name: createNameSchema(MAX_NAME_LENGTHS.bodyPart),
    sortOrder: order,
    createdAt: timestamp,
    deletedAt: timestamp.nullable(),
  }),
  exercises: z.object({
    id,
    bodyPartId: id,
    name: createNameSchema(MAX_NAME_LENGTHS.exercise),
    type: z.enum(EXERCISE_TYPES),
    createdAt: timestamp,
    deletedAt: timestamp.nullable(),
    note: z.string().optional(),
    restSec: createNumberSchema(NUMBER_RULES.timerPresetSec).optional(),
    barbell: z.boolean().optional(),
    importedAs: z.array(z.string()).optional(),
  }),
  workouts: z.object({
    id,
    date,
    note: z.string().nullable(),
    createdAt: timestamp,
    updatedAt: timestamp,
    lastLoggedAt: timestamp.optional(),
  }),
  entries: z.object({ id, workoutId: id, exerciseId: id, order }),
  sets: z.object({
    id,
    entryId: id,
    order,
    weight: createNumberSchema(NUMBER_RULES.weight),
    unit,
    reps: createNumberSchema(NUMBER_RULES.reps),
    assisted: z.boolean(),
    warmUp: z.literal(true).optional(),
    rpe: createNumberSchema(NUMBER_RULES.rpe).optional(),
  }),
  cardioLogs: z
    .object({
      id,
      entryId: id,
      order,
      durationSec: createNumberSchema(NUMBER_RULES.durationSec),
      distance: createNumberSchema(NUMBER_RULES.distance).nullable(),
      distanceUnit: z.enum(DISTANCE_UNITS).nullable(),
      calories: createNumberSchema(NUMBER_RULES.calories).nullable(),
    })
    .refine(log => log.distance === null || log.distanceUnit !== null, { path: ['distanceUnit'] }),
  routines: z.object({
    id,
    name: createNameSchema(MAX_NAME_LENGTHS.routine),
    exerciseIds: z.array(id),
    createdAt: timestamp,
  }),
  bodyWeights: z.object({ id, date, weight: createNumberSchema(NUMBER_RULES.bodyWeight), unit }),
};

const barbellSetup = z.object({
  barWeight: createNumberSchema(NUMBER_RULES.barWeight),
  plateWeights: z
    .array(createNumberSchema(NUMBER_RULES.plateWeight))
    .min(1)
    .max(MAX_PLATE_SIZE_COUNT),
});

export const SETTINGS_SCHEMA: z.ZodType<Settings> = z.object({
  defaultUnit: unit,
  timerPresetsSec: z
    .array(createNumberSchema(NUMBER_RULES.timerPresetSec))
    .min(1)
    .max(MAX_TIMER_PRESET_COUNT),
  autoStartTimer: z.boolean(),
  sound: z.boolean(),
  vibrate: z.boolean(),
  keepAwake: z.boolean(),
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  barbells: z.object({ kg: barbellSetup, lb: barbellSetup }),
});
