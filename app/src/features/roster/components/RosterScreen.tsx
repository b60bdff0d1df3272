import { CATEGORIES, type Category, type Member } from '@turnout/shared';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  Column,
  ListRow,
  QueryState,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { refreshTeam } from '../../../lib/queryClient';
import { useTeam } from '../../teams/hooks/useTeam';
import { useMembers } from '../hooks/useRoster';
import { FormerMembers } from './FormerMembers';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

const HEADINGS: Record<Category, string> = {
  regular: 'Regular',
  substitute: 'Substitutes',
  nonplayer: 'Non-players',
};

interface GroupProps {
  category: Category;
  members: Member[];
  onOpen: (profileId: string) => void;
}

function Group({ category, members, onOpen }: GroupProps): ReactElement {
  const myId = useTeam().profileId;
  return (
    <View role="group" aria-label={HEADINGS[category]}>
      <Section title={`${HEADINGS[category]} (${members.length})`}>
        {members.length === 0 && <Text color="muted">Nobody yet.</Text>}
        {members.map(({ profileId, name, role, isOrganizer }) => (
          <ListRow
            key={profileId}
            leading={<Avatar name={name} />}
            title={profileId === myId ? `${name} (you)` : name}
            detail={role}
            trailing={
              isOrganizer ? (
                <View>
                  <Badge tone="positive" label="Organizer" />
                </View>
              ) : undefined
            }
            onPress={() => onOpen(profileId)}
          />
        ))}
      </Section>
    </View>
  );
}

export function RosterScreen(): ReactElement {
  const team = useTeam();
  const members = useMembers();
  const [isInviting, setIsInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = members.data?.find(({ profileId }) => profileId === openId);

  return (
    <Screen
      title="Roster"
      onRefresh={() => refreshTeam(team.id)}
      actions={
        team.isOrganizer && (
          <Button
            compact
            label="Invite"
            icon="person-add-outline"
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <QueryState query={members}>
        {(list) => (
          <Column gap="xl">
            {CATEGORIES.map((category) => (
              <Group
                key={category}
                category={category}
                members={list.filter((member) => member.category === category)}
                onOpen={setOpenId}
              />
            ))}
            {team.isOrganizer && <FormerMembers />}
          </Column>
        )}
      </QueryState>
      {opened && <MemberSheet member={opened} onClose={() => setOpenId(null)} />}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
