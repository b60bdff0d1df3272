import { CATEGORY_LABELS, type Member } from '@turnout/shared';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Column, confirm, ListRow, Sheet, toastError } from '../../../components/ui';
import { api } from '../../../lib/api';
import { useTeam } from '../../teams/hooks/useTeam';
import { useRosterChange } from '../hooks/useRoster';
import { EditMemberSheet, type MemberSheetProps } from './EditMemberSheet';

function RemoveButton({ member: { name, profileId }, onClose }: MemberSheetProps): ReactElement {
  const removal = useRosterChange(
    (teamId) => api('removeMember', { params: { teamId, profileId } }).then(onClose),
    `${name} was removed`,
  );
  async function removeIfSure(): Promise<void> {
    const question = {
      title: `Remove ${name}?`,
      message:
        'They lose access and their places at once, and can only rejoin if you let them back in.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (await confirm(question)) removal.mutate();
  }
  return (
    <Button
      variant="secondary"
      label="Remove from team"
      loading={removal.isPending}
      onPress={() => void removeIfSure()}
    />
  );
}

function MemberFacts({ role, category, isOrganizer, phone, email, note }: Member): ReactElement {
  const opening = (url: string) => () => void Linking.openURL(url).catch(toastError);
  return (
    <Column gap="none">
      <ListRow
        icon="shirt-outline"
        title={role || 'No role yet'}
        detail={CATEGORY_LABELS[category] + (isOrganizer ? ' · Organizer' : '')}
      />
      {phone ? (
        <ListRow
          icon="call-outline"
          title={phone}
          detail="Phone"
          onPress={opening(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      ) : null}
      {email ? (
        <ListRow
          icon="mail-outline"
          title={email}
          detail="Email"
          onPress={opening(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        />
      ) : null}
      {note ? <ListRow icon="document-text-outline" title={note} detail="Note" /> : null}
    </Column>
  );
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const team = useTeam();
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <EditMemberSheet member={member} onClose={() => setIsEditing(false)} />;

  const footer = team.isOrganizer && (
    <>
      <Button label="Edit" onPress={() => setIsEditing(true)} />
      {member.profileId !== team.profileId && <RemoveButton member={member} onClose={onClose} />}
    </>
  );
  return (
    <Sheet title={member.name} footer={footer} onClose={onClose}>
      <MemberFacts {...member} />
    </Sheet>
  );
}
