import type { ReactElement } from 'react';
import { ClockInput } from './ClockInput';
import type { ClockInputProps } from './ClockInput.types';
import { Field, type FieldProps } from './Field';

type DateFieldProps = FieldProps & Omit<ClockInputProps, 'mode'>;

/** The value is `YYYY-MM-DD`, or empty. */
export function DateField(props: DateFieldProps): ReactElement {
  return (
    <Field {...props}>
      <ClockInput mode="date" {...props} />
    </Field>
  );
}

/** The value is `HH:mm`, or empty. */
export function TimeField(props: DateFieldProps): ReactElement {
  return (
    <Field {...props}>
      <ClockInput mode="time" {...props} />
    </Field>
  );
}
