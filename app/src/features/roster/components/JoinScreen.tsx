import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, LoadingBlocks, Screen, toast } from '../../../components/ui';
import { api, ApiError, errorMessage } from '../../../lib/api';
import { queryClient, teamsQuery } from '../../../lib/queryClient';
import { storeInvite } from '../../../stores/invite';
import { useIsSignedIn } from '../../../stores/session';
import { SignInScreen } from '../../account/components/SignInScreen';

function Joining({ code }: { code: string }): ReactElement {
  const { mutate: join, error } = useMutation({
    async mutationFn(inviteCode: string) {
      const team = await api('acceptInvite', { params: { code: inviteCode } });
      await queryClient.invalidateQueries(teamsQuery);
      return team;
    },
    onSuccess(team) {
      toast(`You're in ${team.name}`, { tone: 'positive' });
      router.replace(`/teams/${team.id}`);
    },
  });
  useEffect(() => {
    // The team list leads here for as long as an invite is stored.
    storeInvite(null);
    join(code);
  }, [code, join]);

  const isRefused = error instanceof ApiError && !error.isRetryable;
  return (
    <Screen title="Join a team" back="/">
      {error ? (
        <EmptyState
          icon={isRefused ? 'mail-open-outline' : 'cloud-offline-outline'}
          title={isRefused ? "You can't join with this invite" : 'Invites need a connection'}
          hint={errorMessage(error)}
          action={
            isRefused
              ? { label: 'Go to my teams', onPress: () => router.dismissTo('/') }
              : { label: 'Try again', onPress: () => join(code) }
          }
        />
      ) : (
        <LoadingBlocks />
      )}
    </Screen>
  );
}

export function JoinScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (!isSignedIn) storeInvite(`/join/${encodeURIComponent(code)}`);
  }, [code, isSignedIn]);
  return isSignedIn ? <Joining code={code} /> : <SignInScreen />;
}
