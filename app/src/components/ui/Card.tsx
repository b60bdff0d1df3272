import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, tones, useColors, type Tone } from '../../theme';
import { Touchable } from './Touchable';

export const InsideCard = createContext(false);

/** The fill that stands out here: grey on the page, the page's colour on a card. */
export function useRaisedFill(): string {
  const colors = useColors();
  return useContext(InsideCard) ? colors.page : colors.card;
}

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  /** Makes the whole card a button, so it must then hold no other. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone = 'neutral',
  onPress,
  style,
  ...rest
}: CardProps): ReactElement {
  const backgroundColor = useColors()[tones[tone].tint];
  const look = [
    { backgroundColor, borderRadius: radius.card, padding: space.lg, gap: space.sm },
    style,
  ];
  return (
    <InsideCard value>
      {onPress ? (
        <Touchable onPress={onPress} style={look} {...rest}>
          {children}
        </Touchable>
      ) : (
        <View role={rest['aria-label'] ? 'group' : undefined} style={look} {...rest}>
          {children}
        </View>
      )}
    </InsideCard>
  );
}
