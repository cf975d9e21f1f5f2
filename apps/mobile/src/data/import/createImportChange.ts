import { putRow, type DiaryChange, type RowChange } from '@/domain/diary/change';
import { getRow, listActiveBodyParts, listRows } from '@/domain/diary/queries';
import { addBodyPart } from '@/domain/edits/bodyParts';
import type { EditContext } from '@/domain/edits/edit';
import { addExercise } from '@/domain/edits/exercises';
import { appendLogs, prepareWorkout } from '@/domain/edits/logging';
import { joinNotes } from '@/domain/edits/workouts';
import type { Exercise, ExerciseLogs, Id } from '@/domain/model';
import { getNameKey } from '@/domain/names';

import { forEachInBatches, GROUPS_PER_BATCH } from './batches';
import { getOrCreate } from './maps';
import { NameRegistry } from './NameRegistry';
import type {
  BodyPartNameOverrides,
  ImportPlan,
  MatchedImportExercise,
  NewImportExercise,
  PlannedEntry,
  PlannedWorkout,
  ProgressListener,
} from './types';

/** Tracks the rows that the change adds, since the diary does not have them yet. */
class ImportChangeBuilder {
  readonly change: RowChange[] = [];
  private readonly context: EditContext;
  private readonly bodyPartIdsByNameKey = new Map<string, Id>();
  private readonly exerciseIdsByKey = new Map<string, Id>();
  private readonly restoredExercises = new Map<Id, Exercise | null>();
  private readonly nameRegistry = new NameRegistry();
  private addedBodyPartCount = 0;

  constructor(context: EditContext) {
    this.context = context;
    for (const { id, name } of listActiveBodyParts(context.diary)) {
      this.bodyPartIdsByNameKey.set(getNameKey(name), id);
    }
    for (const { bodyPartId, name } of listRows(context.diary, 'exercises')) {
      this.nameRegistry.reserveName(bodyPartId, name);
    }
  }

  addNewExercise(newExercise: NewImportExercise, bodyPartName: string): void {
    const { key, type, sourceName, note } = newExercise;
    const bodyPartId = getOrCreate(this.bodyPartIdsByNameKey, getNameKey(bodyPartName), () =>
      this.addNewBodyPart(bodyPartName),
    );
    // An override can move an exercise into the body part of a namesake.
    const name = this.nameRegistry.reserveUniqueName(bodyPartId, newExercise.name);
    const { exercise } = addExercise(this.context, { bodyPartId, name, type });
    this.putExercise(key, note ? { ...exercise, note } : exercise, sourceName);
  }

  linkExercise({ key, exerciseId, sourceName }: MatchedImportExercise): void {
    const exercise =
      this.restoredExercises.get(exerciseId) ?? getRow(this.context.diary, 'exercises', exerciseId);
    this.putExercise(key, exercise, sourceName);
  }

  addWorkout({ date, notes, entries }: PlannedWorkout): void {
    const workout = prepareWorkout(this.context, date);
    const note = joinNotes([workout.note, ...notes]);
    const additions = entries.map(entry => this.createLogs(entry));
    for (const rowChange of appendLogs(this.context, { ...workout, note }, additions)) {
      this.change.push(rowChange);
    }
  }

  private addNewBodyPart(name: string): Id {
    const { change, bodyPart } = addBodyPart(this.context, name, this.addedBodyPartCount++);
    for (const rowChange of change) {
      this.change.push(rowChange);
      if (rowChange.collection === 'exercises') {
        this.restoredExercises.set(rowChange.id, rowChange.row);
      }
    }
    return bodyPart.id;
  }

  private putExercise(key: string, exercise: Exercise, sourceName: string): void {
    this.exerciseIdsByKey.set(key, exercise.id);
    const { importedAs = [] } = exercise;
    if (importedAs.map(getNameKey).includes(getNameKey(sourceName))) return;
    this.change.push(putRow('exercises', { ...exercise, importedAs: [...importedAs, sourceName] }));
  }

  private createLogs({ exerciseKey, sets, cardioLogs }: PlannedEntry): ExerciseLogs {
    const exerciseId = this.exerciseIdsByKey.get(exerciseKey);
    if (!exerciseId) throw new Error('An entry has an exerciseKey that the plan does not list');
    const { createId } = this.context;
    return {
      exerciseId,
      sets: sets.map(set => ({ ...set, id: createId() })),
      cardioLogs: cardioLogs.map(log => ({ ...log, id: createId() })),
    };
  }
}

/** `context` must hold the diary that `plan` was made for. Empty if the plan adds nothing. */
export async function createImportChange(
  context: EditContext,
  plan: ImportPlan,
  bodyPartNameOverrides: BodyPartNameOverrides,
  onProgress?: ProgressListener,
): Promise<DiaryChange> {
  if (plan.workouts.length === 0) return [];
  const builder = new ImportChangeBuilder(context);
  await forEachInBatches(plan.newExercises, GROUPS_PER_BATCH, undefined, exercise =>
    builder.addNewExercise(exercise, bodyPartNameOverrides[exercise.key] ?? exercise.bodyPartName),
  );
  for (const exercise of plan.matchedExercises) builder.linkExercise(exercise);
  await forEachInBatches(plan.workouts, GROUPS_PER_BATCH, onProgress, workout =>
    builder.addWorkout(workout),
  );
  return builder.change;
}
