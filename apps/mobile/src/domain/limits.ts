export type NumberRule = { min: number; max: number; step: number };

/** The valid values of every number that is typed, imported or restored. */
export const NUMBER_RULES = {
  weight: { min: 0, max: 1000, step: 0.25 },
  reps: { min: 1, max: 100, step: 1 },
  estimateWeight: { min: 0, max: 1000, step: 0.01 },
  estimateReps: { min: 1, max: 30, step: 1 },
  rpe: { min: 1, max: 10, step: 0.5 },
  durationSec: { min: 1, max: 86_400, step: 1 },
  distance: { min: 0.001, max: 10_000, step: 0.001 },
  calories: { min: 0, max: 50_000, step: 1 },
  timerPresetSec: { min: 10, max: 600, step: 1 },
  bodyWeight: { min: 1, max: 1000, step: 0.05 },
  barWeight: { min: 0, max: 100, step: 0.25 },
  plateWeight: { min: 0.25, max: 100, step: 0.25 },
} satisfies Record<string, NumberRule>;

export const MAX_NAME_LENGTHS = { bodyPart: 30, exercise: 40, routine: 40 } as const;
export const MAX_TIMER_PRESET_COUNT = 5;
export const MAX_PLATE_SIZE_COUNT = 12;
