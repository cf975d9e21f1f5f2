import { assertIntegrity } from '@/data/backup/assertIntegrity';
import { serializeBackup } from '@/data/backup/serializeBackup';
import { eraseAllData } from '@/data/storage/eraseAllData';
import { readStorage } from '@/data/storage/readStorage';
import type { Diary } from '@/domain/diary/diary';
import { listRows } from '@/domain/diary/queries';
import { COLLECTION_NAMES } from '@/domain/model';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { convertToModel, DATES, listModelExercises, omitPlans, type Model } from './model';
import type { MemoryStorage } from '../../../fakes/MemoryStorage';
import { openApp } from '../storageHelpers';

/** Throws at any orphan, duplicate, or empty workout or entry, hidden ones included. */
function assertRowIntegrity(diary: Diary) {
  assertIntegrity(Object.fromEntries(COLLECTION_NAMES.map(name => [name, listRows(diary, name)])));
}

/** Runs the real stores beside the model, and tracks which states storage may hold. */
export class Simulation {
  readonly storage: MemoryStorage;
  app: ReturnType<typeof openApp>;
  model: Model;
  undoModel: Model | null;
  backup: { text: string; model: Model };
  /** The last state that was reported as saved, and each whole state since, without plans. */
  private allowedStoredModels: Model[];
  private areDraftsSaved: boolean;

  constructor(storage: MemoryStorage) {
    this.storage = storage;
    this.launchApp();
    this.exportBackup();
  }

  /** Returns false if the user was shown a failed write. */
  attemptSave(performAction) {
    const failedWriteCount = this.app.countFailedWrites();
    performAction(this.app);
    return this.app.countFailedWrites() === failedWriteCount;
  }

  /** Returns the result of `performAction`. If that is false, storage must be unchanged. */
  attemptAllOrNothing(performAction) {
    const snapshot = this.storage.createSnapshot();
    const isAccepted = performAction(this.app);
    if (!isAccepted) expect(this.storage.createSnapshot()).toEqual(snapshot);
    return isAccepted;
  }

  recordDiarySaved() {
    this.allowedStoredModels = [omitPlans(this.model)];
  }

  recordChange(model: Model, isSaved: boolean) {
    this.undoModel = this.model;
    this.model = model;
    this.areDraftsSaved = isSaved;
    if (isSaved) this.recordDiarySaved();
    else this.allowedStoredModels.push(omitPlans(model));
  }

  /** A bulk change stores the whole diary, but does not retry a failed write of the drafts. */
  recordBulkChange(model: Model) {
    this.recordChange(model, this.areDraftsSaved);
    this.recordDiarySaved();
  }

  exportBackup() {
    const text = serializeBackup(this.app.getDiary(), DEFAULT_SETTINGS, 0);
    this.backup = { text, model: omitPlans(this.model) };
  }

  relaunchReplaced(model: Model) {
    this.recordChange(model, true);
    return this.relaunchApp();
  }

  async relaunchApp() {
    const { model, allowedStoredModels, areDraftsSaved } = this;
    const { replaceMark } = readStorage(this.storage).pending;
    if (replaceMark?.reason === 'erase') await eraseAllData(this.app.services);
    this.launchApp();
    if (areDraftsSaved) expect(this.model).toEqual(model);
    else expect(allowedStoredModels).toContainEqual(omitPlans(this.model));
  }

  assertMatchesModel() {
    const diary = this.app.getDiary();
    const exercises = listModelExercises(this.model);
    expect(convertToModel(diary, this.app.getDrafts())).toEqual(this.model);
    expect(diary.rows.exercises.size).toBe(exercises.length);
    expect(diary.workoutDates).toEqual(
      DATES.filter(date => exercises.some(({ logged }) => logged[date].length > 0)),
    );
  }

  /** Checks what a kill at this moment would leave. */
  assertStoredDiary() {
    const { diary } = readStorage(this.storage);
    assertRowIntegrity(diary);
    expect(this.allowedStoredModels).toContainEqual(convertToModel(diary, []));
  }

  assertConsistent() {
    const diary = this.app.getDiary();
    const { exercises, sets, cardioLogs } = diary.rows;
    assertRowIntegrity(diary);
    expect(this.app.database.isDamaged).toBe(false);
    const staleDrafts = this.app
      .getDrafts()
      .filter(
        draft =>
          exercises.get(draft.exerciseId)?.deletedAt !== null ||
          draft.sets.some(set => sets.has(set.id)) ||
          draft.cardioLogs.some(log => cardioLogs.has(log.id)),
      );
    expect(staleDrafts).toEqual([]);
  }

  private launchApp() {
    this.app = openApp(this.storage);
    this.recordChange(convertToModel(this.app.getDiary(), this.app.getDrafts()), true);
    this.undoModel = null;
  }
}
