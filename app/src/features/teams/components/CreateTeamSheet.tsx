import { calls } from '@turnout/shared';
import type { ReactElement } from 'react';
import {
  Checkbox,
  DateField,
  FormSheet,
  Row,
  Select,
  TextField,
  useForm,
} from '../../../components/ui';
import { api } from '../../../lib/api';
import { refreshTeam } from '../../../lib/queryClient';
import { shiftDate, today } from '../../../utils/dates';
import { sportOptions } from '../services/sports';
import { deviceTimeZone, TimeZoneSelect } from './TimeZoneSelect';

const USUAL_SEASON_DAYS = 182;

export function CreateTeamSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm({
    schema: calls.createTeam.body,
    initial: {
      name: '',
      sport: '',
      timeZone: deviceTimeZone(),
      start: today(),
      end: shiftDate(today(), USUAL_SEASON_DAYS),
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
      <Row gap="md">
        <DateField grow label="Season starts" {...form.field('start')} />
        <DateField grow label="Season ends" min={form.values.start} {...form.field('end')} />
      </Row>
      <TimeZoneSelect {...form.field('timeZone')} />
      <Checkbox
        label="I play too"
        detail="Untick this if you only coach or organize."
        {...form.field('plays')}
      />
    </FormSheet>
  );
}
