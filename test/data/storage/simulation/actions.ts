import { parseBackup } from '@/data/backup/parseBackup';
import { addBodyPart } from '@/domain/edits/bodyParts';
import { addExercise } from '@/domain/edits/exercises';
import { logSet } from '@/domain/edits/logging';

import { LOG_EDITS } from './logEdits';
import { cloneModel, createModelExercise } from './model';
import { NAME_EDITS } from './nameEdits';
import type { Simulation } from './Simulation';
import { createSet } from '../../../support/DiaryBuilder';

function createEditAction(createEdit) {
  return (simulation: Simulation, step) => {
    const model = cloneModel(simulation.model);
    const edit = createEdit({ ...step, model });
    const isSaved = simulation.attemptSave(app => app.applyEdit(() => edit));
    if (edit.change?.length || edit.drafts) simulation.recordChange(model, isSaved);
    else expect(model).toEqual(simulation.model);
  };
}

export const EDIT_ACTIONS = Object.fromEntries(
  Object.entries({ ...LOG_EDITS, ...NAME_EDITS }).map(([name, createEdit]) => [
    name,
    createEditAction(createEdit),
  ]),
);

export const STORAGE_ACTIONS = {
  undoChange(simulation: Simulation) {
    const { undoModel } = simulation;
    const isImport = simulation.app.diaryStore.getState().undoStep?.type === 'import';
    const isSaved = isImport
      ? simulation.attemptAllOrNothing(app => app.undoLastChange())
      : simulation.attemptSave(app => app.undoLastChange());
    if (!undoModel || (isImport && !isSaved)) return;
    if (isImport) simulation.recordBulkChange(undoModel);
    else simulation.recordChange(undoModel, isSaved);
    simulation.undoModel = null;
  },

  foldPending(simulation: Simulation) {
    if (simulation.app.database.foldPending()) simulation.recordDiarySaved();
  },

  importLogs(simulation: Simulation, { context, uniqueName: name, sourceDate, date, value }) {
    const { change: bodyPartChange, bodyPart } = addBodyPart(context, name);
    const fields = { bodyPartId: bodyPart.id, name, type: 'strength' };
    const { change: exerciseChange, exercise } = addExercise(context, fields);
    const change = [...bodyPartChange, ...exerciseChange];
    const modelExercise = createModelExercise('strength');
    for (const logDate of new Set([sourceDate, date])) {
      const entryKey = { date: logDate, exerciseId: exercise.id };
      change.push(...logSet(context, entryKey, createSet(80, value)).change);
      modelExercise.logged[logDate].push(value);
    }
    if (!simulation.attemptAllOrNothing(app => app.applyImport(change))) return;
    const modelBodyPart = { deletedAt: null, exercises: { [name]: modelExercise } };
    simulation.recordBulkChange({ ...simulation.model, [name]: modelBodyPart });
  },

  exportBackup: (simulation: Simulation) => simulation.exportBackup(),

  async restoreBackup(simulation: Simulation) {
    const { rows, settings } = await parseBackup(Buffer.from(simulation.backup.text));
    if (simulation.attemptAllOrNothing(app => app.database.replaceContents(rows, settings))) {
      await simulation.relaunchReplaced(simulation.backup.model);
    }
  },

  async deleteAll(simulation: Simulation) {
    if (simulation.attemptAllOrNothing(app => app.database.markForErase())) {
      await simulation.relaunchReplaced({});
    }
  },

  relaunchApp: (simulation: Simulation) => simulation.relaunchApp(),
};
