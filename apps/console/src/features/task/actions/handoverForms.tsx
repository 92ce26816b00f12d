import { Reason } from '@errand/contract';
import { parseAmountMinor } from '@errand/domain';
import { typedAmount } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Badge, Group, Radio, Stack, Text, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { MoneyInput } from '@/components/MoneyInput';
import { Loaded } from '@/components/states';
import { useValidForm } from '@/components/useValidForm';
import { useApi } from '@/data/useApi';
import { useCommand } from '@/data/useCommand';
import { type Intervention, InterventionDialog } from './Intervention';
import { upTo } from './moneyForms';

const BACK_TO_SEARCH = 'search';
const TYPING_PAUSE_MS = 200;
const PartnerChoice = z.string().min(1, tc('intervene.choosePartner'));

interface PartnerPickerProps {
  intervention: Intervention;
  field: GetInputPropsReturnType;
}

function PartnerPicker({ intervention: { action, seen }, field }: PartnerPickerProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [name] = useDebouncedValue(typed.trim() || undefined, TYPING_PAUSE_MS);
  const query = useApi('listAssignablePartners', { taskId: seen.task.id, name }, { placeholderData: keepPreviousData });

  /** A partner whom the list no longer shows must not stay chosen. */
  function narrow(text: string): void {
    setTyped(text);
    field.onChange('');
  }

  return (
    <Radio.Group label={tc('intervene.partner')} {...field}>
      <TextInput
        data-autofocus
        mt={4}
        maxLength={80}
        aria-label={tc('intervene.findPartner')}
        placeholder={tc('intervene.findPartner')}
        leftSection={<Search size={16} />}
        value={typed}
        onChange={(event) => narrow(event.currentTarget.value)}
      />
      <Stack gap={10} my={6} p="sm" h={140} bdrs="md" bd="1px solid var(--line)" style={{ overflowY: 'auto' }}>
        {action === 'reassign' && <Radio value={BACK_TO_SEARCH} label={tc('intervene.backToSearch')} />}
        <Loaded query={query}>
          {({ partners }) => {
            const others = partners.filter(({ id }) => id !== seen.partner?.id);
            if (others.length === 0) return <Text c="dimmed">{tc('intervene.noPartners')}</Text>;
            return others.map(({ id, name: partnerName, isOnline }) => (
              <Group key={id} justify="space-between" wrap="nowrap">
                <Radio value={id} label={partnerName} />
                <Badge flex="none" color={isOnline ? 'accent' : 'neutral'}>
                  {tc(isOnline ? 'intervene.online' : 'intervene.offline')}
                </Badge>
              </Group>
            ));
          }}
        </Loaded>
      </Stack>
    </Radio.Group>
  );
}

export function AssignForm({ intervention }: { intervention: Intervention }): ReactNode {
  const assign = useCommand('assignTask');
  const form = useValidForm(
    z.object({ partnerId: PartnerChoice, reason: Reason }),
    { partnerId: '', reason: '' },
    (values) => intervention.carryOut((seen) => assign.mutateAsync({ ...seen, ...values })),
  );
  return (
    <InterventionDialog intervention={intervention} form={form}>
      <PartnerPicker intervention={intervention} field={form.fields.getInputProps('partnerId')} />
    </InterventionDialog>
  );
}

export function ReassignForm({ intervention }: { intervention: Intervention }): ReactNode {
  const { task, money, partner } = intervention.seen;
  const { currency } = task;
  const reassign = useCommand('reassignTask');
  const form = useValidForm(
    z.object({
      partnerId: PartnerChoice.transform((choice) => (choice === BACK_TO_SEARCH ? null : choice)),
      payoutMinor: typedAmount(currency, money.usualPayoutMinor),
      reason: Reason,
    }),
    { partnerId: BACK_TO_SEARCH, payoutMinor: '0', reason: '' },
    (values) => intervention.carryOut((seen) => reassign.mutateAsync({ ...seen, ...values })),
  );
  const partnerMinor = parseAmountMinor(form.fields.values.payoutMinor, currency);
  const gains = { customerMinor: money.paidExtrasMinor, partnerMinor, platformMinor: partnerMinor && -partnerMinor };
  return (
    <InterventionDialog intervention={intervention} form={form} gains={gains}>
      <PartnerPicker intervention={intervention} field={form.fields.getInputProps('partnerId')} />
      <MoneyInput
        label={partner?.name ? tc('intervene.compensationField', { name: partner.name }) : tc('intervene.payoutField')}
        {...upTo(money.usualPayoutMinor, currency)}
        {...form.fields.getInputProps('payoutMinor')}
      />
    </InterventionDialog>
  );
}
