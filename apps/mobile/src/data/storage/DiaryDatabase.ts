import { putAllRows, type DiaryChange } from '@/domain/diary/change';
import { applyChange, type Diary } from '@/domain/diary/diary';
import { countOrphans } from '@/domain/diary/orphans';
import { reconcileDrafts } from '@/domain/drafts';
import type { DiaryRows } from '@/domain/model';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/storage';

import { addPendingChange, EMPTY_PENDING, type Pending } from './pending';
import type { StorageContents } from './readStorage';
import { StorageWriter } from './StorageWriter';
import type { StoredValues, ValueKey } from './values';
import {
  createFoldWrites,
  createPendingWrite,
  createValueWrite,
  type StorageWrite,
} from './writes';

// Leaves room for the sets logged before the next idle moment, within a budget of 16 KB a write.
const FOLD_THRESHOLD_CHARACTERS = 14_000;

/**
 * The diary in memory and its persistence. Storage has no transactions, so every action is one
 * write of the `pending` key, which is later folded into the collections.
 * Methods that write return false on failure and do not throw. After a restore or an erase mark
 * they all fail, because what this instance holds is obsolete.
 */
export class DiaryDatabase {
  /** The values at the time of opening. */
  readonly initialValues: StoredValues;
  /** True if, at the time of opening, data was lost and the user had not responded yet. */
  readonly isDamaged: boolean;

  private readonly storage: KeyValueStorage;
  private readonly writer: StorageWriter;
  private readonly stagedValueWrites = new Map<ValueKey, StorageWrite>();
  private diary: Diary;
  private pending: Pending;
  private hasStagedChange = false;

  constructor(storage: KeyValueStorage, { diary, pending, values, corruptKeys }: StorageContents) {
    this.storage = storage;
    this.writer = new StorageWriter(storage, corruptKeys);
    this.diary = diary;
    this.pending = pending;
    this.isDamaged =
      corruptKeys.length > 0 ||
      values.damage.hasCorruptValue ||
      countOrphans(diary) > values.damage.acceptedOrphanCount;

    const drafts = reconcileDrafts(diary, values.drafts);
    this.initialValues = { ...values, drafts };
    // A stale planned log that stayed in storage would return once its logged row is deleted.
    const hasStaleDraft = values.drafts.some(draft => !drafts.includes(draft));
    if (hasStaleDraft && !this.isDamaged) this.stageValue('drafts', drafts);
  }

  getDiary(): Diary {
    return this.diary;
  }

  /** Applies `change` in memory. `flushWrites` stores it. */
  stageChange(change: DiaryChange): void {
    this.diary = applyChange(this.diary, change);
    this.pending = addPendingChange(this.pending, change);
    this.hasStagedChange = true;
  }

  stageValue<Key extends ValueKey>(key: Key, value: StoredValues[Key]): void {
    this.stagedValueWrites.set(key, createValueWrite(key, value));
  }

  /** Stores everything staged, the diary first. What fails stays staged for the next call. */
  flushWrites(): boolean {
    // A stored replace mark would override these values at the next launch, so it must go first.
    if (this.pending.replaceMark && !this.foldPending()) return false;

    if (this.hasStagedChange) {
      if (!this.writer.writeInOrder([createPendingWrite(this.pending)])) return false;
      this.hasStagedChange = false;
    }
    if (!this.writer.writeInOrder([...this.stagedValueWrites.values()])) return false;
    this.stagedValueWrites.clear();
    return true;
  }

  needsFold(): boolean {
    return (this.storage.get('pending')?.length ?? 0) > FOLD_THRESHOLD_CHARACTERS;
  }

  /** Rewrites the changed collections, so it belongs in an idle moment and never inside a tap. */
  foldPending(): boolean {
    if (!this.writer.writeInOrder(createFoldWrites(this.diary, this.pending))) return false;
    this.pending = EMPTY_PENDING;
    this.hasStagedChange = false;
    return true;
  }

  /** Stores and folds a large change before applying it. A refused one leaves nothing behind. */
  commitBulkChange(change: DiaryChange): boolean {
    if (!this.commitPending(addPendingChange(this.pending, change))) return false;
    this.diary = applyChange(this.diary, change);
    return true;
  }

  /** Replaces the stored diary and settings, all or nothing. On success, reopen the database. */
  replaceContents(rows: DiaryRows, settings: Settings): boolean {
    const markedPending: Pending = {
      ...EMPTY_PENDING,
      replaceMark: { reason: 'restore', settings },
    };
    const pending = addPendingChange(markedPending, putAllRows(rows));
    // A launch that finishes the restore does not read the old values, so it cannot copy them.
    const isStored = this.commitPending(pending, this.createCorruptKeyDeletions());
    if (isStored) this.writer.close();
    return isStored;
  }

  /** The first step of deleting all data. On success, reopen the database to continue. */
  markForErase(): boolean {
    const replaceMark = { reason: 'erase', settings: DEFAULT_SETTINGS } as const;
    const markWrite = createPendingWrite({ ...EMPTY_PENDING, replaceMark });
    const isStored = this.writer.writeInOrder([markWrite]);
    if (isStored) this.writer.close();
    return isStored;
  }

  /** Records that the user continues with what is left. The copies of corrupt values stay. */
  acceptDamage(): boolean {
    const damage = { hasCorruptValue: false, acceptedOrphanCount: countOrphans(this.diary) };
    return this.writer.writeInOrder([
      ...this.createCorruptKeyDeletions(),
      createValueWrite('damage', damage),
    ]);
  }

  private createCorruptKeyDeletions(): StorageWrite[] {
    return this.writer.listCorruptKeys().map(key => ({ key, text: undefined }));
  }

  private commitPending(pending: Pending, leadingWrites: readonly StorageWrite[] = []): boolean {
    const writes = [...leadingWrites, ...createFoldWrites(this.diary, pending)];
    const result = this.writer.writeOrRollBack(writes);
    if (result === 'rolledBack') return false;
    // If a failed rollback left the new `pending` key in place, the whole change is stored.
    if (result === 'rollbackFailed' && !this.writer.isStored(createPendingWrite(pending))) {
      return false;
    }
    this.pending = result === 'written' ? EMPTY_PENDING : pending;
    this.hasStagedChange = false;
    return true;
  }
}
