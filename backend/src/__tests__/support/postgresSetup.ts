import { startPostgres, type PostgresCluster } from './postgresCluster';

export const run = globalThis as { postgres?: PostgresCluster };

/** Jest's global setup: a PostgreSQL server for the run, unless TEST_DATABASE_URL names one. */
export default async function setUp(): Promise<void> {
  if (process.env.TEST_DATABASE_URL) return;
  run.postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = run.postgres.url;
}
