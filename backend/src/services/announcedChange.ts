import type { Context } from './context';
import { changeTeam, type TeamChangeScope } from './teamChange';

/** A change to the team's details, roster or seasons, which its open apps then fetch again. */
export async function changeAndAnnounce<Result>(
  context: Context,
  teamId: string,
  work: (change: TeamChangeScope) => Promise<Result>,
): Promise<Result> {
  const result = await changeTeam(context, teamId, work);
  context.realtime.toTeam(teamId, 'team:changed', { teamId });
  return result;
}
