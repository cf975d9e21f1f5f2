import type { KeyValueStorage } from '@/services/storage';

import { DEFAULT_VALUES } from './values';
import { createValueWrite, type StorageKey, type StorageWrite } from './writes';

/** Performs writes in order, and never overwrites a corrupt value without copying it aside. */
export class StorageWriter {
  private readonly storage: KeyValueStorage;
  private readonly corruptValues: readonly { key: StorageKey; text: string | undefined }[];
  private isClosed = false;

  constructor(storage: KeyValueStorage, corruptKeys: readonly StorageKey[]) {
    this.storage = storage;
    this.corruptValues = corruptKeys.map(key => ({ key, text: storage.get(key) }));
  }

  /** Makes every later write fail. */
  close(): void {
    this.isClosed = true;
  }

  /** The keys that still hold a corrupt value. */
  listCorruptKeys(): StorageKey[] {
    return this.corruptValues.filter(value => this.isStored(value)).map(({ key }) => key);
  }

  isStored({ key, text }: StorageWrite): boolean {
    return this.storage.get(key) === text;
  }

  /** Stops at the first failure. Returns true if every write succeeded. */
  writeInOrder(writes: readonly StorageWrite[]): boolean {
    return writes.every(write => this.prependCorruptCopy(write).every(step => this.tryWrite(step)));
  }

  /** On a failure, restores the keys already written, last one first. */
  writeOrRollBack(writes: readonly StorageWrite[]): 'written' | 'rolledBack' | 'rollbackFailed' {
    const rollbackWrites: StorageWrite[] = [];
    for (const write of writes) {
      for (const step of this.prependCorruptCopy(write)) {
        const previousText = this.storage.get(step.key);
        if (!this.tryWrite(step)) {
          const isRolledBack = rollbackWrites.every(rollbackWrite => this.tryWrite(rollbackWrite));
          return isRolledBack ? 'rolledBack' : 'rollbackFailed';
        }
        rollbackWrites.unshift({ key: step.key, text: previousText });
      }
    }
    return 'written';
  }

  /** If `write` would overwrite a corrupt value, the writes that copy it aside come first. */
  private prependCorruptCopy(write: StorageWrite): StorageWrite[] {
    const corruptValue = this.corruptValues.find(({ key }) => key === write.key);
    if (!corruptValue || !this.isStored(corruptValue)) return [write];
    return [
      { key: `corrupt.${corruptValue.key}`, text: corruptValue.text },
      // Once the value is overwritten, only this flag tells the next launch that data was lost.
      createValueWrite('damage', { ...DEFAULT_VALUES.damage, hasCorruptValue: true }),
      write,
    ];
  }

  private tryWrite({ key, text }: StorageWrite): boolean {
    if (this.isClosed) return false;
    try {
      if (text === undefined) this.storage.delete(key);
      else this.storage.set(key, text);
      return true;
    } catch {
      return false;
    }
  }
}
