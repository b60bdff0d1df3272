import { PLAYER_GROUPS, type PlayerGroup } from '@turnout/shared';
import type { ReactElement } from 'react';
import {
  Checkbox,
  Field,
  Row,
  Select,
  TextField,
  type Form,
  type Option,
} from '../../../components/ui';
import type { EventDraft } from '../services/draft';

const GROUP_LABELS: Record<PlayerGroup, string> = {
  regular: 'Regulars',
  substitute: 'Substitutes',
};
const REMINDERS: Option<number>[] = [
  ...[1, 2, 4, 8, 12, 24].map((hours) => ({ value: hours * 60, label: `${hours} h before` })),
  ...[2, 3, 5, 7].map((days) => ({ value: days * 24 * 60, label: `${days} days before` })),
];

export function InvitationFields({ form }: { form: Form<EventDraft> }): ReactElement {
  const { groups, reminderOffsetMin } = form.values;
  const reminders = REMINDERS.some(({ value }) => value === reminderOffsetMin)
    ? REMINDERS
    : [{ value: reminderOffsetMin, label: `${reminderOffsetMin} min before` }, ...REMINDERS];

  function invite(group: PlayerGroup, isInvited: boolean): void {
    form.set({
      groups: PLAYER_GROUPS.filter((each) => (each === group ? isInvited : groups.includes(each))),
    });
  }

  return (
    <>
      <Row gap="md">
        <TextField
          grow
          label="Limit"
          kind="number"
          placeholder="No limit"
          {...form.field('limit')}
        />
        <Select grow label="Reminder" options={reminders} {...form.field('reminderOffsetMin')} />
      </Row>
      <Field label="Invited" error={form.errors.groups}>
        {PLAYER_GROUPS.map((group) => (
          <Checkbox
            key={group}
            label={GROUP_LABELS[group]}
            value={groups.includes(group)}
            onChange={(isInvited) => invite(group, isInvited)}
          />
        ))}
      </Field>
    </>
  );
}
