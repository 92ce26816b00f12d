import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { useTheme } from './theme';
import { type ColorName, space } from './tokens';

/** The room that the home bar needs, unless a tab bar already leaves it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

export function Footer({ children, ground = 'background' }: { children: ReactNode; ground?: ColorName }): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useBottomInset(), space.lg);
  const surface = { backgroundColor: colors[ground], borderTopWidth: 1, borderColor: colors.line };
  return (
    <Column gap="sm" style={[surface, { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom }]}>
      {children}
    </Column>
  );
}
