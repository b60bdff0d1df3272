import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../config/paths';
import { OperatorError } from '../utils/operatorError';
import type { Database } from './database';
import { selectRows } from './rawRows';

/** Any number that no other program on the same database locks. This one spells "turn". */
const MIGRATION_LOCK = 0x7475726e;

/** Holds socket events that are too large for NOTIFY, for seconds. No part of the product's data. */
export const SOCKET_RELAY_TABLE = 'relay.socket_events';

/** The migrations of this release, oldest first. One is known by its `folderMillis`. */
export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
}

/** The last migration that ran, or 0. */
export async function schemaVersion(db: Database): Promise<number> {
  const [row] = await selectRows<{ version: string | null }>(
    db,
    sql`select max(created_at)::text as version from drizzle.__drizzle_migrations`,
  );
  return Number(row?.version ?? 0);
}

export function refuseNewerSchema(version: number): void {
  if (knownMigrations().every((migration) => migration.folderMillis < version)) {
    throw new OperatorError(
      'This data was written by a newer release of Turnout. Upgrade Turnout to use it.',
    );
  }
}

/**
 * Brings the schema up to `target`, all or nothing. Drizzle's own migrator can neither stop at a
 * version, which restoring an older backup needs, nor take a lock, so this keeps only its table.
 */
export async function migrate(db: Database, target = Infinity): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${sql.raw(String(MIGRATION_LOCK))})`);
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(sql`create table if not exists drizzle.__drizzle_migrations
      (id serial primary key, hash text not null, created_at bigint)`);
    await tx.execute(sql`create schema if not exists relay`);
    await tx.execute(sql`create table if not exists ${sql.raw(SOCKET_RELAY_TABLE)}
      (id bigserial primary key, created_at timestamptz default now(), payload bytea)`);
    const version = await schemaVersion(tx);
    refuseNewerSchema(version);
    for (const { sql: statements, hash, folderMillis } of knownMigrations()) {
      if (folderMillis <= version || folderMillis > target) continue;
      for (const statement of statements) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at)
        values (${hash}, ${folderMillis})`);
    }
  });
}
