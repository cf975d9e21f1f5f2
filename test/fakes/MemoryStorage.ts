import type { KeyValueStorage } from '@/services/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Every successful `set` and `delete`, in order. A deletion has no `value`. */
  readonly writes: { key: string; value?: string }[] = [];
  /** Consulted before every write. Returning true makes that write throw. */
  shouldFailWrite: (key: string) => boolean = () => false;
  maxCharacterCount = Infinity;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  get(key: string) {
    return this.values.get(key);
  }

  set(key: string, value: string) {
    const growth = value.length - (this.get(key)?.length ?? 0);
    if (this.shouldFailWrite(key) || this.countCharacters() + growth > this.maxCharacterCount) {
      throw new Error(`Simulated failure to set key ${key}`);
    }
    this.values.set(key, value);
    this.writes.push({ key, value });
  }

  delete(key: string) {
    if (this.shouldFailWrite(key)) throw new Error(`Simulated failure to delete key ${key}`);
    this.values.delete(key);
    this.writes.push({ key });
  }

  countCharacters() {
    return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
  }

  createSnapshot() {
    return Object.fromEntries(this.values);
  }
}
