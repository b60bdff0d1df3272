import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../../components/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" back="/">
      <EmptyState
        icon="compass-outline"
        title="There's nothing at this address"
        hint="The link may be incomplete."
        action={{ label: 'Go to my teams', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
