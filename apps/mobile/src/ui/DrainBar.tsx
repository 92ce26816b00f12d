import { t } from '@errand/messages';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

type DrainBarProps = {
  label: string;
  /** When the bar is empty, on this device's clock. */
  deadlineMs: number;
  totalMs: number;
  onDrained?: () => void;
};

export function DrainBar({ label, deadlineMs, totalMs, onDrained }: DrainBarProps): ReactNode {
  const { colors } = useTheme();
  const tickMs = useReducedMotion() ? 1000 : 100;
  const [nowMs, setNowMs] = useState(Date.now);
  const reportDrained = useEffectEvent(() => onDrained?.());

  useEffect(() => {
    const timer = setInterval(() => {
      const tickedMs = Date.now();
      setNowMs(tickedMs);
      if (tickedMs < deadlineMs) return;
      clearInterval(timer);
      reportDrained();
    }, tickMs);
    return () => clearInterval(timer);
  }, [deadlineMs, tickMs]);

  const leftMs = Math.min(totalMs, Math.max(0, deadlineMs - nowMs));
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
