import { calls, type Season, type Team } from '@turnout/shared';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Checkbox,
  FormSheet,
  ListRow,
  Section,
  TextField,
  toast,
  useForm,
} from '../../../components/ui';
import { api } from '../../../lib/api';
import { refreshTeam } from '../../../lib/queryClient';
import { formatDate, shiftDate } from '../../../utils/dates';
import { useTeam } from '../hooks/useTeam';
import { SeasonDates, usualSeason } from './SeasonDates';

interface SheetProps {
  team: Team;
  onClose: () => void;
}

function NewSeasonSheet({ team, onClose }: SheetProps): ReactElement {
  const afterLast = shiftDate(team.seasons.at(-1)?.end ?? team.today, 1);
  const form = useForm({
    schema: calls.createSeason.body,
    initial: { name: '', ...usualSeason(afterLast > team.today ? afterLast : team.today) },
    toInput: (values) => ({ ...values, name: values.name.trim() || undefined }),
    async onSubmit(body) {
      await api('createSeason', { params: { teamId: team.id }, body });
      await refreshTeam(team.id);
      onClose();
    },
  });
  return (
    <FormSheet title="New season" form={form} submitLabel="Start season" onClose={onClose}>
      <TextField
        label="Name"
        hint="Optional. Left empty, it is named after its years."
        {...form.field('name')}
      />
      <SeasonDates start={form.field('start')} end={form.field('end')} />
    </FormSheet>
  );
}

function EditSeasonSheet({ team, season, onClose }: SheetProps & { season: Season }): ReactElement {
  const form = useForm({
    schema: calls.updateSeason.body,
    initial: { name: season.name, start: season.start, end: season.end, continueSeries: true },
    toInput: (values) => ({
      ...values,
      continueSeries: values.continueSeries && values.end > season.end,
    }),
    async onSubmit(body) {
      const { eventsAdded } = await api('updateSeason', {
        params: { teamId: team.id, seasonId: season.id },
        body,
      });
      await refreshTeam(team.id);
      const added = eventsAdded === 1 ? '1 event was added' : `${eventsAdded} events were added`;
      toast(eventsAdded ? `Season extended. ${added}.` : 'Season saved', { tone: 'positive' });
      onClose();
    },
  });
  return (
    <FormSheet title="Edit season" form={form} submitLabel="Save" onClose={onClose}>
      <TextField label="Name" {...form.field('name')} />
      <SeasonDates start={form.field('start')} end={form.field('end')} />
      {form.values.end > season.end && (
        <Checkbox
          label="Continue weekly events"
          detail="Every weekly series that ran to the old end goes on to the new one."
          {...form.field('continueSeries')}
        />
      )}
    </FormSheet>
  );
}

export function SeasonsSection(): ReactElement {
  const team = useTeam();
  const [editing, setEditing] = useState<Season | 'new' | null>(null);
  const close = (): void => setEditing(null);
  return (
    <Section
      title="Seasons"
      hint={team.isOrganizer ? 'Open a season to extend it.' : undefined}
      action={
        team.isOrganizer ? { label: 'New season', onPress: () => setEditing('new') } : undefined
      }
    >
      {[...team.seasons].reverse().map((season) => (
        <ListRow
          key={season.id}
          icon="calendar-clear-outline"
          title={season.name}
          detail={`${formatDate(season.start)} – ${formatDate(season.end)}`}
          trailing={
            season.start <= team.today && team.today <= season.end ? (
              <Badge tone="positive" label="Current" />
            ) : undefined
          }
          onPress={team.isOrganizer ? () => setEditing(season) : undefined}
        />
      ))}
      {editing === 'new' ? (
        <NewSeasonSheet team={team} onClose={close} />
      ) : (
        editing && <EditSeasonSheet team={team} season={editing} onClose={close} />
      )}
    </Section>
  );
}
