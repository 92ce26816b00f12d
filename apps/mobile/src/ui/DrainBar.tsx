import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

type DrainBarProps = { label: string; leftMs: number; totalMs: number };

export function DrainBar({ label, totalMs, ...time }: DrainBarProps): ReactNode {
  const { colors } = useTheme();
  const leftMs = Math.min(totalMs, Math.max(0, time.leftMs));
  const share = leftMs / totalMs;
  const ink = share < 0.25 ? 'warning' : 'accent';
  const left = t('ui.secondsLeft', { seconds: Math.ceil(leftMs / 1000) });
  return (
    <Row accessible role="progressbar" aria-label={label} aria-valuetext={left}>
      <View style={{ flex: 1, borderRadius: 3, backgroundColor: colors.line }}>
        <View style={{ width: `${share * 100}%`, height: 6, borderRadius: 3, backgroundColor: colors[ink] }} />
      </View>
      <Text variant="secondary" bold tabular color={ink}>
        {left}
      </Text>
    </Row>
  );
}
