import { createSet, DiaryBuilder } from './DiaryBuilder';

/** A Thursday, in local time. */
export const NOW = '2027-01-07T18:00:00';
export const TODAY = '2027-01-07';
export const YESTERDAY = '2027-01-06';

/** Three body parts and four exercises, without a workout. */
export function createGymDiary() {
  return new DiaryBuilder()
    .addExercise('Chest', 'Bench Press', { barbell: true })
    .addExercise('Chest', 'Dip')
    .addExercise('Legs', 'Squat')
    .addExercise('Cardio', 'Running', { type: 'cardio' });
}

/** Has three sets of squats at 100 kg × 5 yesterday. */
export function createSquatDiary() {
  const sets = [createSet(100, 5), createSet(100, 5), createSet(100, 5)];
  return createGymDiary().logSets(YESTERDAY, 'Squat', sets);
}
