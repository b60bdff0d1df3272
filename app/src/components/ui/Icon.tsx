import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'text', label }: IconProps): ReactElement {
  const colors = useColors();
  return (
    // The fixed box keeps the layout still while the icon font loads.
    <View
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
