import type { ExportSource } from '../types';
import { getKeyword } from '../words';
import type { Column } from './columns';

/** Column names that together identify an app. The first match wins. */
const SIGNATURES: readonly [ExportSource, string[]][] = [
  ['chalkmark', ['Body Part', 'Assisted', 'Warm-up']],
  ['strong', ['Set Order']],
  ['strong', ['Reihenfolge festlegen']],
  ['strong', ['Ordre de la série']],
  ['strong', ['设置顺序']],
  ['hevy', ['exercise_title']],
  ['fitNotes', ['Category', 'Distance Unit', 'Time']],
  ['fitNotes', ['StartTime', 'Equipment', 'Status']],
  ['fitbod', ['isWarmup', 'Incline', 'Resistance']],
  ['liftosaur', ['Workout DateTime', 'Completed Reps']],
  ['liftLog', ['SessionId', 'Timestamp']],
  ['strongLifts', ['Workout Name', 'Set 1 (Reps)']],
];

export function hasColumns(columns: readonly Column[], names: readonly string[]): boolean {
  return names.map(getKeyword).every(keyword => columns.some(column => column.keyword === keyword));
}

export function detectSource(columns: readonly Column[]): ExportSource {
  return SIGNATURES.find(([, names]) => hasColumns(columns, names))?.[0] ?? 'spreadsheet';
}
