import { createContext, use } from 'react';

import type { Services } from '@/services';

import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores must be called inside StoresContext');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
