import type { SQL } from 'drizzle-orm';
import type { Database } from './database';

/** Rows of hand-written SQL. Both drivers answer `{ rows }`, but their common type does not say so. */
export async function selectRows<Row>(db: Database, query: SQL): Promise<Row[]> {
  const result = (await db.execute(query)) as { rows: Row[] };
  return result.rows;
}
