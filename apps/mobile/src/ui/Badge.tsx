import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, type TintName } from './tokens';

type BadgeProps = { label: string; tone?: TintName; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { ground, ink } = useTheme().tints[tone];
  return (
    <Row style={styles.shrink}>
      <Row gap="xs" style={[styles.badge, styles.shrink, { backgroundColor: ground }]}>
        {icon ? <Icon name={icon} tint={tone} size={14} /> : null}
        <Text variant="caption" bold style={{ color: ink }}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.count, { backgroundColor: useTheme().colors.danger }, style]}>
      <Text variant="caption" bold tabular color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  badge: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.small },
  count: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.round, alignItems: 'center' },
});
