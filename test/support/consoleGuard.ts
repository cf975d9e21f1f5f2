import { format } from 'node:util';

// The drawer library still uses this deprecated React Native API.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

const messages: string[] = [];

function recordMessage(...args: unknown[]) {
  const message = format(...args);
  if (!LIBRARY_WARNING_PATTERN.test(message)) messages.push(message);
}

/** Returns the errors and warnings logged so far. Any that a test does not take fail it. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

// Not in a hook, because libraries also warn while they are imported.
jest.spyOn(console, 'error').mockImplementation(recordMessage);
jest.spyOn(console, 'warn').mockImplementation(recordMessage);

afterEach(() => expect(takeConsoleMessages()).toEqual([]));
