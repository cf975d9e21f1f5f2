import type { calculator as english } from '../en/calculator';
import type { Translation } from '../Translation';

export const calculator: Translation<typeof english> = {
  estimatedOneRepMax: 'Geschätztes 1RM',
  repMax: '{{reps, number}}RM',
  percentage: '{{percentage, number}} %',
};
