import type { ExtraView } from '@errand/contract';
import { isExtraUnpaid } from '@errand/domain';
import { formatMoney, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { Badge, Column, Row, Section, Text, type Tone } from '@/ui';

function toneOf(extra: ExtraView): Tone {
  if (extra.isPaid) return 'accent';
  return isExtraUnpaid(extra) ? 'warning' : 'neutral';
}

/** Each extra charge and what came of it. */
export function ExtraList({ extras, currency }: { extras: readonly ExtraView[]; currency: string }): ReactNode {
  if (extras.length === 0) return null;
  return (
    <Section title={t('task.extras')}>
      {extras.map((extra) => (
        <Row key={extra.id} align="flex-start">
          <Column grow gap="xs">
            <Text>{extra.reason}</Text>
            <Badge tone={toneOf(extra)} label={t(`task.extra.${extra.isPaid ? 'paid' : extra.status}`)} />
          </Column>
          <Text bold tabular>
            {formatMoney(extra.amountMinor, currency)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}
