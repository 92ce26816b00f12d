import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from './tokens';

type TouchableProps = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** The base of everything that can be tapped: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [{ minHeight: size.touch, minWidth: size.touch }, style, pressed && { opacity: 0.65 }]}
      {...rest}
    />
  );
}
