import { MemoryStorage } from '../../fakes/MemoryStorage';
import frozenValues from '../../fixtures/storage-v1.json';

export const STORAGE_KEYS = Object.keys(frozenValues);

/** `envelopes` holds the parsed JSON value of each key. */
export function createStorageFromEnvelopes(envelopes: Record<string, unknown>) {
  const entries = Object.entries(envelopes).map(([key, value]) => [key, JSON.stringify(value)]);
  return new MemoryStorage(Object.fromEntries(entries));
}

/** A version 1 store that has a value under every key. */
export function createFrozenStorage() {
  return createStorageFromEnvelopes(frozenValues);
}
