import { and, arrayContains, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { events, memberships, notices, replies, teams, users } from '../db/schema';
import type { NoticeSubject } from '../views/noticeText';

const NOTICES_PER_LIST = 100;

export interface NoticeRow extends NoticeSubject {
  id: string;
  event: typeof events.$inferSelect;
  profileId: string;
  userId: string;
  email: string;
  createdAt: number;
  repliedAt: number | null;
  isInvited: boolean;
}

export interface InviteeRow extends Omit<NoticeSubject, 'kind' | 'details'> {
  event: typeof events.$inferSelect;
  profileId: string;
  userId: string;
}

const subjectColumns = {
  event: events,
  team: { name: teams.name, timeZone: teams.timeZone },
  reply: { answer: replies.answer, waitlistPos: replies.waitlistPos },
  profileId: memberships.profileId,
  userId: users.id,
};
const isActiveMember = and(eq(memberships.teamId, events.teamId), eq(memberships.status, 'active'));
const isInvited = arrayContains(events.groups, sql`array[${memberships.category}]`);
const isTheirReply = and(
  eq(replies.eventId, events.id),
  eq(replies.profileId, memberships.profileId),
);

/** Notices with the facts as they are now, newest first. Whoever left the team has none. */
export function findNotices(db: Database, where: SQL): Promise<NoticeRow[]> {
  return db
    .select({
      ...subjectColumns,
      id: notices.id,
      kind: notices.kind,
      details: notices.details,
      createdAt: notices.createdAt,
      email: users.email,
      repliedAt: replies.tappedAt,
      isInvited: sql<boolean>`${isInvited}`,
    })
    .from(notices)
    .innerJoin(events, eq(events.id, notices.eventId))
    .innerJoin(teams, eq(teams.id, events.teamId))
    .innerJoin(users, eq(users.id, notices.userId))
    .innerJoin(memberships, and(isActiveMember, eq(memberships.profileId, notices.profileId)))
    .leftJoin(replies, isTheirReply)
    .where(where)
    .orderBy(desc(notices.createdAt), notices.id)
    .limit(NOTICES_PER_LIST);
}

/** One row for each event and each invited player who has an account. */
export function findInvitees(db: Database, where: SQL | undefined): Promise<InviteeRow[]> {
  return db
    .select(subjectColumns)
    .from(events)
    .innerJoin(teams, eq(teams.id, events.teamId))
    .innerJoin(memberships, and(isActiveMember, isInvited))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(replies, isTheirReply)
    .where(where);
}
