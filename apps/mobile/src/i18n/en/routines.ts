export const routines = {
  repeatTitle: 'Repeat a workout',
  repeatCaption: 'Its sets are planned, ready to log',
  routines: 'Routines',
  recentWorkouts: 'Recent workouts',
  daysAgo_one: '{{count, number}} day ago',
  daysAgo_other: '{{count, number}} days ago',
  saveAsRoutine: 'Save as routine',
  saved: 'Routine saved. Find it under “Repeat…” on Today.',
  howToSave: 'To keep a workout as a named routine, use the button at its right.',
  edit: 'Edit {{name}}',
  rename: 'Rename routine',
  emptyMessage: 'Each exercise that you add is planned with the sets of its latest session.',
} as const;
