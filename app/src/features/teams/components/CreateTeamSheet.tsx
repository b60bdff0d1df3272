import { calls } from '@turnout/shared';
import type { ReactElement } from 'react';
import { Checkbox, FormSheet, Select, TextField, useForm } from '../../../components/ui';
import { api } from '../../../lib/api';
import { refreshTeam } from '../../../lib/queryClient';
import { today } from '../../../utils/dates';
import { sportOptions } from '../services/sports';
import { SeasonDates, usualSeason } from './SeasonDates';
import { deviceTimeZone, TimeZoneSelect } from './TimeZoneSelect';

export function CreateTeamSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm({
    schema: calls.createTeam.body,
    initial: {
      name: '',
      sport: '',
      timeZone: deviceTimeZone(),
      ...usualSeason(today()),
      plays: true,
    },
    toInput: ({ start, end, ...rest }) => ({ ...rest, season: { start, end } }),
    async onSubmit(body) {
      const team = await api('createTeam', { body });
      await refreshTeam(team.id);
      onClose();
    },
  });
  return (
    <FormSheet title="New team" form={form} submitLabel="Create" onClose={onClose}>
      <TextField
        label="Team name"
        kind="name"
        placeholder="Tuesday Futsal"
        {...form.field('name')}
      />
      <Select label="Sport" options={sportOptions} {...form.field('sport')} />
      <SeasonDates start={form.field('start')} end={form.field('end')} />
      <TimeZoneSelect {...form.field('timeZone')} />
      <Checkbox
        label="I play too"
        detail="Untick this if you only coach or organize."
        {...form.field('plays')}
      />
    </FormSheet>
  );
}
