import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from '../utils/logger';
import { OperatorError } from '../utils/operatorError';
import type { Database } from './database';
import type { Engine } from './engine';

const over = (client: Pool | PoolClient): Database => drizzle({ client, casing: 'snake_case' });

/**
 * Drizzle never gives a connection back when `begin` fails on it, so every restart of PostgreSQL
 * would shrink the pool for good. This takes and returns the connection itself.
 */
function pooledDatabase(pool: Pool): Database {
  const db = over(pool);
  const byConnection = new WeakMap<PoolClient, Database>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const connection = byConnection.get(client) ?? over(client);
      byConnection.set(client, connection);
      return await connection.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function openPostgres(url: string, log: Logger): Promise<Engine> {
  const pool = new Pool({
    connectionString: url,
    application_name: 'turnout',
    max: 20,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // An `error` that nobody hears ends the process, and the pool listens only to idle clients.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  // The pool repeats what the listener above has logged.
  pool.on('error', () => undefined);

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the database in DATABASE_URL: ${message || code}`);
  }
  return {
    db: pooledDatabase(pool),
    pool,
    // A server vacuums and checkpoints by itself.
    maintain: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
