import { useEffect } from 'react';
import { AppState } from 'react-native';

import { readClock } from '@/stores/createStores';
import { useStores } from '@/stores/StoresContext';

const MINUTE_MS = 60_000;

/** Advances the clock store on each whole minute, midnight included, and tracks the app state. */
export function useClockUpdates(): void {
  const { clockStore } = useStores();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function updateClock(): void {
      // An "inactive" app, such as one under Control Centre, is shown no notification by iOS.
      clockStore.setState(readClock(AppState.currentState !== 'background'));
      clearTimeout(timeout);
      timeout = setTimeout(updateClock, MINUTE_MS - (clockStore.getState().now % MINUTE_MS));
    }

    updateClock();
    const subscription = AppState.addEventListener('change', updateClock);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clockStore]);
}
