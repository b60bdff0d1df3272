import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Outside the row's own button, so it may hold buttons. Left out, a pressable row shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  divider?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  onPress,
  danger,
  divider = true,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const ink = danger ? 'negative' : 'text';
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={ink} /> : leading}
      <View style={styles.words}>
        <Text color={ink}>{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, divider && styles.divider]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
