import type { ReactElement } from 'react';
import { DateField, Row, TimeField, type Form } from '../../../components/ui';
import { deviceTimeZone, zoneLabel } from '../../teams/components/TimeZoneSelect';
import { useTeam } from '../../teams/hooks/useTeam';
import { endsNextDay, withDate, withStart, type EventDraft } from '../services/draft';

export function WhenFields({ form }: { form: Form<EventDraft> }): ReactElement {
  const { timeZone } = useTeam();
  const draft = form.values;
  return (
    <>
      <DateField
        label="Date"
        hint={timeZone === deviceTimeZone() ? undefined : `Times are in ${zoneLabel(timeZone)}.`}
        {...form.field('date')}
        onChange={(date) => form.set(withDate(draft, date))}
      />
      <Row gap="md">
        <TimeField
          grow
          label="Start"
          {...form.field('start')}
          onChange={(start) => form.set(withStart(draft, start))}
        />
        <TimeField
          grow
          label="End"
          hint={endsNextDay(draft) ? 'On the next day' : undefined}
          {...form.field('end')}
        />
      </Row>
      {(draft.type === 'tournament' || draft.lastDay !== '') && (
        <DateField
          optional
          label="Last day"
          hint="Only for an event of several days."
          min={draft.date}
          {...form.field('lastDay')}
        />
      )}
      <TimeField
        optional
        label="Meet-up time"
        hint="Left empty, you meet at the start."
        {...form.field('meetAt')}
      />
    </>
  );
}
