// What the frozen version 1 files in test/fixtures hold. Users have files like them, so never
// edit or regenerate those fixtures: a new format version gets fixtures of its own.

export const VERSION_1_SETTINGS = {
  defaultUnit: 'lb',
  timerPresetsSec: [45, 150, 600],
  autoStartTimer: false,
  sound: false,
  vibrate: false,
  keepAwake: false,
  theme: 'dark',
  language: 'de',
  barbells: {
    kg: { barWeight: 15, plateWeights: [20, 10, 0.5] },
    lb: { barWeight: 35, plateWeights: [45, 25, 1.25] },
  },
};

export const VERSION_1_ROWS = {
  bodyParts: [
    { id: 'legs', name: 'Legs', sortOrder: 1, createdAt: 1798700000000, deletedAt: null },
    { id: 'cardio', name: 'Cardio', sortOrder: 0, createdAt: 1798700001000, deletedAt: null },
    {
      id: 'back',
      name: 'Rücken',
      sortOrder: 2,
      createdAt: 1798700002000,
      deletedAt: 1799200000000,
    },
  ],
  exercises: [
    {
      id: 'squat',
      bodyPartId: 'legs',
      name: 'Squat',
      type: 'strength',
      createdAt: 1798700003000,
      deletedAt: null,
      note: 'Pins at 7',
      restSec: 150,
      barbell: true,
      importedAs: ['Squat (Barbell)', 'Back Squat'],
    },
    {
      id: 'running',
      bodyPartId: 'cardio',
      name: 'Running',
      type: 'cardio',
      createdAt: 1798700004000,
      deletedAt: null,
    },
    {
      id: 'pull-up',
      bodyPartId: 'back',
      name: 'Klimmzüge',
      type: 'strength',
      createdAt: 1798700005000,
      deletedAt: 1799200000000,
    },
  ],
  workouts: [
    {
      id: 'monday',
      date: '2027-01-04',
      note: 'New belt 💪\n"Easy" day',
      createdAt: 1799085600000,
      updatedAt: 1799089200000,
    },
    {
      id: 'wednesday',
      date: '2027-01-06',
      note: null,
      createdAt: 1799258400000,
      updatedAt: 1799262000000,
      lastLoggedAt: 1799261000000,
    },
  ],
  entries: [
    { id: 'entry-1', workoutId: 'monday', exerciseId: 'pull-up', order: 0 },
    { id: 'entry-2', workoutId: 'monday', exerciseId: 'squat', order: 1 },
    { id: 'entry-3', workoutId: 'monday', exerciseId: 'running', order: 3 },
    { id: 'entry-4', workoutId: 'wednesday', exerciseId: 'squat', order: 0 },
  ],
  sets: [
    { id: 'set-1', entryId: 'entry-1', order: 0, weight: 0, unit: 'kg', reps: 12, assisted: true },
    {
      id: 'set-2',
      entryId: 'entry-2',
      order: 0,
      weight: 62.25,
      unit: 'kg',
      reps: 8,
      assisted: false,
      warmUp: true,
    },
    {
      id: 'set-3',
      entryId: 'entry-2',
      order: 2,
      weight: 102.5,
      unit: 'kg',
      reps: 5,
      assisted: false,
      rpe: 8.5,
    },
    { id: 'set-4', entryId: 'entry-4', order: 0, weight: 90, unit: 'lb', reps: 9, assisted: false },
  ],
  cardioLogs: [
    {
      id: 'log-1',
      entryId: 'entry-3',
      order: 0,
      durationSec: 1530,
      distance: 3.107,
      distanceUnit: 'mi',
      calories: 320,
    },
    {
      id: 'log-2',
      entryId: 'entry-3',
      order: 1,
      durationSec: 300,
      distance: null,
      distanceUnit: null,
      calories: null,
    },
  ],
  routines: [
    {
      id: 'routine-1',
      name: 'Full body',
      exerciseIds: ['squat', 'pull-up'],
      createdAt: 1799090000000,
    },
  ],
  bodyWeights: [
    { id: 'weight-1', date: '2027-01-04', weight: 80.35, unit: 'kg' },
    { id: 'weight-2', date: '2027-01-06', weight: 176.4, unit: 'lb' },
  ],
};
