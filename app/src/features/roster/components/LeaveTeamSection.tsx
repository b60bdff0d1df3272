import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { confirm, ListRow, Section } from '../../../components/ui';
import { api } from '../../../lib/api';
import { useTeam } from '../../teams/hooks/useTeam';
import { useRosterChange } from '../hooks/useRoster';

export function LeaveTeamSection(): ReactElement {
  const { name, profileId } = useTeam();
  const leaving = useRosterChange(async (teamId) => {
    await api('removeMember', { params: { teamId, profileId } });
    router.dismissTo('/');
  }, `You left ${name}`);

  async function leaveIfSure(): Promise<void> {
    const question = {
      title: `Leave ${name}?`,
      message: 'You give up your places at coming events, and need an invite to return.',
      confirmLabel: 'Leave',
      danger: true,
    };
    if (!leaving.isPending && (await confirm(question))) leaving.mutate();
  }
  return (
    <Section title="Membership">
      <ListRow danger icon="exit-outline" title="Leave team" onPress={() => void leaveIfSure()} />
    </Section>
  );
}
