import { useStore } from 'zustand';

import type { LocalDate } from '@/domain/model';
import { isWorkoutInProgress } from '@/domain/workoutProgress';

import type { ClockState } from './createStores';
import { useDiary } from './diaryHooks';
import { useStores } from './StoresContext';

export function useClock<Selection>(select: (clock: ClockState) => Selection): Selection {
  return useStore(useStores().clockStore, select);
}

export function useToday(): LocalDate {
  return useClock(clock => clock.today);
}

export function useIsForeground(): boolean {
  return useClock(clock => clock.isForeground);
}

export function useIsWorkoutInProgress(date: LocalDate): boolean {
  const diary = useDiary();
  return useClock(clock => isWorkoutInProgress(diary, date, clock.now));
}
