import { applyChange, createEmptyDiary } from '@/domain/diary/diary';
import { listRows } from '@/domain/diary/queries';
import type { Drafts } from '@/domain/drafts';
import { addBodyPart } from '@/domain/edits/bodyParts';
import type { DiaryEdit, EditContext } from '@/domain/edits/edit';
import { addExercise, type NewExercise } from '@/domain/edits/exercises';
import { logCardio, logSet } from '@/domain/edits/logging';
import type { CardioValues, SetValues } from '@/domain/model';
import { findByName } from '@/domain/names';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

export function createSet(
  weight: number,
  reps: number,
  overrides: Partial<SetValues> = {},
): SetValues {
  return { weight, reps, unit: 'kg', assisted: false, ...overrides };
}

/** Builds a diary through the app's own edit functions. */
export class DiaryBuilder {
  diary = createEmptyDiary();
  drafts: Drafts = [];
  settings = DEFAULT_SETTINGS;
  now = Date.UTC(2020, 0, 1);
  private idCount = 0;

  createContext(): EditContext {
    const createId = () => `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`;
    return { diary: this.diary, drafts: this.drafts, now: this.now, createId };
  }

  applyEdit(createEdit: (context: EditContext) => DiaryEdit) {
    const { change = [], drafts = this.drafts } = createEdit(this.createContext());
    this.diary = applyChange(this.diary, change);
    this.drafts = drafts;
    return this;
  }

  getBodyPart(name: string) {
    return findByName(listRows(this.diary, 'bodyParts'), name);
  }

  getExercise(name: string) {
    return findByName(listRows(this.diary, 'exercises'), name);
  }

  setSettings(settings: Partial<Settings>) {
    this.settings = { ...this.settings, ...settings };
    return this;
  }

  addBodyPart(name: string) {
    return this.applyEdit(context => addBodyPart(context, name));
  }

  /** Adds the body part too if it is missing. */
  addExercise(bodyPartName: string, name: string, overrides: Partial<NewExercise> = {}) {
    if (!this.getBodyPart(bodyPartName)) this.addBodyPart(bodyPartName);
    const bodyPartId = this.getBodyPart(bodyPartName).id;
    return this.applyEdit(context =>
      addExercise(context, { bodyPartId, name, type: 'strength', ...overrides }),
    );
  }

  logSets(date: string, exerciseName: string, sets: SetValues[]) {
    const exerciseId = this.getExercise(exerciseName).id;
    for (const set of sets) this.applyEdit(context => logSet(context, { date, exerciseId }, set));
    return this;
  }

  logCardio(date: string, exerciseName: string, overrides: Partial<CardioValues> = {}) {
    const exerciseId = this.getExercise(exerciseName).id;
    const values = { durationSec: 600, distance: null, distanceUnit: null, calories: null };
    return this.applyEdit(context =>
      logCardio(context, { date, exerciseId }, { ...values, ...overrides }),
    );
  }
}
