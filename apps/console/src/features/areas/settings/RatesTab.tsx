import { tc } from '@errand/messages/console';
import { Alert, Select, SimpleGrid, Text, TextInput, type TextInputProps } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { MoneyInput } from '@/components/MoneyInput';
import { announce } from '@/components/states';
import { useCommand } from '@/data/useCommand';
import { type AreaProps, asSeen } from '../areaData';
import { Columns } from '../Columns';
import { ExampleQuote } from './ExampleQuote';
import { ratesSchema, roundingSteps, type TypedRates, typedRates } from './ratesForm';
import { SettingsPanel } from './SettingsPanel';
import { useSettingsForm } from './useSettingsForm';

function UnitInput({ unit, ...input }: TextInputProps & { unit: 'percent' | 'km' | 'minutes' | 'speed' }): ReactNode {
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      rightSection={<Text c="dimmed">{tc(`areas.rates.unit.${unit}`)}</Text>}
      rightSectionWidth={52}
      rightSectionPointerEvents="none"
      {...input}
    />
  );
}

export function RatesTab({ area }: AreaProps): ReactNode {
  const { currency } = area;
  const confirm = !area.areRatesConfirmed;
  const setRates = useCommand('setAreaRates');
  const schema = useMemo(() => ratesSchema(currency), [currency]);
  const form = useSettingsForm(area, schema, typedRates, async (rates) => {
    const saved = await setRates.mutateAsync({ ...asSeen(area), rates, confirm });
    announce(tc(confirm ? 'areas.rates.confirmed' : 'areas.rates.saved'));
    return saved;
  });
  const field = (name: keyof TypedRates): { label: string } => ({
    label: tc(`areas.rates.${name}`),
    ...form.fields.getInputProps(name),
  });

  return (
    <Columns>
      <SettingsPanel
        title={tc('areas.rates.title')}
        form={form}
        saveLabel={tc(confirm ? 'areas.rates.confirm' : 'areas.rates.save')}
        savesUnedited={confirm}
        note={tc('areas.rates.note')}
      >
        {confirm && (
          <Alert color="warning" p="sm" icon={<TriangleAlert size={18} />}>
            {tc('areas.rates.unconfirmed', { currency })}
          </Alert>
        )}
        <SimpleGrid cols={2} verticalSpacing="sm">
          <MoneyInput currency={currency} description={tc('areas.rates.baseFeeHint')} {...field('baseFeeMinor')} />
          <UnitInput
            unit="percent"
            description={tc('areas.rates.platformFeeHint')}
            {...field('platformFeeBasisPoints')}
          />
          <MoneyInput currency={currency} {...field('perKmMinor')} />
          <UnitInput unit="km" {...field('includedKm')} />
          <MoneyInput currency={currency} {...field('perMinuteMinor')} />
          <UnitInput unit="minutes" {...field('includedMinutes')} />
          <Select data={roundingSteps(area)} allowDeselect={false} {...field('roundingStepMinor')} />
          <UnitInput unit="speed" {...field('averageSpeedKmh')} />
        </SimpleGrid>
      </SettingsPanel>
      <ExampleQuote area={area} rates={schema.safeParse(form.fields.values).data} />
    </Columns>
  );
}
