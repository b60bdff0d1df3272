import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, useColors } from '../../theme';
import { useRaisedFill } from './Card';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row's width with the fields beside it. */
  grow?: boolean;
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  return error ? (
    <Text role="alert" variant="caption" color="negative">
      {error}
    </Text>
  ) : null;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[{ gap: space.xs }, grow && { flex: 1, alignSelf: 'flex-start' }]}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputLook {
  minHeight: number;
  paddingLeft: number;
  paddingRight: number;
  borderRadius: number;
  borderWidth: number;
  borderStyle: 'solid';
  borderColor: string;
  backgroundColor: string;
}

/** Safari on a phone zooms in on any input with smaller text. */
export const INPUT_FONT_SIZE = 16;

/** The filled box of every input, in properties that React Native and CSS both know. */
export function useInputLook(error?: string): InputLook {
  const colors = useColors();
  const backgroundColor = useRaisedFill();
  return {
    minHeight: size.control,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: error ? colors.negative : backgroundColor,
    backgroundColor,
  };
}
