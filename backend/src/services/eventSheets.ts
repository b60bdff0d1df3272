import type { Category, NoticeKind } from '@turnout/shared';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { perDatabase } from '../db/perDatabase';
import { memberships, replies, type events, type NoticeDetails } from '../db/schema';
import type { NewNotice } from './outbox.service';

export type EventRow = typeof events.$inferSelect;
export type ReplyRow = typeof replies.$inferSelect;
export type Member = typeof memberships.$inferSelect;

/** An event with everything that the rules for its replies need. */
export interface EventSheet {
  event: EventRow;
  /** The team's active members. */
  members: Member[];
  replies: ReplyRow[];
}

export const invites = (event: Pick<EventRow, 'groups'>, category: Category): boolean =>
  event.groups.some((group) => group === category);

export const invitedOf = ({ event, members }: EventSheet): Member[] =>
  members.filter((member) => invites(event, member.category));

const membersOfTeam = perDatabase((db) =>
  db
    .select()
    .from(memberships)
    .where(and(eq(memberships.teamId, sql.placeholder('teamId')), eq(memberships.status, 'active')))
    .prepare('members_of_team'),
);

const repliesToEvents = perDatabase((db) =>
  db
    .select()
    .from(replies)
    .where(sql`${replies.eventId} = any(${sql.placeholder('ids')})`)
    .prepare('replies_to_events'),
);

export function activeMembers(db: Database, teamId: string): Promise<Member[]> {
  return membersOfTeam(db).execute({ teamId });
}

/** Before a write, lock the events in an earlier statement: a lock's own statement reads stale replies. */
export async function loadSheets(
  db: Database,
  teamId: string,
  rows: EventRow[],
): Promise<EventSheet[]> {
  const members = await activeMembers(db, teamId);
  const sheets = new Map<string, EventSheet>(
    rows.map((event) => [event.id, { event, members, replies: [] }]),
  );
  for (const reply of await repliesToEvents(db).execute({ ids: [...sheets.keys()] })) {
    sheets.get(reply.eventId)?.replies.push(reply);
  }
  return [...sheets.values()];
}

export function noticesFor(
  members: Member[],
  event: EventRow,
  kind: NoticeKind,
  details: NoticeDetails = {},
): NewNotice[] {
  return members.flatMap(({ userId, profileId }) =>
    userId ? [{ teamId: event.teamId, eventId: event.id, profileId, userId, kind, details }] : [],
  );
}
