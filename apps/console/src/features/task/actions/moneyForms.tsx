import { Reason, type TaskFile } from '@errand/contract';
import { isAmong, liveStatuses, parseAmountMinor, underWayStatuses } from '@errand/domain';
import { formatMoney, t, typedAmount } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { amountText, MoneyInput } from '@/components/MoneyInput';
import { useValidForm } from '@/components/useValidForm';
import { useCommand } from '@/data/useCommand';
import { type Intervention, InterventionDialog } from './Intervention';

export function upTo(maxMinor: number, currency: string): { currency: string; description: string } {
  return { currency, description: t('task.amountCap', { amount: formatMoney(maxMinor, currency) }) };
}

/** A cancelled customer gets everything back, and a partner who had set off gets the base fee for the trip. */
function usualShares({ task, money }: TaskFile, isCancelling: boolean): { refund: number; payout: number } {
  if (!isCancelling) return { refund: 0, payout: money.usualPayoutMinor };
  const tripMinor = isAmong(task.status, underWayStatuses) ? (task.forCustomer?.quote.baseFee ?? 0) : 0;
  return { refund: money.refundableMinor, payout: Math.min(tripMinor, money.usualPayoutMinor) };
}

/** Completing and cancelling share out the task's money in the same way. */
export function EndingForm({ intervention }: { intervention: Intervention }): ReactNode {
  const { action, seen, carryOut } = intervention;
  const { currency } = seen.task;
  const { refundableMinor, usualPayoutMinor } = seen.money;
  const maxPayoutMinor = seen.partner ? usualPayoutMinor : 0;
  const end = useCommand(action === 'cancel' ? 'cancelByStaff' : 'completeByStaff');
  const usual = usualShares(seen, action === 'cancel');
  const form = useValidForm(
    z.object({
      refundMinor: typedAmount(currency, refundableMinor),
      payoutMinor: typedAmount(currency, maxPayoutMinor),
      reason: Reason,
    }),
    { refundMinor: amountText(usual.refund, currency), payoutMinor: amountText(usual.payout, currency), reason: '' },
    (values) => carryOut((task) => end.mutateAsync({ ...task, ...values })),
  );
  const { values, getInputProps } = form.fields;
  const customerMinor = parseAmountMinor(values.refundMinor, currency);
  const partnerMinor = parseAmountMinor(values.payoutMinor, currency);
  const platformMinor =
    customerMinor === null || partnerMinor === null ? null : refundableMinor - customerMinor - partnerMinor;
  return (
    <InterventionDialog intervention={intervention} form={form} gains={{ customerMinor, partnerMinor, platformMinor }}>
      <Group grow align="flex-start">
        <MoneyInput
          label={tc('intervene.refundField')}
          {...upTo(refundableMinor, currency)}
          {...getInputProps('refundMinor')}
        />
        {(seen.partner || partnerMinor !== 0 || form.fields.isTouched('payoutMinor')) && (
          <MoneyInput
            label={tc('intervene.payoutField')}
            {...upTo(maxPayoutMinor, currency)}
            {...getInputProps('payoutMinor')}
          />
        )}
      </Group>
    </InterventionDialog>
  );
}

export function RefundForm({ intervention }: { intervention: Intervention }): ReactNode {
  const { task, money } = intervention.seen;
  const { currency } = task;
  const partnersMinor = isAmong(task.status, liveStatuses) ? 0 : Math.max(0, money.partnerShareMinor);
  const refund = useCommand('refundInPart');
  const form = useValidForm(
    z
      .object({
        amountMinor: typedAmount(currency, money.refundableMinor).refine(
          (minor) => minor > 0,
          tc('intervene.aboveZero'),
        ),
        fromPartnerMinor: typedAmount(currency, partnersMinor),
        reason: Reason,
      })
      .refine(({ amountMinor, fromPartnerMinor }) => fromPartnerMinor <= amountMinor, {
        path: ['fromPartnerMinor'],
        error: tc('intervene.aboveRefund'),
      }),
    { amountMinor: '', fromPartnerMinor: '0', reason: '' },
    (values) => intervention.carryOut((seen) => refund.mutateAsync({ ...seen, ...values })),
  );
  const { values, getInputProps } = form.fields;
  const customerMinor = parseAmountMinor(values.amountMinor, currency);
  const fromPartnerMinor = parseAmountMinor(values.fromPartnerMinor, currency);
  const gains = {
    customerMinor,
    partnerMinor: fromPartnerMinor && -fromPartnerMinor,
    platformMinor: customerMinor === null || fromPartnerMinor === null ? null : fromPartnerMinor - customerMinor,
  };
  return (
    <InterventionDialog intervention={intervention} form={form} gains={gains}>
      <Group grow align="flex-start">
        <MoneyInput
          data-autofocus
          label={tc('intervene.refundField')}
          {...upTo(money.refundableMinor, currency)}
          {...getInputProps('amountMinor')}
        />
        {(partnersMinor > 0 || form.fields.isTouched('fromPartnerMinor')) && (
          <MoneyInput
            label={tc('intervene.fromPartnerField')}
            {...upTo(partnersMinor, currency)}
            {...getInputProps('fromPartnerMinor')}
          />
        )}
      </Group>
    </InterventionDialog>
  );
}
