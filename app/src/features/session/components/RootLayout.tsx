import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Overlays } from '../../../components/ui';
import { queryClient, teamsQuery } from '../../../lib/queryClient';
import { stayLive } from '../../../stores/lifecycle';
import { flushQueue } from '../../../stores/queue';
import { restoreSession, useIsSignedIn, useSession } from '../../../stores/session';
import { useColors } from '../../../theme';
import { SignInScreen } from '../../account/components/SignInScreen';
import { useMe } from '../../account/hooks/useMe';
import { ScreenBoundary } from './CrashScreen';
import { QueueProblems } from './QueueProblems';

/** The routes that also open while signed out. */
const PUBLIC_ROUTES = /^(join|guardian|auth)\//;

function Live(): null {
  // Watched from here, the team list is refetched whenever it is invalidated, whatever is showing.
  useQuery({ ...teamsQuery, notifyOnChangeProps: [] });
  useEffect(stayLive, []);
  return null;
}

function Named({ isFocused, children }: { isFocused: boolean; children: ReactNode }): ReactNode {
  return useMe().hasName ? children : isFocused && <SignInScreen />;
}

/** Signing in happens in place of the screen, so a link leads where it pointed afterwards. */
function Gate({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const isRestored = useSession((session) => session.isRestored);
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  if (!isRestored) return null;
  if (isSignedIn) return <Named isFocused={isFocused}>{children}</Named>;
  if (PUBLIC_ROUTES.test(routeName)) return children;
  return isFocused && <SignInScreen />;
}

export function RootLayout(): ReactElement {
  const backgroundColor = useColors().page;
  const isSignedIn = useIsSignedIn();
  useEffect(() => void restoreSession().then(flushQueue), []);

  return (
    <QueryClientProvider client={queryClient}>
      <View style={{ flex: 1, backgroundColor }}>
        <StatusBar style="auto" />
        {isSignedIn && <Live />}
        <QueueProblems>
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              contentStyle: { backgroundColor },
              // In a team, that swipe opens the drawer.
              gestureEnabled: route.name !== 'teams',
            })}
            screenLayout={({ route, children }) => (
              <ScreenBoundary>
                <Gate routeName={route.name}>{children}</Gate>
              </ScreenBoundary>
            )}
          />
        </QueueProblems>
        <Overlays isRoot />
      </View>
    </QueryClientProvider>
  );
}
