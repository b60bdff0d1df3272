import { useQuery } from '@tanstack/react-query';
import type { User } from '@turnout/shared';
import { useState } from 'react';
import { useCredentials } from '../../../lib/credentials';
import { meQuery, queryClient } from '../../../lib/queryClient';

/** The signed-in user, for screens behind the sign-in. */
export function useMe(): User {
  // Kept in state: a screen may render once more between signing out and its removal.
  const [atSignIn] = useState(() => useCredentials.getState().current?.user);
  const me = useQuery(meQuery).data ?? atSignIn;
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}

/** After a change to the profile, which rosters and replies also show. */
export async function rememberMe(me: User): Promise<void> {
  await queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(meQuery.queryKey, me);
  void queryClient.invalidateQueries({ queryKey: ['team'] });
}
