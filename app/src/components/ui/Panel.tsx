import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, size, space, useIsWide } from '../../theme';
import { useReducedMotion } from '../../utils/useReducedMotion';

interface PanelProps {
  onDismiss: () => void;
  width?: number;
  children: ReactNode;
}

/** Slides up over a scrim, clear of the keyboard; a centred dialog when wide. */
export function Panel({ onDismiss, width = size.dialog, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isStill ? 0 : isWide ? 12 : 240));

  useEffect(() => {
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + space.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[
          styles.panel,
          isWide ? [styles.dialog, { maxWidth: width }] : { paddingBottom: insets.bottom },
          { transform: [{ translateY: offset }] },
        ]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
  dialog: { borderRadius: radius.header, marginBottom: space.xl },
}));
