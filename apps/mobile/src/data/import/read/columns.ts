import { getKeyword, splitWords } from '../words';
import { findUnit, type FileUnit } from './unitNames';

/**
 * The column names of every dialect. If a file has several names of one field, the earliest here
 * wins. Case, accents, punctuation and a trailing unit are ignored.
 */
const COLUMN_NAMES = {
  date: [
    'Date',
    'Date (yyyy/mm/dd)',
    'Date (dd/mm/yyyy)',
    'Date (mm/dd/yyyy)',
    'Datum',
    '日期',
    'Workout Date',
    'Workout DateTime',
    'Start Time',
    'Timestamp',
    'Day',
  ],
  exercise: [
    'Exercise Name',
    'Exercise Title',
    'Exercise',
    'Exercises',
    'Name der Übung',
    'Übung',
    "Nom de l'exercice",
    'Exercice',
    '运动名称',
    'Lift',
    'Movement',
  ],
  equipment: ['Equipment'],
  bodyPart: ['Body Part', 'Category', 'Muscle Group', 'Körperteil', 'Muskelgruppe'],
  muscles: ['Categories', 'Target Muscles'],
  setOrder: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série', '设置顺序'],
  setType: ['Set Type'],
  setCount: ['Sets', 'Sätze'],
  status: ['Status'],
  weight: [
    'Completed Weight Value',
    'Weight',
    'Weight Value',
    'Gewicht',
    'Poids',
    '重量',
    'Load',
    'kg',
    'kgs',
    'lb',
    'lbs',
  ],
  weightUnit: ['Completed Weight Unit', 'Weight Unit', 'Unit', 'Units', 'Einheit'],
  reps: [
    'Completed Reps',
    'Reps',
    'Rep',
    'Repetitions',
    'Wiederh.',
    'Wiederholungen',
    'Wdh.',
    '次',
  ],
  assisted: ['Assisted'],
  warmUp: ['Warm-up', 'Is Warmup', 'Is Warmup Set?'],
  rpe: ['Completed RPE', 'RPE'],
  duration: [
    'Seconds',
    'Sekunden',
    'Secondes',
    '秒',
    'Duration',
    'Dauer',
    'Minutes',
    'Minuten',
    'Time',
    'Zeit',
  ],
  distance: ['Distance', 'Entfernung', 'Distanz', 'Strecke', '距离', 'km', 'mi', 'miles'],
  distanceUnit: ['Distance Unit'],
  calories: ['Calories', 'Kalorien', 'kcal'],
  note: [
    'Notes',
    'Note',
    'Comment',
    'Comments',
    'Exercise Notes',
    'Notizen',
    'Notiz',
    'Kommentar',
    '备注',
  ],
  workoutNote: [
    'Workout Notes',
    'Workout Note',
    'Description',
    'Workout-Notizen',
    "Notes d'entraînement",
    '锻炼备注',
  ],
  exerciseNote: ['Exercise Note'],
  exerciseId: ['Exercise ID'],
};

/** `secondWeight` is the other column of a file that has one per weight unit. */
export type Field = keyof typeof COLUMN_NAMES | 'secondWeight';

export type Column = {
  index: number;
  keyword: string;
  /** `keyword` without its trailing unit. */
  baseKeyword: string;
  unit?: FileUnit;
};

export type ColumnMap = Partial<Record<Field, Pick<Column, 'index' | 'unit'>>>;

const FIELD_KEYWORDS = Object.entries(COLUMN_NAMES).map(([field, names]) => ({
  field: field as Field,
  keywords: names.map(getKeyword),
}));

export function parseColumn(name: string, index: number): Column {
  const words = splitWords(name.replace(/([a-z])([A-Z])/g, '$1 $2')).filter(word => word !== 'in');
  const unit = findUnit(words.at(-1) ?? '');
  const baseWords = unit && words.length > 1 ? words.slice(0, -1) : words;
  return { index, keyword: words.join(''), baseKeyword: baseWords.join(''), unit };
}

export function mapColumns(columns: readonly Column[]): ColumnMap {
  const columnMap: ColumnMap = {};
  for (const { field, keywords } of FIELD_KEYWORDS) {
    const [first, second] = keywords.flatMap(keyword =>
      columns.filter(column => column.keyword === keyword || column.baseKeyword === keyword),
    );
    if (first) columnMap[field] = first;
    if (field === 'weight' && first?.unit && second?.unit) columnMap.secondWeight = second;
  }
  return columnMap;
}
