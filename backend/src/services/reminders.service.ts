import { afterReminder } from '@turnout/shared';
import { eq, lte, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { events } from '../db/schema';
import type { Context } from './context';
import { findInvitees } from './noticeRows';
import { storeNotices } from './outbox.service';

const EVENTS_PER_RUN = 200;

/** Stores one event's due reminder or nudge and moves its plan on. False when none is due. */
async function storeNext(tx: Database, now: number): Promise<boolean> {
  const [event] = await tx
    .select()
    .from(events)
    .where(or(lte(events.remindAt, now), lte(events.nudgeAt, now)))
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (!event) return false;

  const isThisEvent = eq(events.id, event.id);
  const kind = event.remindAt !== null && event.remindAt <= now ? 'reminder' : 'nudge';
  const plan = kind === 'reminder' ? afterReminder(event.meetAt, now) : { nudgeAt: null };
  await tx.update(events).set(plan).where(isThisEvent);
  if (event.status === 'canceled' || event.start <= now) return true;

  const invitees = await findInvitees(tx, isThisEvent);
  const about = { teamId: event.teamId, eventId: event.id, kind, details: {} } as const;
  await storeNotices(
    tx,
    invitees
      .filter(({ reply }) => kind === 'reminder' || reply === null)
      .map(({ profileId, userId }) => ({ ...about, profileId, userId })),
    now,
  );
  return true;
}

export async function storeReminders({ db, clock }: Context): Promise<void> {
  // A transaction for each event, so that replies to the others never wait.
  for (let stored = 0; stored < EVENTS_PER_RUN; stored += 1) {
    if (!(await db.transaction((tx) => storeNext(tx, clock.now().getTime())))) return;
  }
}
