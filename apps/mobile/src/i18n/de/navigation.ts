import type { navigation as english } from '../en/navigation';
import type { Translation } from '../Translation';

export const navigation: Translation<typeof english> = {
  Today: 'Heute',
  BodyParts: 'Körperpartien',
  History: 'Verlauf',
  Graphs: 'Diagramme',
  Calculator: 'RM-Rechner',
  Settings: 'Einstellungen',
  back: 'Zurück',
  openMenu: 'Menü öffnen',
  closeMenu: 'Menü schließen',
  weekWorkoutCount_one: '{{count, number}} Training diese Woche',
  weekWorkoutCount_other: '{{count, number}} Trainings diese Woche',
};
