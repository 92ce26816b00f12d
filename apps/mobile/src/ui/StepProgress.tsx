import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { useTheme } from './theme';

export type Step = { current: number; total: number };

export function StepProgress({ current, total }: Step): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      grow
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('ui.step', { current, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
    >
      {Array.from({ length: total }, (_, index) => index + 1).map((step) => (
        <View
          key={step}
          style={{ flex: 1, height: 4, borderRadius: 2, backgroundColor: step > current ? colors.line : colors.accent }}
        />
      ))}
    </Row>
  );
}
