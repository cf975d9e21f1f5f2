import type { Services } from '@/services';
import type { KeyValueStorage } from '@/services/storage';

import { isFaultEnabled } from '../faults';

type StorageServices = Pick<Services, 'storage' | 'eraseStorage'>;

/** A `Map` has this shape too. */
type StorageBackend = KeyValueStorage & { clear: () => void };

export const LOCAL_STORAGE_BACKEND: StorageBackend = {
  get: key => localStorage.getItem(getLocalStorageKey(key)) ?? undefined,
  set: (key, value) => localStorage.setItem(getLocalStorageKey(key), value),
  delete: key => localStorage.removeItem(getLocalStorageKey(key)),
  clear() {
    const keys = Object.keys(localStorage).filter(key => key.startsWith(getLocalStorageKey('')));
    for (const key of keys) localStorage.removeItem(key);
  },
};

/** Other projects served on the same port share this origin's storage. */
export function getLocalStorageKey(key: string): string {
  return `chalkmark.${key}`;
}

function assertWritable(): void {
  if (isFaultEnabled('failWrites')) throw new Error('The failWrites fault is enabled');
}

export function createStorageServices(backend: StorageBackend): StorageServices {
  return {
    storage: {
      get: key => backend.get(key),
      set(key, value) {
        assertWritable();
        backend.set(key, value);
      },
      delete(key) {
        assertWritable();
        backend.delete(key);
      },
    },
    eraseStorage() {
      assertWritable();
      backend.clear();
    },
  };
}
