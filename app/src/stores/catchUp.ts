import type { Team } from '@turnout/shared';
import { AppState } from 'react-native';
import { useCredentials } from '../lib/credentials';
import { inTurn } from '../lib/inTurn';
import { checkNetwork } from '../lib/network';
import { queryClient, teamKey, teamsQuery } from '../lib/queryClient';
import { stored } from '../lib/storage';
import { isOnline } from '../utils/useIsOnline';
import { reportIfUnexpected, runPlugins } from './plugins';
import { flushQueue } from './queue';

/** Kept apart from the cache, so that a removal is noticed however long the app was closed. */
export const knownTeamIds = stored<string[]>('turnout.teamIds', []);

/** Drops what the device holds of teams that are no longer mine. Tells whether the list changed. */
export function reconcileTeams(teams: Team[]): Promise<boolean> {
  return inTurn('teams', async () => {
    const ids = teams.map((team) => team.id);
    const known = await knownTeamIds.read();
    const lost = known.filter((id) => !ids.includes(id));
    for (const teamId of lost) {
      queryClient.removeQueries({ queryKey: teamKey(teamId) });
      await runPlugins((plugin) => plugin.onTeamLost?.(teamId));
    }
    await knownTeamIds.write(ids);
    return lost.length > 0 || ids.length !== known.length;
  });
}

async function run(): Promise<boolean> {
  await checkNetwork();
  await flushQueue();
  if (!useCredentials.getState().current || !isOnline()) return false;

  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== teamsQuery.queryKey[0],
  });
  // Left to itself, a query waits for the network to return, and this would never end.
  const teams = await queryClient.fetchQuery({
    ...teamsQuery,
    staleTime: 0,
    networkMode: 'always',
    retry: false,
  });
  await reconcileTeams(teams);
  if (!useCredentials.getState().current) return false;
  await runPlugins((plugin) =>
    plugin.onCatchUp?.({ teams, inBackground: AppState.currentState === 'background' }),
  );
  return true;
}

let waiting: Promise<boolean> | null = null;

/**
 * The one routine that brings the device up to date: queued work out, then fresh data in. Requests
 * that arrive during a run share the next one. Tells whether the server was reached.
 */
export function catchUp(): Promise<boolean> {
  waiting ??= inTurn('catchUp', async () => {
    waiting = null;
    return (await run().catch(reportIfUnexpected)) ?? false;
  });
  return waiting;
}
