import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Team } from '@turnout/shared';
import { createContext, useContext } from 'react';
import { teamsQuery } from '../../../lib/queryClient';

export const TeamContext = createContext<Team | null>(null);

export function useTeams(): UseQueryResult<Team[]> {
  return useQuery(teamsQuery);
}

/** The team in the address, for screens below `/teams/[teamId]`. */
export function useTeam(): Team {
  const team = useContext(TeamContext);
  if (!team) throw new Error('useTeam works only inside the team layout');
  return team;
}
