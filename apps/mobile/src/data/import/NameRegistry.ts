import { MAX_NAME_LENGTHS } from '@/domain/limits';
import { countCharacters, getNameKey } from '@/domain/names';

/** Cuts from the middle, because the end often holds the equipment that tells names apart. */
export function shortenName(name: string, maxLength: number): string {
  const characters = [...name];
  if (characters.length <= maxLength) return name;
  const tailLength = Math.floor(maxLength / 3);
  const head = characters.slice(0, maxLength - tailLength - 1).join('');
  const tail = characters.slice(-tailLength).join('');
  return `${head.trimEnd()}…${tail.trimStart()}`;
}

function formatExerciseName(name: string, qualifier?: string | number): string {
  const suffix = qualifier === undefined ? '' : ` (${qualifier})`;
  return shortenName(name, MAX_NAME_LENGTHS.exercise - countCharacters(suffix)) + suffix;
}

/** Hands out exercise names that fit the length limit and are unique within a scope. */
export class NameRegistry {
  private readonly keys = new Set<string>();

  /** Returns false if `name` was already reserved in `scope`. */
  reserveName(scope: string, name: string): boolean {
    const key = `${getNameKey(scope)}\t${getNameKey(name)}`;
    if (this.keys.has(key)) return false;
    this.keys.add(key);
    return true;
  }

  /** If `name` is reserved, appends `qualifier` or else a number. */
  reserveUniqueName(scope: string, name: string, qualifier?: string): string {
    for (const candidate of [formatExerciseName(name), formatExerciseName(name, qualifier)]) {
      if (this.reserveName(scope, candidate)) return candidate;
    }
    for (let number = 2; ; number++) {
      const candidate = formatExerciseName(name, number);
      if (this.reserveName(scope, candidate)) return candidate;
    }
  }
}
