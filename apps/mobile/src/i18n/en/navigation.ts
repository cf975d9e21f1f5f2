export const navigation = {
  Today: 'Today',
  BodyParts: 'Body Parts',
  History: 'History',
  Graphs: 'Graphs',
  Calculator: 'RM Calculator',
  Settings: 'Settings',
  back: 'Back',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  weekWorkoutCount_one: '{{count, number}} workout this week',
  weekWorkoutCount_other: '{{count, number}} workouts this week',
} as const;
