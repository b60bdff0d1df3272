import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useColors } from '../../theme';
import { dateOf, formatDate, formatTime, onDeviceClock, timeOf } from '../../utils/dates';
import { Button } from './Button';
import type { ClockInputProps } from './ClockInput.types';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';

// Noon, and a day in January, keep the device's own clock changes out of the way.
const modes = {
  date: {
    toDate: (date: string) => new Date(`${date}T12:00`),
    read: dateOf,
    format: formatDate,
    icon: 'calendar-outline',
  },
  time: {
    toDate: (time: string) => new Date(`2001-01-10T${time}`),
    read: timeOf,
    format: formatTime,
    icon: 'time-outline',
  },
} as const;

export function ClockInput({
  mode,
  label,
  value,
  onChange,
  error,
  min,
  max,
  optional,
}: ClockInputProps): ReactElement {
  const colors = useColors();
  const { toDate, read, format, icon } = modes[mode];
  // What the open picker shows; null while it is closed.
  const [draft, setDraft] = useState<string | null>(null);
  const close = (): void => setDraft(null);
  const choose = (chosen: string): void => {
    close();
    onChange(chosen);
  };
  const isIos = Platform.OS === 'ios';

  const picker = draft !== null && (
    <DateTimePicker
      testID="date-time-picker"
      mode={mode}
      value={toDate(draft)}
      display={isIos ? (mode === 'date' ? 'inline' : 'spinner') : 'default'}
      accentColor={colors.positive}
      minimumDate={min ? new Date(`${min}T00:00`) : undefined}
      maximumDate={max ? new Date(`${max}T23:59`) : undefined}
      onValueChange={(_event, date) => (isIos ? setDraft : choose)(read(onDeviceClock(date)))}
      onDismiss={close}
      style={{ alignSelf: 'center' }}
    />
  );

  return (
    <>
      <PickerBox
        label={label}
        error={error}
        shown={value ? format(value) : undefined}
        placeholder="Choose…"
        icon={icon}
        onPress={() => setDraft(value || read(onDeviceClock(Date.now())))}
      />
      {optional && value ? (
        <Button
          variant="link"
          label="Clear"
          aria-label={`Clear ${label}`}
          onPress={() => onChange('')}
        />
      ) : null}
      {isIos && draft !== null ? (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label="Done" onPress={() => choose(draft)} />}
        >
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}
