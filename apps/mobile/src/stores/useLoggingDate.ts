import { useEffect, useState } from 'react';

import { postponePlan } from '@/domain/edits/planning';
import type { LocalDate } from '@/domain/model';
import { isWorkoutInProgress } from '@/domain/workoutProgress';

import { useStores } from './StoresContext';

/**
 * The date that a screen logs to. One that was opened on a workout in progress moves to today
 * once the clock ends that workout. One that was opened on an old workout stays there.
 */
export function useLoggingDate(initialDate: LocalDate): LocalDate {
  const { clockStore, diaryStore } = useStores();
  const [date, setDate] = useState(initialDate);

  useEffect(() => {
    const isInProgress = (): boolean =>
      isWorkoutInProgress(diaryStore.getState().diary, date, clockStore.getState().now);
    if (!isInProgress()) return;
    return clockStore.subscribe(({ today }) => {
      if (isInProgress()) return;
      diaryStore.getState().actions.applyEdit(context => postponePlan(context, date, today));
      setDate(today);
    });
  }, [clockStore, diaryStore, date]);

  return date;
}
