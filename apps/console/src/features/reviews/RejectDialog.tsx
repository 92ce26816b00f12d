import { endpoints, type TaskFile } from '@errand/contract';
import { formatMoney } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { type ReactNode, useState } from 'react';
import { ReasonDialog } from '@/components/FormDialog';
import { MoneyMoves } from '@/components/MoneyMoves';
import { announce } from '@/components/states';
import { useValidForm } from '@/components/useValidForm';
import { useCommand } from '@/data/useCommand';

interface RejectDialogProps {
  file: TaskFile;
  onClose(): void;
  onDone(): void;
}

export function RejectDialog({ file, onClose, onDone }: RejectDialogProps): ReactNode {
  const [{ task, money }] = useState(file);
  const { id: taskId, reference, currency } = task;
  const isRequest = task.status === 'pending_review';
  const name = isRequest ? 'rejectRequest' : 'rejectBooking';
  const reject = useCommand(name);
  const form = useValidForm(endpoints[name].input, { taskId, reason: '' }, async (input) => {
    await reject.mutateAsync(input);
    announce(tc('reviews.rejected', { reference }));
    onClose();
    onDone();
  });
  const amount = formatMoney(money.refundableMinor, currency);
  const gains = { customerMinor: money.refundableMinor, partnerMinor: 0, platformMinor: 0 };
  return (
    <ReasonDialog
      isDanger
      title={tc('reviews.rejectTitle', { reference })}
      intro={tc(isRequest ? 'reviews.nothingPaid' : 'reviews.cancelsBooking')}
      reasonHint={tc('common.reasonForCustomer')}
      summary={!isRequest && <MoneyMoves currency={currency} gains={gains} />}
      confirmLabel={isRequest ? tc('reviews.rejectRequest') : tc('reviews.rejectBooking', { amount })}
      form={form}
      onClose={onClose}
    />
  );
}
