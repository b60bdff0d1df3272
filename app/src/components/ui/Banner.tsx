import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones, useColors, type Tone } from '../../theme';
import { useRaisedFill } from './Card';
import { Icon, type IconName } from './Icon';
import type { Action } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  positive: 'checkmark-circle-outline',
  caution: 'warning-outline',
  negative: 'alert-circle-outline',
};

interface BannerProps {
  /** Bold words before the message. */
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const raised = useRaisedFill();
  const { ink, tint } = tones[tone];
  return (
    <View
      role={tone === 'negative' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tone === 'neutral' ? raised : colors[tint] }]}
    >
      <Icon name={icon ?? toneIcons[tone]} size={18} color={ink} />
      <Text variant="caption" color={ink} style={styles.words}>
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        {title && message ? ' ' : ''}
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="label"
            color={tone === 'neutral' ? 'positive' : ink}
            style={styles.underlined}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.md },
  action: { justifyContent: 'center', alignItems: 'flex-end', maxWidth: '40%' },
  underlined: { textDecorationLine: 'underline' },
});
