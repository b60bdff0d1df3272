import type { ReactElement } from 'react';
import { space } from '../../theme';
import { INPUT_FONT_SIZE, useInputLook } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerBoxProps {
  label: string;
  shown: string | undefined;
  placeholder: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
}

/** Looks like an input, and opens one of the phone's own pickers. */
export function PickerBox({
  label,
  shown,
  placeholder,
  icon,
  error,
  onPress,
}: PickerBoxProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      onPress={onPress}
      style={[useInputLook(error), { flexDirection: 'row', alignItems: 'center', gap: space.sm }]}
    >
      <Text color={shown ? 'text' : 'muted'} style={{ flex: 1, fontSize: INPUT_FONT_SIZE }}>
        {shown ?? placeholder}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}
