import { inBatches } from '../db/batches';
import type { Database } from '../db/database';
import { notices } from '../db/schema';

export type NewNotice = Pick<
  typeof notices.$inferInsert,
  'teamId' | 'eventId' | 'profileId' | 'userId' | 'kind' | 'details'
>;

/** Call it in the transaction of the change, so that neither exists without the other. */
export async function storeNotices(tx: Database, list: NewNotice[], now: number): Promise<void> {
  await inBatches(list, (batch) =>
    tx.insert(notices).values(batch.map((notice) => ({ ...notice, createdAt: now, dueAt: now }))),
  );
}
