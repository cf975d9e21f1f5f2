import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { getRemainingSec, getRunningEndsAt, type TimerState } from '@/domain/timer';
import { useIsForeground } from '@/stores/clockHooks';

const SECOND_MS = 1000;

/** Renders its component once per second of `timer`, and only while that component is visible. */
export function useRemainingSec(timer: TimerState): number {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const endsAt = isFocused && isForeground ? getRunningEndsAt(timer) : null;

  function subscribeToTicks(notifyTick: () => void): () => void {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const handleTick = (): void => {
      notifyTick();
      const remainingMs = endsAt === null ? 0 : endsAt - Date.now();
      if (remainingMs > 0) timeout = setTimeout(handleTick, remainingMs % SECOND_MS || SECOND_MS);
    };
    handleTick();
    return () => clearTimeout(timeout);
  }

  return useSyncExternalStore(subscribeToTicks, () => getRemainingSec(timer, Date.now()));
}
