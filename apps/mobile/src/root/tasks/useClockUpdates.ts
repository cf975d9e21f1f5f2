import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/stores/StoresContext';

const MINUTE_MS = 60_000;

/** Advances the clock store on each whole minute, midnight included, and tracks the app state. */
export function useClockUpdates(): void {
  const { clockStore } = useStores();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function updateClock(): void {
      const now = Date.now();
      // An "inactive" app, such as one under Control Centre, is shown no notification by iOS.
      clockStore.setState({ now, isForeground: AppState.currentState !== 'background' });
      clearTimeout(timeout);
      timeout = setTimeout(updateClock, MINUTE_MS - (now % MINUTE_MS));
    }

    updateClock();
    const subscription = AppState.addEventListener('change', updateClock);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [clockStore]);
}
