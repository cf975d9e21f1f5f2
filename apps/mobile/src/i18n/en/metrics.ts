export const metrics = {
  oneRepMax: 'Best 1RM',
  weight: 'Top weight',
  volume: 'Volume',
  reps: 'Reps',
  duration: 'Duration',
  distance: 'Distance',
  pace: 'Pace',
  calories: 'Calories',
} as const;
