import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { space, useColors } from '../../theme';
import { Field, INPUT_FONT_SIZE, useInputLook, type FieldProps } from './Field';

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  number: { inputMode: 'numeric' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (value: string) => void;
  /** Chooses the keypad and autofill. */
  kind?: keyof typeof kinds;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  kind = 'text',
  onChange,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        placeholderTextColor={colors.muted}
        style={[
          useInputLook(error),
          { color: colors.text, fontSize: INPUT_FONT_SIZE, paddingVertical: space.md },
          rest.multiline && { minHeight: 96, textAlignVertical: 'top' },
          style,
        ]}
        {...kinds[kind]}
        {...rest}
      />
    </Field>
  );
}
