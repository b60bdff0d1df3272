import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsSignedIn, useSession } from '../../../stores/session';
import { SignInScreen } from '../../account/components/SignInScreen';
import { useMe } from '../../account/hooks/useMe';

function Named({ signIn, children }: { signIn: ReactNode; children: ReactNode }): ReactNode {
  return useMe().hasName ? children : signIn;
}

/**
 * Shows Sign-in in place of a screen, so that a link still leads there afterwards. It goes around
 * screens and never around a navigator: the router drops an unmounted one's part of the address.
 */
export function SignInGate({
  isPublic,
  children,
}: {
  isPublic?: boolean;
  children: ReactNode;
}): ReactNode {
  const isRestored = useSession((session) => session.isRestored);
  const isSignedIn = useIsSignedIn();
  const signIn = useIsFocused() && <SignInScreen />;
  if (!isRestored) return null;
  if (isSignedIn) return <Named signIn={signIn}>{children}</Named>;
  return isPublic ? children : signIn;
}
