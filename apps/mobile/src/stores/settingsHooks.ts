import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { useStores } from './StoresContext';

export function useSettings(): Settings {
  return useStore(useStores().settingsStore);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useStores().settingsStore.setState;
}
