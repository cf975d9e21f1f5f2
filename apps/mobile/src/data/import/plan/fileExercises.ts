import type { ExerciseType } from '@/domain/model';
import { cleanName, getNameKey } from '@/domain/names';

import { forEachInBatches, ROWS_PER_BATCH } from '../batches';
import { getOrCreate, memoize } from '../maps';
import type {
  ExerciseDescription,
  ExportRow,
  ExportSource,
  ParsedExport,
  ProgressListener,
} from '../types';

/** One exercise of the file. A name with both sets and timed rows gives two. */
export type FileExercise = ExerciseDescription & { key: string; type: ExerciseType };
export type ExerciseRow = { row: ExportRow; exercise: FileExercise };

/**
 * Equates typographic dashes and quotes with plain ones, since keyboards substitute them unasked.
 * Our own export keeps the diary's rule, under which they make distinct names.
 */
export function getImportNameKey(name: string, source: ExportSource): string {
  if (source === 'chalkmark') return getNameKey(name);
  return getNameKey(name.replace(/[‐-―]/g, '-').replace(/[‘’]/g, "'").replace(/[“”„]/g, '"'));
}

function findMostFrequent(countsByText: ReadonlyMap<string, number>): string {
  return [...countsByText].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

/** Gives each row its exercise. Of spellings that differ in case, the most frequent is the name. */
export async function collectFileExercises(
  { rows, source }: ParsedExport,
  onProgress: ProgressListener,
): Promise<{ exercises: FileExercise[]; exerciseRows: ExerciseRow[] }> {
  const getCachedNameKey = memoize(name => getImportNameKey(name, source));
  const groups = new Map<string, { exercise: FileExercise; spellingCounts: Map<string, number> }>();
  const exerciseRows: ExerciseRow[] = [];
  await forEachInBatches(rows, ROWS_PER_BATCH, onProgress, row => {
    const { name, bodyPartName, note } = row.exercise;
    // Only our own diary can hold one name in two body parts.
    const scope = source === 'chalkmark' ? getCachedNameKey(bodyPartName) : '';
    const key = `${row.log.type}\t${scope}\t${getCachedNameKey(name)}`;
    const { exercise, spellingCounts } = getOrCreate(groups, key, () => ({
      exercise: { ...row.exercise, key, type: row.log.type },
      spellingCounts: new Map(),
    }));
    exercise.note ||= note;
    exercise.bodyPartName ||= bodyPartName;
    spellingCounts.set(name, (spellingCounts.get(name) ?? 0) + 1);
    exerciseRows.push({ row, exercise });
  });
  for (const { exercise, spellingCounts } of groups.values()) {
    exercise.name = cleanName(findMostFrequent(spellingCounts));
  }
  return { exercises: [...groups.values()].map(group => group.exercise), exerciseRows };
}
