import { localOutcomes, type PaymentView, type TaskView } from '@errand/contract';
import { formatMoney, t } from '@errand/messages';
import { type ReactNode, useState } from 'react';
import { categoryIcons } from '@/components/categoryIcons';
import { OfflineBadge } from '@/components/OfflineBadge';
import { Button, Card, Column, Dialog, Divider, ListRow, Notice, Screen, Text } from '@/ui';
import { type Order, SLOW_OUTCOME_SECONDS } from './useOrder';

const otherOutcomes = localOutcomes.filter((outcome) => outcome !== 'capture');
const outcomeIcons = { refuse: 'circle-x', time_out: 'hourglass', capture_late: 'clock' } as const;

function purpose(task: TaskView, payment: PaymentView): string | undefined {
  if (payment.kind === 'tip') return t('payment.tipDetail');
  return payment.kind === 'extra' ? task.extras.find(({ id }) => id === payment.extraId)?.reason : task.description;
}

interface Props {
  task: TaskView;
  payment: PaymentView;
  order: Order;
}

/** The local provider's stand-in for a bank's page. */
export function ConfirmOrder({ task, payment, order }: Props): ReactNode {
  const [isTrying, setIsTrying] = useState(false);
  const amount = formatMoney(payment.amountMinor, task.currency);
  const footer = (
    <>
      {order.wasNotReceived ? <Notice tone="warning" message={t('payment.notReceived')} /> : null}
      <Button
        label={t('payment.confirm', { amount })}
        busy={order.isConfirming}
        onPress={() => order.confirm('capture')}
      />
      <Button
        variant="plain"
        compact
        label={t('payment.tryOutcome')}
        disabled={order.isConfirming}
        onPress={() => setIsTrying(true)}
      />
    </>
  );
  return (
    <Screen back title={t('payment.title')} footer={footer}>
      <OfflineBadge />
      <Card outlined>
        <Column gap="none">
          <Text color="muted">{t(`payment.kind.${payment.kind}`)}</Text>
          <Text variant="display" tabular>
            {amount}
          </Text>
        </Column>
        <Divider />
        <ListRow
          icon={categoryIcons[task.category]}
          tint={task.category}
          title={t(`category.${task.category}`)}
          detail={purpose(task, payment)}
          numberOfLines={2}
        />
      </Card>
      <Notice title={t('payment.localTitle')} message={t('payment.local')} />
      <Dialog visible={isTrying} title={t('payment.tryOutcome')} onClose={() => setIsTrying(false)}>
        <Column gap="none">
          {otherOutcomes.map((outcome) => (
            <ListRow
              key={outcome}
              icon={outcomeIcons[outcome]}
              title={t(`payment.outcomes.${outcome}.title`)}
              detail={t(`payment.outcomes.${outcome}.detail`, { seconds: SLOW_OUTCOME_SECONDS })}
              onPress={() => {
                setIsTrying(false);
                order.confirm(outcome);
              }}
            />
          ))}
        </Column>
      </Dialog>
    </Screen>
  );
}
