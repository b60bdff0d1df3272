import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  error?: string;
  /** Names it for screen readers where the label alone is not enough. */
  'aria-label'?: string;
}

function Toggle({
  role,
  label,
  detail,
  value,
  onChange,
  error,
  ...rest
}: ToggleProps & { role: 'switch' | 'checkbox' }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={value}
        accessibilityHint={detail}
        onPress={() => onChange(!value)}
        style={styles.row}
        {...rest}
      >
        {role === 'checkbox' && (
          <View style={[styles.box, value && styles.boxOn]}>
            {value && <Icon name="checkmark" size={18} color="onSolid" />}
          </View>
        )}
        <View style={styles.words}>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {role === 'switch' && (
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.knob, value && styles.knobOn]} />
          </View>
        )}
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

export function ToggleRow(props: ToggleProps): ReactElement {
  return <Toggle role="switch" {...props} />;
}

export function Checkbox(props: ToggleProps): ReactElement {
  return <Toggle role="checkbox" {...props} />;
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  boxOn: { backgroundColor: colors.positive, borderColor: colors.positive },
  track: {
    width: 48,
    height: 28,
    padding: 4,
    borderRadius: radius.full,
    backgroundColor: colors.hairline,
    justifyContent: 'center',
  },
  trackOn: { backgroundColor: colors.positive, alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.muted },
  knobOn: { backgroundColor: colors.onSolid },
}));
