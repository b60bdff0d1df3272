import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../db/database';
import { isFolderLocked } from '../db/folderLock';
import { writeSnapshot } from '../db/snapshot';
import { OperatorError } from '../utils/operatorError';

// Only one process can open the embedded database, so `turnout backup` asks the running server for
// a snapshot. It asks through the data folder, which no one but its owner can reach: it makes the
// folder `ID.wanted`, and the server fills it and renames it `ID.done` or `ID.failed`.

const requestsFolder = (dataDir: string): string => path.join(dataDir, 'snapshots');

export async function answerSnapshotRequests(db: Database, dataDir: string): Promise<void> {
  const requests = requestsFolder(dataDir);
  if (!fs.existsSync(requests)) return;
  for (const name of fs.readdirSync(requests).filter((entry) => entry.endsWith('.wanted'))) {
    const request = path.join(requests, path.basename(name, '.wanted'));
    fs.renameSync(`${request}.wanted`, `${request}.working`);
    try {
      await writeSnapshot(db, `${request}.working`);
      fs.renameSync(`${request}.working`, `${request}.done`);
    } catch (error) {
      fs.renameSync(`${request}.working`, `${request}.failed`);
      throw error;
    }
  }
}

/** Has the running server write a snapshot to `folder`. False when no server holds the database. */
export async function requestSnapshot(dataDir: string, folder: string): Promise<boolean> {
  const request = path.join(requestsFolder(dataDir), randomUUID());
  fs.mkdirSync(`${request}.wanted`, { recursive: true });
  try {
    while (!fs.existsSync(`${request}.done`)) {
      if (fs.existsSync(`${request}.failed`)) {
        throw new OperatorError('The running server could not write the snapshot. See its log.');
      }
      if (!(await isFolderLocked(dataDir))) return false;
      await pause(100);
    }
    fs.renameSync(`${request}.done`, folder);
    return true;
  } finally {
    for (const state of ['wanted', 'working', 'done', 'failed']) {
      fs.rmSync(`${request}.${state}`, { recursive: true, force: true });
    }
  }
}
