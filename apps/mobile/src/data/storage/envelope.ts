import { isRecord } from './shapeChecks';

const STORAGE_FORMAT_VERSION = 1;

export class NewerFormatError extends Error {}

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Throws `NewerFormatError` if a later release wrote `text`, and another error if it is corrupt. */
export function parseEnvelope(text: string): unknown {
  const envelope: unknown = JSON.parse(text);
  if (!isRecord(envelope) || typeof envelope.version !== 'number') {
    throw new TypeError('Stored value has no numeric version');
  }
  if (envelope.version > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored version ${envelope.version} is above supported version ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return envelope.data;
}
