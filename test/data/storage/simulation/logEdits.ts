import { deleteEntry } from '@/domain/edits/entries';
import { logAllPlanned, logCardio, logSet } from '@/domain/edits/logging';
import { deleteLog, editCardioLog, editSet } from '@/domain/edits/logs';
import { copyWorkout } from '@/domain/edits/planning';
import { deleteWorkout, moveWorkout } from '@/domain/edits/workouts';

import { listModelExercises } from './model';
import { selectExercise, selectLog } from './targets';
import { createSet } from '../../../support/DiaryBuilder';

const EMPTY_CARDIO_VALUES = { distance: null, distanceUnit: null, calories: null };

/** Each function changes `step.model`, and returns the real edit that must have the same effect. */
export const LOG_EDITS = {
  addLog(step) {
    const { context, date, value } = step;
    const target = selectExercise(step);
    if (!target) return {};
    target.exercise.planned[date].shift();
    target.exercise.logged[date].push(value);
    const entryKey = { date, exerciseId: target.id };
    return target.exercise.type === 'strength'
      ? logSet(context, entryKey, createSet(80, value))
      : logCardio(context, entryKey, { ...EMPTY_CARDIO_VALUES, durationSec: value });
  },

  editLog(step) {
    const target = selectLog(step);
    if (!target) return {};
    target.values[target.logIndex] = step.value;
    return 'reps' in target.log
      ? editSet(step.context, { ...target.log, reps: step.value })
      : editCardioLog(step.context, { ...target.log, durationSec: step.value });
  },

  deleteLog(step) {
    const target = selectLog(step);
    if (!target) return {};
    target.values.splice(target.logIndex, 1);
    return deleteLog(step.context, target.log.id);
  },

  deleteEntry(step) {
    const target = selectExercise(step);
    if (!target) return {};
    target.exercise.logged[step.date] = [];
    target.exercise.planned[step.date] = [];
    return deleteEntry(step.context, { date: step.date, exerciseId: target.id });
  },

  deleteWorkout({ model, context, date }) {
    for (const { logged, planned } of listModelExercises(model)) {
      logged[date] = [];
      planned[date] = [];
    }
    return deleteWorkout(context, date);
  },

  copyWorkout({ model, context, sourceDate, date }) {
    for (const { deletedAt, logged, planned } of listModelExercises(model)) {
      if (deletedAt !== null || planned[date].length > 0) continue;
      planned[date] = logged[sourceDate].slice(logged[date].length);
    }
    return copyWorkout(context, sourceDate, date);
  },

  logAll({ model, context, date }) {
    for (const { logged, planned } of listModelExercises(model)) {
      logged[date].push(...planned[date].splice(0));
    }
    return logAllPlanned(context, date);
  },

  moveWorkout({ model, context, sourceDate, date }) {
    for (const { logged } of listModelExercises(model)) {
      logged[date].push(...logged[sourceDate].splice(0));
    }
    return moveWorkout(context, sourceDate, date);
  },
};
