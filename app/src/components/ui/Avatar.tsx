import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useColors } from '../../theme';
import { Text } from './Text';

function initials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const backgroundColor = useColors().brand;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        backgroundColor,
        borderRadius: radius.full,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        variant="label"
        color="onSolid"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.38), lineHeight: size }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
