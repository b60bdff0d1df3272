import path from 'node:path';
import { check, lock, type CheckOptions } from 'proper-lockfile';
import type { Logger } from '../utils/logger';
import { OperatorError } from '../utils/operatorError';

/** A holder renews its lock every two seconds; one left by a crash is taken over after this long. */
const STALE_MS = 10_000;
const RETRY_MS = 250;

function lockOptions(dataDir: string): CheckOptions {
  return { lockfilePath: path.join(dataDir, 'database.lock'), stale: STALE_MS };
}

export function isFolderLocked(dataDir: string): Promise<boolean> {
  return check(dataDir, lockOptions(dataDir));
}

/** Two processes on one embedded database would each lose the other's rows. */
export async function lockFolder(dataDir: string, log: Logger): Promise<() => Promise<void>> {
  try {
    return await lock(dataDir, {
      ...lockOptions(dataDir),
      update: 2000,
      retries: { retries: (STALE_MS + 3000) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
      onCompromised: (err) => {
        log.fatal({ err }, 'Lost the lock on the data folder; stopping before data is damaged');
        process.exit(1);
      },
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new OperatorError(
      `The data folder ${dataDir} is in use by another Turnout process. ` +
        'Stop that one, or set DATA_DIR to another folder.',
    );
  }
}
