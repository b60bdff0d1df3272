import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, useColors, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** The circle behind the icon. */
  fill?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  fill,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, fill && { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

export function FloatingButton({
  icon = 'add',
  ...rest
}: Pick<IconButtonProps, 'label' | 'onPress'> & { icon?: IconName }): ReactElement {
  const bottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <IconButton
      icon={icon}
      color="onSolid"
      fill="text"
      style={[styles.floating, { bottom }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.target,
    height: size.target,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { position: 'absolute', right: space.gutter, width: 52, height: 52 },
});
