export const picker = {
  searchOrCreate: 'Search or create',
  create: 'Create “{{name}}”',
  newExercise: 'New exercise',
  manageBodyParts: 'Manage body parts',
  emptyMessage: 'Type an exercise’s name above to create it, or set up your body parts first.',
} as const;
