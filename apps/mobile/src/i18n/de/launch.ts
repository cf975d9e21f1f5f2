import type { launch as english } from '../en/launch';
import type { Translation } from '../Translation';

export const launch: Translation<typeof english> = {
  crashTitle: 'Etwas ist schiefgelaufen',
  crashMessage:
    'Chalkmark konnte diese Ansicht nicht anzeigen. Aus deinem Tagebuch wurde nichts gelöscht.',
  carryOn: 'Weitermachen',
  updateTitle: 'Chalkmark aktualisieren',
  updateMessage:
    'Dieses Tagebuch stammt aus einer neueren Version von Chalkmark. Aktualisiere die App, um es zu öffnen. Es wurde nichts verändert.',
  erasingTitle: 'Alle Daten werden gelöscht',
  erasingMessage: 'Das dauert nur einen Moment.',
  erasingFailed:
    'Einige Daten konnten nicht gelöscht werden. Starte dein Handy neu und versuche es erneut.',
};
