import type { OutputOf } from '@errand/contract';
import { formatMoney } from '@errand/messages';
import { tc } from '@errand/messages/console';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { Figure } from '@/components/Figure';
import { FormDialog } from '@/components/FormDialog';
import { runHref } from '@/components/links';
import { useValidForm } from '@/components/useValidForm';
import { useCommand } from '@/data/useCommand';

export type Total = OutputOf<'listOwed'>['totals'][number];

export function TotalFigure({ total, children }: { total: Total; children?: ReactNode }): ReactNode {
  return (
    <Figure
      label={tc('payouts.ready')}
      value={formatMoney(total.owedMinor, total.currency)}
      detail={tc('payouts.toPartners', { count: total.partnerCount })}
    >
      {children}
    </Figure>
  );
}

export function MakeRunDialog({ total, onClose }: { total: Total; onClose(): void }): ReactNode {
  const navigate = useNavigate();
  const command = useCommand('makePayoutRun');
  const { currency, owedMinor } = total;
  const form = useValidForm(z.object({}), {}, async () => navigate(runHref(await command.mutateAsync({ currency }))));
  return (
    <FormDialog
      title={tc('payouts.make.title')}
      intro={tc('payouts.make.intro')}
      confirmLabel={tc('payouts.make.confirm', { amount: formatMoney(owedMinor, currency) })}
      form={form}
      onClose={onClose}
    >
      <TotalFigure total={total} />
    </FormDialog>
  );
}
