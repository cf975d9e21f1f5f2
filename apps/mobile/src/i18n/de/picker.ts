import type { picker as english } from '../en/picker';
import type { Translation } from '../Translation';

export const picker: Translation<typeof english> = {
  searchOrCreate: 'Suchen oder anlegen',
  create: '„{{name}}“ anlegen',
  newExercise: 'Neue Übung',
  manageBodyParts: 'Körperpartien verwalten',
  emptyMessage:
    'Tippe oben den Namen einer Übung ein, um sie anzulegen, oder richte zuerst deine Körperpartien ein.',
};
