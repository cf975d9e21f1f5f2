export type Id = string;
/** A calendar day as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const EXERCISE_TYPES = ['strength', 'cardio'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export type BodyPart = {
  id: Id;
  name: string;
  sortOrder: number;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
};

export type Exercise = {
  id: Id;
  bodyPartId: Id;
  name: string;
  type: ExerciseType;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
  note?: string;
  /** The timer preset last chosen for this exercise. */
  restSec?: number;
  barbell?: boolean;
  /** Its names in imported files, so that a later import still matches it after a rename. */
  importedAs?: readonly string[];
};

export type Workout = {
  id: Id;
  date: LocalDate;
  note: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** When a set was last logged while the workout was in progress. Edits do not move it. */
  lastLoggedAt?: Timestamp;
};

export type WorkoutEntry = { id: Id; workoutId: Id; exerciseId: Id; order: number };

export type SetValues = {
  /** 0 is a bodyweight set. */
  weight: number;
  unit: WeightUnit;
  reps: number;
  assisted: boolean;
  warmUp?: true;
  rpe?: number;
};

export type CardioValues = {
  durationSec: number;
  distance: number | null;
  distanceUnit: DistanceUnit | null;
  calories: number | null;
};

export type WithId<Values> = Values & { id: Id };
export type EntryChild = { id: Id; entryId: Id; order: number };
export type StrengthSet = EntryChild & SetValues;
export type CardioLog = EntryChild & CardioValues;

export type Routine = { id: Id; name: string; exerciseIds: readonly Id[]; createdAt: Timestamp };
export type BodyWeight = { id: Id; date: LocalDate; weight: number; unit: WeightUnit };

export type RowByCollection = {
  bodyParts: BodyPart;
  exercises: Exercise;
  workouts: Workout;
  entries: WorkoutEntry;
  sets: StrengthSet;
  cardioLogs: CardioLog;
  routines: Routine;
  bodyWeights: BodyWeight;
};

export type CollectionName = keyof RowByCollection;
export type DiaryRows = { [Name in CollectionName]: readonly RowByCollection[Name][] };

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'bodyParts',
  'exercises',
  'workouts',
  'entries',
  'sets',
  'cardioLogs',
  'routines',
  'bodyWeights',
];

/** The sets or cardio logs of one exercise. "Log" is the common term for both. */
export type ExerciseLogs = {
  exerciseId: Id;
  sets: readonly WithId<SetValues>[];
  cardioLogs: readonly WithId<CardioValues>[];
};

/** A workout has at most one entry per exercise, so this pair identifies an entry or a draft. */
export type EntryKey = { date: LocalDate; exerciseId: Id };

/** An exercise picked or planned for a day. Its planned logs already have their final ids. */
export type DraftEntry = EntryKey & ExerciseLogs & { order: number };

/** An entry joined with its date and its logs, of which it has at least one. */
export type Session = EntryKey & {
  entry: WorkoutEntry;
  sets: readonly StrengthSet[];
  cardioLogs: readonly CardioLog[];
};
