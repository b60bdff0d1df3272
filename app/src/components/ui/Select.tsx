import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space, useColors } from '../../theme';
import { Button } from './Button';
import { Field, INPUT_FONT_SIZE, useInputLook, type FieldProps } from './Field';
import { Icon } from './Icon';
import { PickerBox } from './PickerBox';
import type { Option } from './Pill';
import { Sheet } from './Sheet';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown while the value is none of the options. */
  placeholder?: string;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  ...field
}: SelectProps<Value>): ReactElement {
  const colors = useColors();
  const look = useInputLook(field.error);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const text = { color: colors.text, fontSize: INPUT_FONT_SIZE };

  const picker = (
    <Picker
      aria-label={field.label}
      prompt={field.label}
      selectedValue={value}
      // A browser hands every value back as a string.
      onValueChange={(picked) => {
        const option = options.find((each) => String(each.value) === String(picked));
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={Platform.OS === 'web' ? [look, text, webSelect] : text}
    >
      {!chosen && <Picker.Item label={placeholder} value={value} />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  // On iOS the picker is a tall wheel, so it waits in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <PickerBox
          label={field.label}
          error={field.error}
          shown={chosen?.label}
          placeholder={placeholder}
          icon="chevron-down"
          onPress={() => setOpen(true)}
        />
        {open && (
          <Sheet
            title={field.label}
            onClose={() => setOpen(false)}
            footer={<Button label="Done" onPress={() => setOpen(false)} />}
          >
            {picker}
          </Sheet>
        )}
      </Field>
    );
  }
  return (
    <Field {...field}>
      <View style={Platform.OS === 'android' && [look, styles.android]}>
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={18} color="muted" />
          </View>
        )}
      </View>
    </Field>
  );
}

const webSelect = { appearance: 'none', paddingRight: 36, width: '100%' } as const;

const styles = StyleSheet.create({
  android: { paddingLeft: 0, paddingRight: 0, justifyContent: 'center' },
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
