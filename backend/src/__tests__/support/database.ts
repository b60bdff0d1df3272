import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { Client } from 'pg';
import { embeddedEngine } from '../../db/embedded';
import type { Engine } from '../../db/engine';
import { knownMigrations, migrate } from '../../db/migrations';

const CACHE_DIR = path.resolve(__dirname, '../../../../node_modules/.cache/turnout');

async function migratedDump(): Promise<Blob> {
  const key = createHash('sha256')
    .update(JSON.stringify(knownMigrations()))
    .update(fs.readFileSync(require.resolve('../../db/migrations'), 'utf8'))
    .digest('hex');
  const file = path.join(CACHE_DIR, `${key.slice(0, 16)}.tar`);
  if (!fs.existsSync(file)) {
    const client = await PGlite.create();
    await migrate(embeddedEngine(client).db);
    await client.exec('checkpoint');
    const dump = await client.dumpDataDir('none');
    await client.close();
    // Written aside first, since other test processes may be looking for the same file.
    const draft = `${file}.${randomUUID()}`;
    fs.mkdirSync(CACHE_DIR, { recursive: true });
    fs.writeFileSync(draft, new Uint8Array(await dump.arrayBuffer()));
    fs.renameSync(draft, file);
  }
  return new Blob([fs.readFileSync(file)]);
}

/** The embedded engine, in memory, from a migrated dump that is made once. */
export async function memoryEngine(): Promise<Engine> {
  return embeddedEngine(await PGlite.create({ loadDataDir: await migratedDump() }));
}

export interface ServerDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createServerDatabase(serverUrl: string): Promise<ServerDatabase> {
  async function administer(statement: string): Promise<void> {
    const client = new Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `turnout_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
