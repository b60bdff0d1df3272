import type { Pool } from 'pg';
import type { Database } from './database';

/** An open, migrated database, on either engine. */
export interface Engine {
  db: Database;
  /** Only on a PostgreSQL server, where other processes may share the database. */
  pool?: Pool;
  /** The upkeep that the engine does not do by itself. */
  maintain(): Promise<void>;
  close(): Promise<void>;
}
