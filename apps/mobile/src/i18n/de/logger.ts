import type { logger as english } from '../en/logger';
import type { Translation } from '../Translation';

export const logger: Translation<typeof english> = {
  addSet: 'Satz hinzufügen',
  exerciseHistory: 'Übungsverlauf',
  lastTime: 'Letztes Mal',
  useValues: '{{values}} übernehmen',
  firstSession:
    'Dein erstes Mal. Gib unten Gewicht und Wiederholungen ein. Für einen Satz mit Eigengewicht bleibt das Gewicht leer.',
  firstCardioSession:
    'Dein erstes Mal. Gib unten die Dauer ein. Strecke und Kalorien sind optional.',
  oneRepMax: '1RM {{weight}}',
  editHint: 'Bearbeiten oder löschen',
  setDeleted: 'Satz gelöscht',
  cardioLogDeleted: 'Ausdauereintrag gelöscht',
  moreFields: 'Warm-up, RPE',
  rpe: 'RPE',
  minutes: 'Minuten',
  seconds: 'Sekunden',
  platesPerSide: 'Pro Seite: {{plates}}',
  emptyBar: 'Nur die Stange',
  cannotLoad: 'Nicht genau steckbar. Nimm {{weight}}',
  repsForRecord_one: '{{count, number}} Wdh. für einen Rekord',
  repsForRecord_other: '{{count, number}} Wdh. für einen Rekord',
  addNote: 'Notiz zur Übung hinzufügen',
  editNote: 'Notiz zur Übung bearbeiten',
  notePlaceholder: 'Sitzhöhe, Griff … Wird jedes Mal angezeigt.',
};
