import type { KeyValueStorage } from '@/services/storage';

import { serializeEnvelope } from './envelope';
import { DEFAULT_VALUES } from './values';
import type { StorageKey, StorageWrite } from './writes';

/** Performs writes in order, and never overwrites a corrupt value without copying it aside. */
export class StorageWriter {
  private readonly storage: KeyValueStorage;
  private readonly corruptKeys: Set<StorageKey>;

  constructor(storage: KeyValueStorage, corruptKeys: readonly StorageKey[]) {
    this.storage = storage;
    this.corruptKeys = new Set(corruptKeys);
  }

  /** The keys that still hold a corrupt value. */
  listCorruptKeys(): StorageKey[] {
    return [...this.corruptKeys];
  }

  /** Stops at the first failure. Returns true if every write succeeded. */
  writeInOrder(writes: readonly StorageWrite[]): boolean {
    return writes.every(write => this.tryWrite(write));
  }

  /** On a failure, restores the keys already written, last one first. */
  writeOrRollBack(writes: readonly StorageWrite[]): 'written' | 'rolledBack' | 'rollbackFailed' {
    const rollbackWrites: StorageWrite[] = [];
    for (const write of writes) {
      const previousText = this.storage.get(write.key);
      if (!this.tryWrite(write)) {
        return this.writeInOrder(rollbackWrites) ? 'rolledBack' : 'rollbackFailed';
      }
      rollbackWrites.unshift({ key: write.key, text: previousText });
    }
    return 'written';
  }

  private tryWrite({ key, text }: StorageWrite): boolean {
    try {
      if (this.corruptKeys.has(key)) this.copyCorruptValue(key);
      if (text === undefined) this.storage.delete(key);
      else this.storage.set(key, text);
      this.corruptKeys.delete(key);
      return true;
    } catch {
      return false;
    }
  }

  private copyCorruptValue(key: StorageKey): void {
    this.storage.set(`corrupt.${key}`, this.storage.get(key) ?? '');
    // Once the value is overwritten, only this flag tells the next launch that data was lost.
    const damage = { ...DEFAULT_VALUES.damage, hasCorruptValue: true };
    this.storage.set('damage', serializeEnvelope(damage));
  }
}
