import type { TaskView } from '@errand/contract';
import { formatMoney, formatWhen, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { nowMs } from '@/data/client';
import { Section } from '@/ui';
import { Conditions, Fact } from '../Conditions';

export function Policies({ task, baseFeeMinor }: { task: TaskView; baseFeeMinor: number }): ReactNode {
  const deadline =
    task.scheduledAt && task.searchDeadline
      ? t('booking.review.deadline', { when: formatWhen(task.searchDeadline, nowMs()) })
      : t('booking.review.deadlineAsap');
  return (
    <Section title={t('booking.review.goodToKnow')}>
      <Fact icon="banknote" text={t('booking.review.extras')} />
      <Fact
        icon="refresh-cw"
        text={t('booking.review.cancellation', { fee: formatMoney(baseFeeMinor, task.currency) })}
      />
      <Fact icon="hourglass" text={deadline} />
      {task.category === 'companion' ? <Fact icon="heart-handshake" text={t('booking.describe.termsDetail')} /> : null}
      <Conditions category={task.category} />
    </Section>
  );
}
