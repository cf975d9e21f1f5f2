export const calculator = {
  estimatedOneRepMax: 'Estimated 1RM',
  repMax: '{{reps, number}}RM',
  percentage: '{{percentage, number}}%',
} as const;
