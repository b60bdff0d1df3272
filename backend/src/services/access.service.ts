import { and, eq, sql } from 'drizzle-orm';
import { events, memberships } from '../db/schema';
import { notFound } from '../utils/errors';
import type { Actor, Context } from './context';

export type Scope = { teamId: string } | { eventId: string };

/** A team that one is not in looks the same as one that does not exist. */
export async function resolveActor({ db }: Context, userId: string, scope: Scope): Promise<Actor> {
  const teamId =
    'teamId' in scope
      ? scope.teamId
      : sql`(select team_id from ${events} where id = ${scope.eventId})`;
  const [member] = await db
    .select({
      teamId: memberships.teamId,
      profileId: memberships.profileId,
      isOrganizer: memberships.isOrganizer,
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.teamId, teamId),
        eq(memberships.status, 'active'),
      ),
    );
  if (!member) throw notFound('teamId' in scope ? 'This team' : 'This event');
  return { userId, ...member };
}
