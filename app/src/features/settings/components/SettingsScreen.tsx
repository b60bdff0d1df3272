import type { ReactElement } from 'react';
import { Column, Screen } from '../../../components/ui';
import { ProfileSection } from '../../account/components/ProfileSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Column gap="xxl">
        <ProfileSection />
      </Column>
    </Screen>
  );
}
