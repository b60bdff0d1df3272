import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Expo's CLI calls home unless it is told not to. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function inRoot(...parts) {
  return path.join(ROOT, ...parts);
}

/** Progress goes to stderr, which leaves stdout to the server's log and to `npm pack --json`. */
export function say(message) {
  process.stderr.write(`${message}\n`);
}

/** Runs npm in the project's root, and ends this process if it fails. */
export function npm(...args) {
  const { status } = spawnSync('npm', args, {
    cwd: ROOT,
    stdio: ['inherit', 2, 2],
    env: { ...process.env, ...EXPO_ENV },
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
