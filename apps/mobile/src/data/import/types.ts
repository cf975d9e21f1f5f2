import type { CatalogLanguage } from '@/domain/catalog';
import type {
  CardioValues,
  DistanceUnit,
  ExerciseType,
  Id,
  LocalDate,
  SetValues,
  WeightUnit,
} from '@/domain/model';

/** `fraction` rises from 0 to 1 within one call. */
export type ProgressListener = (fraction: number) => void;

export type ExportSource =
  | 'chalkmark'
  | 'strong'
  | 'hevy'
  | 'fitNotes'
  | 'fitbod'
  | 'liftosaur'
  | 'liftLog'
  | 'strongLifts'
  | 'spreadsheet';

export type SkipReason =
  | 'alreadyLogged'
  | 'notASet'
  | 'notPerformed'
  | 'futureDate'
  | 'invalidDate'
  | 'missingExercise'
  | 'invalidWeight'
  | 'invalidReps'
  | 'invalidSetCount'
  | 'invalidDuration'
  | 'distanceWithoutDuration'
  | 'extraCells'
  | 'truncatedRow';

export type AdjustReason =
  | 'weightRounded'
  | 'weightConverted'
  | 'weightDropped'
  | 'negativeWeight'
  | 'weightColumnMissing'
  | 'durationRounded'
  | 'distanceRounded'
  | 'distanceDropped'
  | 'caloriesRounded'
  | 'caloriesDropped'
  | 'rpeRounded'
  | 'rpeDropped'
  | 'cardioValuesDropped'
  | 'filledDown'
  | 'nameChanged'
  | 'exerciseDeleted';

export type ReportGroup<Reason> = {
  reason: Reason;
  /** Exceeds the length of `lineNumbers` if a line holds several sets, as in StrongLifts. */
  rowCount: number;
  /** One-based, ascending and distinct. A row with a line break in a cell has its first line. */
  lineNumbers: readonly number[];
};

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day under each date order. The two differ only for text such as 03/04/2024. */
export type ParsedDate = Record<DateOrder, LocalDate> & {
  text: string;
  /** Set if only one order gives a valid date, as for 13/04/2024. */
  impliedOrder?: DateOrder;
  secondOfDay: number;
};

/** A null unit is one that the file does not state. NaN is a cell that is not a number. */
export type RawSet = {
  type: 'strength';
  weight: number;
  unit: WeightUnit | null;
  reps: number;
  assisted: boolean;
  warmUp: boolean;
  rpe: number | null;
};

export type RawCardioLog = { type: 'cardio' } & CardioValues;

/** What a row says about its exercise. A field is empty if the file lacks it. */
export type ExerciseDescription = {
  name: string;
  bodyPartName: string;
  muscles: string;
  note: string;
  id: string;
};

export type ExportRow = {
  lineNumber: number;
  date: ParsedDate;
  exercise: ExerciseDescription;
  log: RawSet | RawCardioLog;
  repeatCount: number;
  adjustments: readonly AdjustReason[];
};

/** `exerciseName` is empty for a note on the whole workout. */
export type ExportNote = { date: ParsedDate; exerciseName: string; text: string };

export type SkippedRow = { lineNumber: number; reason: SkipReason };

export type ImportQuestion = 'weightUnit' | 'distanceUnit' | 'dateOrder';

export type ParsedExport = {
  source: ExportSource;
  /** The choices that the file leaves open. */
  questions: readonly ImportQuestion[];
  /** A date to show with the `dateOrder` question. Null if that question is not open. */
  ambiguousDate: ParsedDate | null;
  /** The order that the file's own dates imply, if any. */
  dateOrder: DateOrder | null;
  rows: readonly ExportRow[];
  notes: readonly ExportNote[];
  skippedRows: readonly SkippedRow[];
};

/** An answer has no effect unless its question is open, so pass any default for the others. */
export type ImportChoices = {
  weightUnit: WeightUnit;
  distanceUnit: DistanceUnit;
  dateOrder: DateOrder;
  /** The language of the body part names and name suffixes that the import creates. */
  language: CatalogLanguage;
};

export type NewImportExercise = {
  /** Unique in a plan, and the same in every plan of one file. */
  key: string;
  name: string;
  /** The full name in the file. */
  sourceName: string;
  type: ExerciseType;
  /** The proposed body part, which the import creates if the diary lacks it. */
  bodyPartName: string;
  note: string;
};

export type MatchedImportExercise = { key: string; sourceName: string; exerciseId: Id };

export type PlannedEntry = { exerciseKey: string; sets: SetValues[]; cardioLogs: CardioValues[] };

export type PlannedWorkout = {
  date: LocalDate;
  notes: readonly string[];
  entries: readonly PlannedEntry[];
};

/** The figures count only what the import adds. */
export type ImportPlan = {
  /** Null if there is nothing to add. */
  dateSpan: { firstDate: LocalDate; lastDate: LocalDate } | null;
  workoutCount: number;
  setCount: number;
  cardioLogCount: number;
  /** Sorted by name. */
  newExercises: readonly NewImportExercise[];
  skipped: readonly ReportGroup<SkipReason>[];
  adjusted: readonly ReportGroup<AdjustReason>[];
  matchedExercises: readonly MatchedImportExercise[];
  /** Oldest first. */
  workouts: readonly PlannedWorkout[];
};

/** Valid body part names, existing or new, by `NewImportExercise.key`. */
export type BodyPartNameOverrides = Readonly<Record<string, string>>;
