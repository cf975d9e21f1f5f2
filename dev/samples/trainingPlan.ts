import type { WeightUnit } from '@/domain/model';

export type PlannedLift = {
  /** An English name from the catalog. */
  name: string;
  /** 0 for a bodyweight exercise, whose last set is assisted. */
  startWeight: number;
  increment: number;
  unit?: WeightUnit;
  reps: number;
  setCount: number;
  hasWarmUp?: true;
};

type TrainingDay = { name: string; lifts: PlannedLift[]; cardioName?: string };

/** A four-day split of 25 sets a day. Each lift occurs once, so 200 workouts give it 50 sessions. */
export const TRAINING_DAYS: readonly TrainingDay[] = [
  {
    name: 'Pull',
    lifts: [
      {
        name: 'Barbell Row',
        startWeight: 50,
        increment: 2.5,
        reps: 8,
        setCount: 5,
        hasWarmUp: true,
      },
      { name: 'Pull-up', startWeight: 0, increment: 1, reps: 7, setCount: 4 },
      { name: 'Lat Pulldown', startWeight: 100, increment: 5, unit: 'lb', reps: 10, setCount: 4 },
      { name: 'Face Pull', startWeight: 15, increment: 1.25, reps: 15, setCount: 4 },
      { name: 'Barbell Curl', startWeight: 25, increment: 2.5, reps: 10, setCount: 4 },
      { name: 'Hammer Curl', startWeight: 10, increment: 2, reps: 12, setCount: 4 },
    ],
    cardioName: 'Running',
  },
  {
    name: 'Legs',
    lifts: [
      { name: 'Squat', startWeight: 75, increment: 2.5, reps: 5, setCount: 5, hasWarmUp: true },
      { name: 'Romanian Deadlift', startWeight: 65, increment: 2.5, reps: 8, setCount: 4 },
      { name: 'Leg Press', startWeight: 270, increment: 10, unit: 'lb', reps: 10, setCount: 4 },
      { name: 'Leg Curl', startWeight: 30, increment: 2.5, reps: 12, setCount: 4 },
      { name: 'Calf Raise', startWeight: 50, increment: 5, reps: 15, setCount: 4 },
      { name: 'Cable Crunch', startWeight: 25, increment: 2.5, reps: 15, setCount: 4 },
    ],
  },
  {
    name: 'Deadlift and press',
    lifts: [
      { name: 'Deadlift', startWeight: 95, increment: 5, reps: 4, setCount: 5, hasWarmUp: true },
      {
        name: 'Overhead Press',
        startWeight: 35,
        increment: 2.5,
        reps: 6,
        setCount: 5,
        hasWarmUp: true,
      },
      { name: 'Seated Cable Row', startWeight: 45, increment: 2.5, reps: 10, setCount: 5 },
      { name: 'Reverse Fly', startWeight: 6, increment: 1, reps: 15, setCount: 5 },
      { name: 'Shrug', startWeight: 22, increment: 2, reps: 12, setCount: 5 },
    ],
    cardioName: 'Treadmill',
  },
  {
    name: 'Push',
    lifts: [
      {
        name: 'Bench Press',
        startWeight: 60,
        increment: 2.5,
        reps: 6,
        setCount: 5,
        hasWarmUp: true,
      },
      { name: 'Incline Dumbbell Press', startWeight: 18, increment: 2, reps: 10, setCount: 4 },
      { name: 'Dip', startWeight: 0, increment: 1, reps: 9, setCount: 4 },
      { name: 'Cable Fly', startWeight: 12.5, increment: 1.25, reps: 12, setCount: 4 },
      { name: 'Lateral Raise', startWeight: 7, increment: 1, reps: 15, setCount: 4 },
      { name: 'Triceps Pushdown', startWeight: 22.5, increment: 1.25, reps: 12, setCount: 4 },
    ],
  },
];
