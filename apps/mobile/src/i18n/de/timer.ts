import type { timer as english } from '../en/timer';
import type { Translation } from '../Translation';

export const timer: Translation<typeof english> = {
  restTimer: 'Pausentimer',
  title: 'Pause',
  restSuffix: 'Pause',
  pausedSuffix: 'angehalten',
  ofTotal: 'von {{total}}',
  done: 'Pause vorbei',
  alertBody: 'Zeit für den nächsten Satz.',
  upNext: 'Als Nächstes',
  presets: 'Zeiten',
  start: 'Starten',
  pause: 'Anhalten',
  resume: 'Fortsetzen',
  reset: 'Zurücksetzen',
  stop: 'Beenden',
  adjustLabel: '{{seconds}} s',
  notificationHint:
    'Mitteilungen sind aus. Der Timer klingelt daher nur, solange Chalkmark geöffnet ist.',
  exactAlarmHint:
    'Erlaube „Wecker und Erinnerungen“, sonst kommt das Signal bei gesperrtem Handy eventuell zu spät.',
};
