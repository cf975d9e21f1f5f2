import type { Drafts } from '@/domain/drafts';
import { WEIGHT_UNITS } from '@/domain/model';
import type { CardioValues, DraftEntry, SetValues, Timestamp, WithId } from '@/domain/model';
import { DEFAULT_SETTINGS, LANGUAGE_SETTINGS, THEME_SETTINGS } from '@/domain/settings';
import type { BarbellSetup, Settings } from '@/domain/settings';
import { IDLE_TIMER, TIMER_STATUSES, type TimerState } from '@/domain/timer';

import { CARDIO_VALUE_CHECKS } from './collectionCodecs';
import {
  allowNull,
  allowUndefined,
  createArrayCheck,
  createEnumCheck,
  createObjectCheck,
  isBoolean,
  isLocalDate,
  isNumber,
  isString,
  requireShape,
  type ShapeCheck,
} from './shapeChecks';

/** Facts about this installation. They are not part of a backup. */
export type InstallState = {
  hasShownNotificationHint: boolean;
  hasShownExactAlarmHint: boolean;
  lastExportedAt: Timestamp | null;
};

type DamageState = {
  /** True from the moment a corrupt value is copied aside until the user responds. */
  hasCorruptValue: boolean;
  /** Orphans are never deleted, so only a count above this one is new damage. */
  acceptedOrphanCount: number;
};

/** The small values that are written directly under their own key. */
export type StoredValues = {
  settings: Settings;
  drafts: Drafts;
  timer: TimerState;
  installState: InstallState;
  damage: DamageState;
};

export type ValueKey = keyof StoredValues;

export const DEFAULT_VALUES: StoredValues = {
  settings: DEFAULT_SETTINGS,
  drafts: [],
  timer: IDLE_TIMER,
  installState: {
    hasShownNotificationHint: false,
    hasShownExactAlarmHint: false,
    lastExportedAt: null,
  },
  damage: { hasCorruptValue: false, acceptedOrphanCount: 0 },
};

const isBarbellSetup = createObjectCheck<BarbellSetup>({
  barWeight: isNumber,
  plateWeights: createArrayCheck(isNumber),
});

const isPlannedSet = createObjectCheck<WithId<SetValues>>({
  id: isString,
  weight: isNumber,
  unit: createEnumCheck(WEIGHT_UNITS),
  reps: isNumber,
  assisted: isBoolean,
  warmUp: allowUndefined(isBoolean),
  rpe: allowUndefined(isNumber),
});

const isDraftEntry = createObjectCheck<DraftEntry>({
  date: isLocalDate,
  exerciseId: isString,
  order: isNumber,
  sets: createArrayCheck(isPlannedSet),
  cardioLogs: createArrayCheck(
    createObjectCheck<WithId<CardioValues>>({ id: isString, ...CARDIO_VALUE_CHECKS }),
  ),
});

const VALUE_CHECKS: Record<ValueKey, ShapeCheck> = {
  settings: createObjectCheck<Settings>({
    defaultUnit: createEnumCheck(WEIGHT_UNITS),
    timerPresetsSec: createArrayCheck(isNumber),
    autoStartTimer: isBoolean,
    sound: isBoolean,
    vibrate: isBoolean,
    keepAwake: isBoolean,
    theme: createEnumCheck(THEME_SETTINGS),
    language: createEnumCheck(LANGUAGE_SETTINGS),
    barbells: createObjectCheck<Settings['barbells']>({ kg: isBarbellSetup, lb: isBarbellSetup }),
  }),
  drafts: createArrayCheck(isDraftEntry),
  timer: createObjectCheck<TimerState>({
    status: createEnumCheck(TIMER_STATUSES),
    endsAt: allowNull(isNumber),
    pausedRemainingSec: allowNull(isNumber),
    presetSec: isNumber,
    totalSec: isNumber,
  }),
  installState: createObjectCheck<InstallState>({
    hasShownNotificationHint: isBoolean,
    hasShownExactAlarmHint: isBoolean,
    lastExportedAt: allowNull(isNumber),
  }),
  damage: createObjectCheck<DamageState>({
    hasCorruptValue: isBoolean,
    acceptedOrphanCount: isNumber,
  }),
};

/** Throws if `data` does not have the shape of the value stored under `key`. */
export function decodeValue<Key extends ValueKey>(key: Key, data: unknown): StoredValues[Key] {
  return requireShape(data, VALUE_CHECKS[key]);
}
