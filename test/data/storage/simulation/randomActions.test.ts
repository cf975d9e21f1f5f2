import fc from 'fast-check';

import { EDIT_ACTIONS, STORAGE_ACTIONS } from './actions';
import { DATES } from './model';
import { Simulation } from './Simulation';
import { createGymDiary } from '../../../support/diaries';
import { createSet } from '../../../support/DiaryBuilder';
import { createStorage, failWrites } from '../storageHelpers';

const ACTIONS = { ...EDIT_ACTIONS, ...STORAGE_ACTIONS };
/** Other actions have weight 2. Additions outweigh deletions, so that the diary is rarely empty. */
const ACTION_WEIGHTS = {
  addLog: 10,
  copyWorkout: 6,
  undoChange: 5,
  foldPending: 8,
  importLogs: 4,
  restoreBackup: 4,
  deleteLog: 4,
  deleteAll: 1,
};
/** A restore and its rollback make the most writes. */
const MAX_WRITE_INDEX = 27;

// Most actions make one or two writes, so low indexes are preferred.
const writeIndexArbitrary = fc.oneof(fc.nat(1), fc.nat(6), fc.nat(MAX_WRITE_INDEX));

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map(name => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 2,
    })),
  ),
  date: fc.constantFrom(...DATES),
  sourceDate: fc.constantFrom(...DATES),
  index: fc.nat(50),
  value: fc.integer({ min: 1, max: 100 }),
  // A second failure soon after the first hits the rollback.
  failedWriteIndexes: fc.oneof(
    { arbitrary: fc.constant([]), weight: 2 },
    writeIndexArbitrary.map(index => [index]),
    fc.tuple(writeIndexArbitrary, fc.nat(1)).map(([index, gap]) => [index, index + gap + 1]),
  ),
  killWriteIndex: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, writeIndexArbitrary),
  failedLaunchWriteIndex: fc.oneof(fc.constant(null), writeIndexArbitrary),
});

async function playStep(simulation: Simulation, step, now: number) {
  const { failedWriteIndexes, killWriteIndex, failedLaunchWriteIndex } = step;
  // To storage, a kill is the failure of every write from some index on.
  failWrites(
    simulation.storage,
    index => failedWriteIndexes.includes(index) || index >= (killWriteIndex ?? Infinity),
  );
  const context = { ...simulation.app.createEditContext(), now };
  await ACTIONS[step.action](simulation, { ...step, context, uniqueName: `Name ${now}` });
  simulation.assertMatchesModel();
  simulation.assertStoredDiary();

  if (killWriteIndex !== null) {
    failWrites(simulation.storage, index => index === failedLaunchWriteIndex);
    await simulation.relaunchApp();
  }
  simulation.assertConsistent();
}

test('random actions with kills and failed writes lose no saved change and leave no partial one', () => {
  const { diary } = createGymDiary()
    .logSets(DATES[0], 'Squat', [createSet(100, 5), createSet(100, 4)])
    .logCardio(DATES[0], 'Running')
    .logSets(DATES[1], 'Dip', [createSet(0, 12)]);
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const simulation = new Simulation(createStorage(diary));
    for (const [index, step] of steps.entries()) await playStep(simulation, step, index + 1);
    await simulation.relaunchApp();
    simulation.assertConsistent();
  });
  return fc.assert(property, { numRuns: 150 });
});
