import { useMutation } from '@tanstack/react-query';
import { calls, SPORTS, type Team, type TeamChange } from '@turnout/shared';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  FormSheet,
  ListRow,
  Section,
  Select,
  TextField,
  toastError,
  ToggleRow,
  useForm,
} from '../../../components/ui';
import { api } from '../../../lib/api';
import { refreshTeam } from '../../../lib/queryClient';
import { useTeam } from '../hooks/useTeam';
import { sportOptions } from '../services/sports';
import { TimeZoneSelect, zoneLabel } from './TimeZoneSelect';

async function saveTeam(teamId: string, body: TeamChange): Promise<void> {
  await api('updateTeam', { params: { teamId }, body });
  await refreshTeam(teamId);
}

function TeamSheet({ team, onClose }: { team: Team; onClose: () => void }): ReactElement {
  const form = useForm({
    schema: calls.updateTeam.body,
    initial: { name: team.name, sport: team.sport as string, timeZone: team.timeZone },
    onSubmit: (body) => saveTeam(team.id, body).then(onClose),
  });
  return (
    <FormSheet title="Team details" form={form} submitLabel="Save" onClose={onClose}>
      <TextField label="Team name" kind="name" {...form.field('name')} />
      <Select label="Sport" options={sportOptions} {...form.field('sport')} />
      <TimeZoneSelect {...form.field('timeZone')} />
      {form.values.timeZone !== team.timeZone && (
        <Banner
          tone="caution"
          message="Existing events stay at the same moment, so they will show other times in the new zone."
        />
      )}
    </FormSheet>
  );
}

export function TeamDetailsSection(): ReactElement {
  const team = useTeam();
  const [isEditing, setIsEditing] = useState(false);
  const rule = useMutation({
    mutationFn: (substitutesAfterRegulars: boolean) =>
      saveTeam(team.id, { substitutesAfterRegulars }),
    onError: toastError,
  });
  return (
    <Section title="Team">
      <ListRow
        icon="shield-outline"
        title={team.name}
        detail={`${SPORTS[team.sport].label} · ${zoneLabel(team.timeZone)}`}
        onPress={team.isOrganizer ? () => setIsEditing(true) : undefined}
      />
      {team.isOrganizer && (
        <ToggleRow
          label="Substitutes reply after regulars"
          detail="They can reply once every regular has, or once the reminder has gone out."
          value={rule.isPending ? rule.variables : team.substitutesAfterRegulars}
          onChange={rule.mutate}
        />
      )}
      {isEditing && <TeamSheet team={team} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
