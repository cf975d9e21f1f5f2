/** Synchronous key-value storage. `set` and `delete` throw on failure and leave the old value. */
export type KeyValueStorage = {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
};
