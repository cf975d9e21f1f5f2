import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const COVERED_SCREEN_DELAY_MS = 400;

const deferredListeners = new Set<() => void>();
let deferralTimeout: ReturnType<typeof setTimeout> | undefined;

/** One timeout serves all listeners, so that React renders their components together. */
function deferListener(listener: () => void): void {
  deferredListeners.add(listener);
  clearTimeout(deferralTimeout);
  deferralTimeout = setTimeout(() => {
    deferredListeners.forEach(notifyChange => notifyChange());
    deferredListeners.clear();
  }, COVERED_SCREEN_DELAY_MS);
}

/**
 * Like zustand's `useStore`, except that a covered screen is notified after a delay, or when it
 * regains focus. Its render is then not part of a tap on the screen above it.
 */
export function useScreenStore<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  const navigation = use(NavigationContext);

  function subscribeToStore(notifyChange: () => void): () => void {
    const removeFocusListener = navigation?.addListener('focus', notifyChange);
    const removeStoreListener = store.subscribe(() => {
      if (!navigation || navigation.isFocused()) notifyChange();
      else deferListener(notifyChange);
    });
    return () => {
      deferredListeners.delete(notifyChange);
      removeFocusListener?.();
      removeStoreListener();
    };
  }

  return useSyncExternalStore(subscribeToStore, () => select(store.getState()));
}
