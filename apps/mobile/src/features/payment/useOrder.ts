import type { LocalOutcome, PaymentView, TaskView } from '@errand/contract';
import { SECOND_MS } from '@errand/domain';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCommand } from '@/data/useCommand';
import { useNow } from '@/data/useNow';
import { type Standing, standingOf } from './standing';

const RECHECK_MS = 3 * SECOND_MS;
export const SLOW_OUTCOME_SECONDS = 10;

/** `sent` marks a confirmation with no answer yet. It is in the address so that a reload does not forget it. */
export type PaymentParams = { taskId: string; paymentId: string; sent?: string };

export interface Order {
  standing: Standing;
  isConfirming: boolean;
  /** The provider never received the last confirmation. */
  wasNotReceived: boolean;
  confirm: (outcome: LocalOutcome) => void;
}

/** Confirms an order, and asks how it stands until the provider has decided. Only its first confirmation counts. */
export function useOrder(task: TaskView, payment: PaymentView): Order {
  const { sent } = useLocalSearchParams<PaymentParams>();
  const [wasNotReceived, setWasNotReceived] = useState(false);
  const ref = { taskId: task.id, paymentId: payment.id };
  const send = useCommand('confirmLocalOrder');
  const check = useCommand('checkPayment');

  function takeAnswer(checked: TaskView): void {
    const status = checked.forCustomer?.payments.find(({ id }) => id === payment.id)?.status;
    if (status !== 'created' || !sent) return;
    setWasNotReceived(true);
    router.setParams({ sent: undefined });
  }

  const confirm = useMutation({
    async mutationFn(outcome: LocalOutcome) {
      router.setParams({ sent: '1' });
      await send.mutateAsync({ orderId: payment.orderId ?? '', outcome, delaySeconds: SLOW_OUTCOME_SECONDS });
      await check.mutateAsync(ref);
    },
  });

  const standing = standingOf(task, payment, Boolean(sent) && !confirm.isPending, useNow(RECHECK_MS));

  const recheck = useEffectEvent((): void => {
    if (!check.isPending) check.mutate(ref, { onSuccess: takeAnswer });
  });
  const isPending = standing === 'pending';
  useEffect(() => {
    if (!isPending) return;
    recheck();
    const timer = setInterval(() => recheck(), RECHECK_MS);
    return () => clearInterval(timer);
  }, [isPending]);

  return { standing, isConfirming: confirm.isPending, wasNotReceived, confirm: confirm.mutate };
}
