import type { history as english } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof english> = {
  monthWorkoutCount_one: '{{count, number}} Training im {{month}}',
  monthWorkoutCount_other: '{{count, number}} Trainings im {{month}}',
  previous: {
    month: 'Vorheriger Monat',
    year: 'Vorheriges Jahr',
  },
  next: {
    month: 'Nächster Monat',
    year: 'Nächstes Jahr',
  },
  chooseMonth: 'Monat wählen',
  trainingDay: '{{day}}, Trainingstag',
  noWorkout: 'Kein Training an diesem Tag',
  addWorkout: 'Training hinzufügen',
  repeatToday: 'Heute wiederholen',
  move: 'Auf anderen Tag verschieben',
  moved: 'Training auf den {{day}} verschoben',
  mergeTitle: 'Beide Trainings zusammenführen?',
  mergeMessage: 'Am {{day}} gibt es schon ein Training. Sätze und Notiz werden dort angehängt.',
  merge: 'Zusammenführen',
  workoutDeleted: 'Training gelöscht',
  editSession: '{{day}} bearbeiten',
  noSessionsTitle: 'Noch keine Einheiten',
  noSessionsMessage: 'Hier erscheint jede Einheit dieser Übung, die neueste zuerst.',
  logFirstSession: 'Erste Einheit eintragen',
};
