import type { ReactElement } from 'react';
import { useColors } from '../../theme';
import type { ClockInputProps } from './ClockInput.types';
import { INPUT_FONT_SIZE, useInputLook } from './Field';

export function ClockInput({
  mode,
  label,
  value,
  onChange,
  error,
  min,
  max,
}: ClockInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...useInputLook(error),
        color: useColors().text,
        font: `${INPUT_FONT_SIZE}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
      }}
    />
  );
}
