import type { NoticeKind } from '@turnout/shared';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { profiles, users } from './accounts';
import { instant } from './columns';
import { events } from './events';
import { teams } from './teams';

export interface NoticeDetails {
  /** Of a reschedule. */
  before?: { start: number; meetAt: number; end: number; place: string };
  /** How many events of a series this one notice stands for. */
  eventCount?: number;
}

const addressColumns = {
  eventId: uuid()
    .notNull()
    .references(() => events.id),
  /** Whom it is about. */
  profileId: uuid()
    .notNull()
    .references(() => profiles.id),
  /** Who gets it. */
  userId: uuid()
    .notNull()
    .references(() => users.id),
};

/** The outbox, the in-app list and the record of delivery in one. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    ...addressColumns,
    kind: text().$type<NoticeKind>().notNull(),
    details: jsonb().$type<NoticeDetails>().notNull(),
    createdAt: instant().notNull(),
    /** The next try, or the end of a claim; null once nothing is left to do. */
    dueAt: instant(),
    attempts: integer().notNull().default(0),
    pushedAt: instant(),
    mailOutcome: text().$type<'sent' | 'refused' | 'dropped'>(),
  },
  (table) => [
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index().on(table.userId, table.createdAt),
  ],
);

export const replyTokens = pgTable(
  'reply_tokens',
  { token: text().primaryKey(), ...addressColumns },
  (table) => [unique().on(table.eventId, table.profileId, table.userId)],
);
