import { dateIn, type Invite, type Team } from '@turnout/shared';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { memberships, seasons, teams } from '../db/schema';
import { notFound } from '../utils/errors';
import type { Context } from './context';
import { activeMembershipsOf } from './users.service';

export function describeInvite({ settings }: Context, inviteCode: string): Invite {
  return { inviteCode, inviteUrl: `${settings.publicUrl}/join/${inviteCode}` };
}

/** The user's teams as that user may see them, in two statements however many there are. */
export async function listTeams(
  context: Context,
  userId: string,
  onlyId?: string,
): Promise<Team[]> {
  const rows = await context.db
    .select({
      team: teams,
      me: memberships,
      memberCount: sql`(select count(*) from ${memberships} as roster
        where roster.team_id = ${teams.id} and roster.status = 'active')`.mapWith(Number),
    })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(and(activeMembershipsOf(userId), onlyId ? eq(teams.id, onlyId) : undefined))
    .orderBy(memberships.joinedAt, teams.id);
  const allSeasons = await context.db
    .select()
    .from(seasons)
    .where(
      inArray(
        seasons.teamId,
        rows.map(({ team }) => team.id),
      ),
    )
    .orderBy(seasons.start);

  return rows.map(({ team, me, memberCount }) => ({
    id: team.id,
    name: team.name,
    sport: team.sport,
    timeZone: team.timeZone,
    today: dateIn(context.clock.now().getTime(), team.timeZone),
    substitutesAfterRegulars: team.substitutesAfterRegulars,
    memberCount,
    seasons: allSeasons
      .filter(({ teamId }) => teamId === team.id)
      .map(({ id, name, start, end }) => ({ id, name, start, end })),
    profileId: me.profileId,
    category: me.category,
    isOrganizer: me.isOrganizer,
    players: me.category === 'nonplayer' ? [] : [{ profileId: me.profileId, name: me.name }],
    ...(me.isOrganizer && describeInvite(context, team.inviteCode)),
  }));
}

export async function getTeam(
  context: Context,
  { userId, teamId }: { userId: string; teamId: string },
): Promise<Team> {
  const [team] = await listTeams(context, userId, teamId);
  if (!team) throw notFound('This team');
  return team;
}
