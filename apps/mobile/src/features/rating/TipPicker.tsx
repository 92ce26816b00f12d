import { formatMoney, t } from '@errand/messages';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { amountFieldProps } from '@/components/amountField';
import { ControlledTextField } from '@/components/ControlledTextField';
import { type Choice, ChoiceGroup, Column } from '@/ui';
import { CUSTOM_TIP, type Feedback, type FeedbackFields } from './feedbackForm';
import { tipPresetsMinor } from './tipPresets';

interface Props {
  control: Control<FeedbackFields, unknown, Feedback>;
  currency: string;
  maxTipMinor: number;
}

export function TipPicker({ control, currency, maxTipMinor }: Props): ReactNode {
  const { field: tip } = useController({ control, name: 'tip' });
  const options: Choice<FeedbackFields['tip']>[] = [
    { value: 0, label: t('rating.noTip') },
    ...tipPresetsMinor(maxTipMinor).map((value) => ({ value, label: formatMoney(value, currency) })),
    { value: CUSTOM_TIP, label: t('rating.customTip') },
  ];
  return (
    <Column>
      <ChoiceGroup
        layout="fill"
        label={t('rating.tip')}
        hint={t('rating.tipHint')}
        options={options}
        value={tip.value}
        onChange={tip.onChange}
      />
      {tip.value === CUSTOM_TIP ? (
        <ControlledTextField
          control={control}
          name="customTip"
          label={t('rating.tipAmount')}
          {...amountFieldProps(currency, maxTipMinor)}
        />
      ) : null}
    </Column>
  );
}
