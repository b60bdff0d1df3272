import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({
  gap = 'md',
  grow,
  align,
  justify,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
