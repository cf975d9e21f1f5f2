import type { share as english } from '../en/share';
import type { Translation } from '../Translation';

export const share: Translation<typeof english> = {
  saveImage: 'Bild speichern',
  saved: 'Bild in deinen Fotos gespeichert',
  denied:
    'Chalkmark darf keine Fotos hinzufügen. Erlaube es in den Systemeinstellungen oder nutze „Teilen“.',
  failed: 'Das Bild konnte nicht erstellt werden. Versuche es erneut.',
  totals: { volume: 'Gesamtvolumen', reps: 'Mit Eigengewicht', duration: 'Gesamtzeit' },
};
