import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, LoadingBlocks, QueryState, Screen } from '../../../components/ui';
import { useColors } from '../../../theme';
import { ScreenBoundary } from '../../session/components/CrashScreen';
import { TeamContext, useTeams } from '../hooks/useTeam';
import { isSection } from './sections';

export function TeamStack(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const backgroundColor = useColors().page;
  const teams = useTeams();
  const team = teams.data?.find((each) => each.id === teamId);

  if (!team) {
    const gone = (
      <EmptyState
        icon="people-outline"
        title="You're not in this team"
        hint="If you should be, ask one of its organizers for an invite."
        action={{ label: 'Go to my teams', onPress: () => router.dismissTo('/') }}
      />
    );
    return (
      <Screen title="Team" back="/">
        <QueryState query={teams}>{() => (teams.isFetching ? <LoadingBlocks /> : gone)}</QueryState>
      </Screen>
    );
  }

  return (
    <TeamContext key={team.id} value={team}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor },
          ...(isSection(route.name) && { animation: 'none', gestureEnabled: false }),
        })}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      />
    </TeamContext>
  );
}
