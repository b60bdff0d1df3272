import { sql } from 'drizzle-orm';
import type { Context } from './context';

export async function databaseAnswers({ db, log }: Context): Promise<boolean> {
  try {
    await db.execute(sql`select 1`);
    return true;
  } catch (err) {
    log.warn({ err }, 'The database does not answer');
    return false;
  }
}
