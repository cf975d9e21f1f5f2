import type { routines as english } from '../en/routines';
import type { Translation } from '../Translation';

export const routines: Translation<typeof english> = {
  repeatTitle: 'Training wiederholen',
  repeatCaption: 'Die Sätze werden zum Eintragen geplant',
  routines: 'Routinen',
  recentWorkouts: 'Letzte Trainings',
  daysAgo_one: 'vor {{count, number}} Tag',
  daysAgo_other: 'vor {{count, number}} Tagen',
  saveAsRoutine: 'Als Routine speichern',
  saved: 'Routine gespeichert. Du findest sie bei Heute unter „Andere …“.',
  howToSave:
    'Mit der Schaltfläche rechts speicherst du ein Training als Routine mit eigenem Namen.',
  edit: '{{name}} bearbeiten',
  rename: 'Routine umbenennen',
  emptyMessage: 'Jede Übung, die du hinzufügst, wird mit den Sätzen ihrer letzten Einheit geplant.',
};
