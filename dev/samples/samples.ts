import { getLocalDate } from '@/domain/dates';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createStoredValues } from './createStoredValues';
import { generateDiary } from './generateDiary';

export type Sample = { name: string; label: string; workoutCount: number };

const SAMPLE_SEED = 7;

export const SAMPLES: readonly Sample[] = [
  { name: '1y', label: 'Sample of 1 year', workoutCount: 200 },
  { name: '10y', label: 'Sample of 10 years', workoutCount: 2000 },
];

export function findSample(name: string | null): Sample | undefined {
  return SAMPLES.find(sample => sample.name === name);
}

export function createSampleValues({ workoutCount }: Sample): Map<string, string> {
  const diary = generateDiary({ workoutCount, seed: SAMPLE_SEED, today: getLocalDate(Date.now()) });
  return createStoredValues(diary, DEFAULT_SETTINGS);
}
