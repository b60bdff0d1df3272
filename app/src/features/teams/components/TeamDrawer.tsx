import { usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { OpenDrawerContext } from '../../../components/ui';
import { useIsSignedIn } from '../../../stores/session';
import { useColors, useIsWide } from '../../../theme';
import { isSection } from './sections';
import { TeamMenu } from './TeamMenu';

/** The drawer around one screen: the stack of the team's sections and their detail screens. */
export function TeamDrawer(): ReactElement {
  const colors = useColors();
  const isSignedIn = useIsSignedIn();
  const staysOpen = useIsWide() && isSignedIn;
  const [, , , place = ''] = usePathname().split('/');
  return (
    <Drawer
      drawerContent={(props) => isSignedIn && <TeamMenu place={place} {...props} />}
      screenLayout={({ navigation, children }) => (
        <OpenDrawerContext value={navigation.openDrawer}>{children}</OpenDrawerContext>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: staysOpen ? 'permanent' : 'front',
        drawerStyle: {
          width: staysOpen ? 240 : 288,
          backgroundColor: colors.card,
          borderRightWidth: 0,
          borderEndWidth: 0,
        },
        sceneStyle: { backgroundColor: colors.page },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
        // On a detail screen, that swipe goes back.
        swipeEnabled: Platform.OS !== 'web' && isSignedIn && isSection(place),
      }}
    />
  );
}
