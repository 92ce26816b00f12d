import { bookingPayoutMinor, MAX_MINUTES, MINUTES_STEP, priceErrand, type Rates } from '@errand/domain';
import { formatKm, formatMinutes, formatMoney, t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Divider, Group, Slider, Stack, Text, type TextProps } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Panel } from '@/components/Page';
import type { AreaProps } from '../areaData';

const LONGEST_EXAMPLE_KM = 40;

function Line({ label, value, ...look }: { label: string; value: string } & TextProps): ReactNode {
  return (
    <Group justify="space-between" wrap="nowrap">
      <Text {...look}>{label}</Text>
      <Text {...look}>{value}</Text>
    </Group>
  );
}

/** @param rates As typed, or undefined while they break a rule. */
export function ExampleQuote({ area, rates }: AreaProps & { rates: Rates | undefined }): ReactNode {
  const [km, setKm] = useState(6);
  const [minutes, setMinutes] = useState(45);
  const price = rates && priceErrand(rates, km, minutes);
  const savedTotal = priceErrand(area.rates, km, minutes).total;
  const money = (amountMinor: number): string => formatMoney(amountMinor, area.currency);

  return (
    <Panel title={tc('areas.rates.example')}>
      <Stack gap={8}>
        <Line label={tc('areas.rates.distance')} value={formatKm(km)} fw={500} />
        <Slider
          thumbLabel={tc('areas.rates.distance')}
          label={null}
          max={LONGEST_EXAMPLE_KM}
          step={0.5}
          value={km}
          onChange={setKm}
        />
        <Line label={tc('areas.rates.minutes')} value={formatMinutes(minutes)} fw={500} />
        <Slider
          thumbLabel={tc('areas.rates.minutes')}
          label={null}
          min={MINUTES_STEP}
          max={MAX_MINUTES}
          step={MINUTES_STEP}
          value={minutes}
          onChange={setMinutes}
        />
        <Divider my={8} />
        {price ? (
          <>
            <Line label={t('price.base')} value={money(price.baseFee)} />
            <Line label={t('price.distance')} value={money(price.distanceFee)} />
            <Line label={t('price.time')} value={money(price.timeFee)} />
            <Line label={t('price.platform')} value={money(price.platformFee)} />
            <Divider />
            <Line label={tc('areas.rates.customerPays')} value={money(price.total)} size="lg" fw={600} />
            <Line label={tc('areas.rates.partnerEarns')} value={money(bookingPayoutMinor(price))} c="dimmed" />
            {savedTotal !== price.total && (
              <Line label={tc('areas.rates.before')} value={money(savedTotal)} c="dimmed" />
            )}
          </>
        ) : (
          <Text c="dimmed">{tc('areas.rates.incomplete')}</Text>
        )}
      </Stack>
    </Panel>
  );
}
