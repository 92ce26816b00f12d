import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';
import { useTheme } from './theme';
import { radius, type Space, space, type TintName } from './tokens';

type CardProps = {
  tint?: TintName;
  /** A hairline instead of a ground, for cards that hold grey or tinted things. */
  outlined?: boolean;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({
  tint = 'neutral',
  outlined,
  gap = 'md',
  style,
  onPress,
  label,
  children,
}: CardProps): ReactNode {
  const { colors, tints } = useTheme();
  const look = [
    { borderRadius: radius.card, padding: space.lg, gap: space[gap] },
    outlined ? { borderWidth: 1, borderColor: colors.line } : { backgroundColor: tints[tint].ground },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  );
}
