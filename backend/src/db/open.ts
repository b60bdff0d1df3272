import fs from 'node:fs';
import type { Settings } from '../config/settings';
import type { Logger } from '../utils/logger';
import { OperatorError } from '../utils/operatorError';
import { openEmbedded } from './embedded';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { openPostgres } from './postgres';

export function prepareDataDir(dataDir: string): void {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    fs.chmodSync(dataDir, 0o700);
  } catch (error) {
    throw new OperatorError(`DATA_DIR cannot be used: ${(error as Error).message}`);
  }
}

/** The engine that the settings name, with its schema as it was left. */
export function connect(settings: Settings, log: Logger): Promise<Engine> {
  prepareDataDir(settings.dataDir);
  return settings.databaseUrl
    ? openPostgres(settings.databaseUrl, log)
    : openEmbedded(settings.dataDir, log);
}

export async function openDatabase(settings: Settings, log: Logger): Promise<Engine> {
  const engine = await connect(settings, log);
  try {
    await migrate(engine.db);
    return engine;
  } catch (error) {
    await engine.close();
    throw error;
  }
}
