import type { ReactElement } from 'react';
import { Select } from '../../../components/ui';
import type { FieldBinding } from '../../../utils/useForm';
// Hermes has no `Intl.supportedValuesOf`, so the IANA names are listed.
import timeZones from '../services/timeZones.json';

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function zoneLabel(zone: string): string {
  return zone.replaceAll('_', ' ').replaceAll('/', ' / ');
}

export function TimeZoneSelect(field: FieldBinding<string>): ReactElement {
  const zones = timeZones.includes(field.value) ? timeZones : [field.value, ...timeZones];
  return (
    <Select
      label="Time zone"
      hint="Event times follow this zone's clock."
      options={zones.map((value) => ({ value, label: zoneLabel(value) }))}
      {...field}
    />
  );
}
