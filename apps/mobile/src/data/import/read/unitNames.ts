import type { DistanceUnit, WeightUnit } from '@/domain/model';

/** `factor` converts a value in the file's unit to `baseUnit`, which the diary can store. */
export type FileUnit =
  | { field: 'weight'; baseUnit: WeightUnit; factor: number }
  | { field: 'distance'; baseUnit: DistanceUnit; factor: number }
  | { field: 'duration' | 'reps' | 'calories'; factor: number };

const UNIT_NAMES: readonly [names: string, unit: FileUnit][] = [
  ['kg kgs kilo kilos kilogram kilograms', { field: 'weight', baseUnit: 'kg', factor: 1 }],
  ['lb lbs pound pounds', { field: 'weight', baseUnit: 'lb', factor: 1 }],
  ['km kms kilometers kilometres', { field: 'distance', baseUnit: 'km', factor: 1 }],
  ['m meter meters metres', { field: 'distance', baseUnit: 'km', factor: 1 / 1000 }],
  ['mi mile miles', { field: 'distance', baseUnit: 'mi', factor: 1 }],
  ['yd yds yards', { field: 'distance', baseUnit: 'mi', factor: 1 / 1760 }],
  ['ft feet', { field: 'distance', baseUnit: 'mi', factor: 1 / 5280 }],
  ['s sec secs seconds sek sekunden secondes 秒', { field: 'duration', factor: 1 }],
  ['min mins minutes minuten', { field: 'duration', factor: 60 }],
  ['h hr hrs hour hours std', { field: 'duration', factor: 3600 }],
  ['x rep reps wdh', { field: 'reps', factor: 1 }],
  ['cal kcal', { field: 'calories', factor: 1 }],
];

const UNITS_BY_KEYWORD = new Map(
  UNIT_NAMES.flatMap(([names, unit]) => names.split(' ').map(name => [name, unit] as const)),
);

export function findUnit(keyword: string): FileUnit | undefined {
  return UNITS_BY_KEYWORD.get(keyword);
}
