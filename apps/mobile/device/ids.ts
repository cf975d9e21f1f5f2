import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

export function createId(): string {
  // Without `random`, uuid reads the global `crypto`, which Hermes lacks.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
