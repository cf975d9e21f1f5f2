import type { WeightUnit } from './model';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'de'] as const;

/** Any number of each plate is assumed to be available. */
export type BarbellSetup = { barWeight: number; plateWeights: readonly number[] };

export type Settings = {
  defaultUnit: WeightUnit;
  /** Never empty. */
  timerPresetsSec: readonly number[];
  autoStartTimer: boolean;
  sound: boolean;
  vibrate: boolean;
  keepAwake: boolean;
  theme: (typeof THEME_SETTINGS)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  barbells: Record<WeightUnit, BarbellSetup>;
};

export const DEFAULT_SETTINGS: Settings = {
  defaultUnit: 'kg',
  timerPresetsSec: [60, 90, 120, 180],
  autoStartTimer: true,
  sound: true,
  vibrate: true,
  keepAwake: true,
  theme: 'system',
  language: 'system',
  barbells: {
    kg: { barWeight: 20, plateWeights: [25, 20, 15, 10, 5, 2.5, 1.25] },
    lb: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
  },
};
