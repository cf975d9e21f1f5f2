import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSettings } from '@/stores/settingsHooks';
import { useServices } from '@/stores/StoresContext';

/** A covered screen stays mounted, so the lock follows focus and not the component's lifetime. */
export function useWakeLockWhileFocused(): void {
  const { system } = useServices();
  const { keepAwake } = useSettings();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (keepAwake && isFocused) return system.acquireWakeLock();
  }, [system, keepAwake, isFocused]);
}
