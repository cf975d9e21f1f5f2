import type { metrics as english } from '../en/metrics';
import type { Translation } from '../Translation';

export const metrics: Translation<typeof english> = {
  oneRepMax: 'Bestes 1RM',
  weight: 'Top-Gewicht',
  volume: 'Volumen',
  reps: 'Wdh.',
  duration: 'Dauer',
  distance: 'Strecke',
  pace: 'Tempo',
  calories: 'Kalorien',
};
