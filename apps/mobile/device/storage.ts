import { createMMKV } from 'react-native-mmkv';

import type { Services } from '@/services';

/** A write of this many characters grows the file by megabytes; Android backs up 25 MB at most. */
const TRIM_THRESHOLD_LENGTH = 1_000_000;
/** Larger than a memory page, which is 4 or 16 KB. */
const FILLER_LENGTH = 64 * 1024;

export function createStorageServices(): Pick<Services, 'storage' | 'eraseStorage'> {
  // The default strategy discards every key when one byte of the file is corrupt.
  const mmkv = createMMKV({ id: 'diary', recoveryStrategy: 'recover-on-error' });

  return {
    storage: {
      get: key => mmkv.getString(key),
      set: (key, value) => {
        mmkv.set(key, value);
        if (value.length >= TRIM_THRESHOLD_LENGTH) mmkv.trim();
      },
      delete: key => {
        // Unlike `set`, `remove` reports a failed write only through its result.
        if (mmkv.contains(key) && !mmkv.remove(key)) {
          throw new Error(`Failed to remove key "${key}" from MMKV.`);
        }
      },
    },

    // Not `deleteMMKV`: it frees the native instance, which the library's AppState listeners
    // go on calling. `clearAll` truncates the file to one page; the filler overwrites that page.
    eraseStorage: () => {
      mmkv.clearAll();
      mmkv.set('filler', ' '.repeat(FILLER_LENGTH));
      mmkv.clearAll();
    },
  };
}
