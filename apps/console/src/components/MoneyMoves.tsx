import { formatMoney } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Box, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** What each side gains, or loses when negative. Null while an amount typed cannot be read. */
export interface Gains {
  customerMinor: number | null;
  partnerMinor: number | null;
  platformMinor: number | null;
}

export function MoneyMoves({ currency, gains }: { currency: string; gains: Gains }): ReactNode {
  const { customerMinor, partnerMinor, platformMinor } = gains;
  const sides: [string, number | null][] = [
    [tc('moneyMoves.customerGets'), customerMinor],
    [tc(Number(partnerMinor) < 0 ? 'moneyMoves.partnerGives' : 'moneyMoves.partnerGets'), partnerMinor],
    [tc(Number(platformMinor) < 0 ? 'moneyMoves.platformPays' : 'moneyMoves.platformKeeps'), platformMinor],
  ];
  return (
    <SimpleGrid cols={3} p="sm" bg="var(--surface)" bdrs="md" role="status" aria-label={tc('moneyMoves.title')}>
      {sides.map(([label, amountMinor]) => (
        <Box key={label}>
          <Text size="xs" c="dimmed">
            {label}
          </Text>
          <Text size="xl" fw={600} lh={1.4} c={Number(amountMinor) < 0 ? 'warning' : undefined}>
            {amountMinor === null ? '–' : formatMoney(Math.abs(amountMinor), currency)}
          </Text>
        </Box>
      ))}
    </SimpleGrid>
  );
}
