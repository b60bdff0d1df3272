import type { ReactElement } from 'react';
import { DateField, Row } from '../../../components/ui';
import { shiftDate } from '../../../utils/dates';
import type { FieldBinding } from '../../../utils/useForm';

const USUAL_SEASON_DAYS = 182;

export function usualSeason(start: string): { start: string; end: string } {
  return { start, end: shiftDate(start, USUAL_SEASON_DAYS) };
}

export function SeasonDates({
  start,
  end,
}: Record<'start' | 'end', FieldBinding<string>>): ReactElement {
  return (
    <Row gap="md">
      <DateField grow label="Season starts" {...start} />
      <DateField grow label="Season ends" min={start.value} {...end} />
    </Row>
  );
}
