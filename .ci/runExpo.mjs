import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');

/** Runs one of the `expo` package's executables in the phone app, and returns its standard output. */
export function runExpo(executableName, args) {
  const executablePath = createRequire(import.meta.url).resolve(`expo/bin/${executableName}`);
  return execFileSync(process.execPath, [executablePath, ...args], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
