import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { loadSettings } from '../config/settings';
import type { Engine } from '../db/engine';
import { migrate } from '../db/migrations';
import { openDatabase } from '../db/open';
import { selectRows } from '../db/rawRows';
import { createLogger } from '../utils/logger';
import { temporaryFolder } from './support/scratch';

const dataDir = temporaryFolder();
let engine: Engine;

beforeAll(async () => {
  fs.chmodSync(dataDir, 0o755);
  engine = await openDatabase(loadSettings({ DATA_DIR: dataDir }), createLogger('silent'));
  await engine.db.execute(sql`create table scores (goals int)`);
});

afterAll(async () => {
  await engine.close();
  fs.rmSync(dataDir, { recursive: true });
});

test('the data folder is for its owner only', () => {
  expect(fs.statSync(dataDir).mode & 0o777).toBe(0o700);
});

test('a commit is synced to the disk before it returns, and a read syncs nothing', async () => {
  const fsync = jest.spyOn(fs, 'fsyncSync');
  await engine.db.execute(sql`insert into scores values (3)`);
  const walFiles = fs
    .readdirSync(`${dataDir}/database/pg_wal`)
    .map((name) => fs.statSync(`${dataDir}/database/pg_wal/${name}`).ino);
  expect(walFiles).toContain(fs.fstatSync(fsync.mock.lastCall![0]).ino);

  fsync.mockClear();
  await engine.db.execute(sql`select * from scores`);
  expect(fsync).not.toHaveBeenCalled();
  fsync.mockRestore();
});

test('upkeep gives back the room of deleted rows', async () => {
  const size = async () =>
    (
      await selectRows<{ bytes: number }>(
        engine.db,
        sql`select pg_relation_size('scores')::int as bytes`,
      )
    )[0]!.bytes;
  await engine.db.execute(sql`insert into scores select generate_series(1, 10000)`);
  await engine.db.execute(sql`delete from scores`);
  expect(await size()).toBeGreaterThan(100_000);
  await engine.maintain();
  expect(await size()).toBe(0);
});

test('data from a newer release is refused', async () => {
  await engine.db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('next', 9999999999999)`,
  );
  await expect(migrate(engine.db)).rejects.toThrow('newer release');
});
