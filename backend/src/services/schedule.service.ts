import { isoIn, type EventDetail, type EventRange, type TeamEvent } from '@turnout/shared';
import { and, asc, desc, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { perDatabase } from '../db/perDatabase';
import { acknowledgements, events, memberships, replies, teams } from '../db/schema';
import { notFound } from '../utils/errors';
import type { Actor, Context } from './context';
import { invitedOf, invites, loadSheets, type EventRow } from './eventSheets';
import {
  eventView,
  regularsAreAwaited,
  replyView,
  substitutesOpenAt,
  type TeamFacts,
} from './eventViews';

const countReplies = (condition: SQL): SQL<number> =>
  sql`(select count(*)::int from replies r where r.event_id = ${events.id} and ${condition})`;

const awaitsRegulars = sql<boolean>`case when ${teams.substitutesAfterRegulars} and 'regular' = any(${events.groups}) then exists (
  select from memberships m
  where m.team_id = ${events.teamId} and m.status = 'active' and m.category = 'regular'
    and not exists (select from replies r where r.event_id = ${events.id} and r.profile_id = m.profile_id)
) else false end`;

interface SeenEvent {
  event: EventRow;
  team: TeamFacts;
  view: TeamEvent;
}

/** Events as one person sees them, in one statement. Only their own teams' events can match. */
const seenEventsQuery = (name: string, where: SQL | undefined, order: SQL) =>
  perDatabase((db) =>
    db
      .select({
        event: events,
        team: {
          name: teams.name,
          timeZone: teams.timeZone,
          substitutesAfterRegulars: teams.substitutesAfterRegulars,
        },
        me: {
          profileId: memberships.profileId,
          name: memberships.name,
          category: memberships.category,
          joinedAt: memberships.joinedAt,
        },
        reply: replies,
        acknowledged: acknowledgements.sequence,
        goingCount: countReplies(sql`r.answer = 'going' and r.waitlist_pos is null`),
        waitlistCount: countReplies(sql`r.waitlist_pos is not null`),
        awaitsRegulars,
      })
      .from(events)
      .innerJoin(teams, eq(teams.id, events.teamId))
      .innerJoin(
        memberships,
        and(
          eq(memberships.teamId, events.teamId),
          eq(memberships.userId, sql.placeholder('userId')),
          eq(memberships.status, 'active'),
        ),
      )
      .leftJoin(
        replies,
        and(eq(replies.eventId, events.id), eq(replies.profileId, memberships.profileId)),
      )
      .leftJoin(
        acknowledgements,
        and(
          eq(acknowledgements.eventId, events.id),
          eq(acknowledgements.profileId, memberships.profileId),
        ),
      )
      .where(where)
      .orderBy(order, events.id)
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );

const inRange = and(
  gt(events.end, sql.placeholder('from')),
  lte(events.start, sql.placeholder('to')),
  eq(events.type, sql`coalesce(${sql.placeholder('type')}, ${events.type})`),
);
const inTeamRange = and(eq(events.teamId, sql.placeholder('teamId')), inRange);

const QUERIES = {
  byId: seenEventsQuery(
    'events_by_id',
    sql`${events.id} = any(${sql.placeholder('ids')})`,
    asc(events.start),
  ),
  oneTeam: {
    asc: seenEventsQuery('team_events', inTeamRange, asc(events.start)),
    desc: seenEventsQuery('team_events_desc', inTeamRange, desc(events.start)),
  },
  allTeams: {
    asc: seenEventsQuery('my_events', inRange, asc(events.start)),
    desc: seenEventsQuery('my_events_desc', inRange, desc(events.start)),
  },
};

async function eventsSeenBy(
  { db, clock }: Context,
  query: typeof QUERIES.byId,
  values: { userId: string; limit: number } & Record<string, unknown>,
): Promise<SeenEvent[]> {
  const now = clock.now().getTime();
  const rows = await query(db).execute(values);
  return rows.map((row) => {
    const { event, team, me } = row;
    const isInvited = invites(event, me.category);
    const opensAt = substitutesOpenAt(event, team, row.awaitsRegulars, now);
    const changeConcernsMe = isInvited && event.end > now && (event.changedAt ?? 0) >= me.joinedAt;
    const view = eventView(event, team, row, {
      myReplies: isInvited ? [replyView(me, row.reply, opensAt)] : [],
      needsAcknowledgement: changeConcernsMe && (row.acknowledged ?? 0) < event.sequence,
    });
    return { event, team, view };
  });
}

export async function listEvents(
  context: Context,
  userId: string,
  range: EventRange,
  teamId?: string,
): Promise<TeamEvent[]> {
  const defaultFrom = range.order === 'asc' ? context.clock.now() : 0;
  const seen = await eventsSeenBy(context, QUERIES[teamId ? 'oneTeam' : 'allTeams'][range.order], {
    userId,
    teamId,
    from: new Date(range.from ?? defaultFrom).toISOString(),
    to: range.to ? new Date(range.to).toISOString() : 'infinity',
    type: range.type ?? null,
    limit: range.limit,
  });
  return seen.map(({ view }) => view);
}

export async function eventsById(
  context: Context,
  { userId }: Actor,
  ids: string[],
): Promise<TeamEvent[]> {
  const seen = await eventsSeenBy(context, QUERIES.byId, { userId, ids, limit: ids.length });
  return seen.map(({ view }) => view);
}

export async function getEvent(
  context: Context,
  actor: Actor,
  eventId: string,
): Promise<EventDetail> {
  const [seen] = await eventsSeenBy(context, QUERIES.byId, {
    userId: actor.userId,
    ids: [eventId],
    limit: 1,
  });
  const [sheet] = seen ? await loadSheets(context.db, actor.teamId, [seen.event]) : [];
  if (!seen || !sheet) throw notFound('This event');
  const { event, team, view } = seen;
  const opensAt = substitutesOpenAt(
    event,
    team,
    regularsAreAwaited(sheet),
    context.clock.now().getTime(),
  );
  const byProfile = new Map(sheet.replies.map((reply) => [reply.profileId, reply]));
  return {
    ...view,
    changedAt: event.changedAt === null ? null : isoIn(event.changedAt, team.timeZone),
    replies: invitedOf(sheet)
      .sort((a, b) => a.name.localeCompare(b.name))
      .map((member) => ({
        ...replyView(member, byProfile.get(member.profileId), opensAt),
        role: member.role,
      })),
  };
}
