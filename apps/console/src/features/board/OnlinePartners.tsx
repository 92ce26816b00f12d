import type { Board } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Group, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Page';

export function OnlinePartners({ localities }: Pick<Board, 'localities'>): ReactNode {
  const total = localities.reduce((sum, { partners }) => sum + partners, 0);
  return (
    <Panel
      title={tc('board.online')}
      aside={
        <Text size="md" fw={700} c={total > 0 ? 'accent' : 'warning'}>
          {total}
        </Text>
      }
    >
      {total === 0 && <Text c="dimmed">{tc('board.nobodyOnline')}</Text>}
      <SimpleGrid
        component="ul"
        cols={2}
        spacing="lg"
        verticalSpacing={4}
        m={0}
        p={0}
        mah={132}
        style={{ overflowY: 'auto' }}
      >
        {localities.map(({ name, lat, partners }) => (
          <Group component="li" key={`${name} ${lat}`} justify="space-between" wrap="nowrap" gap="xs">
            <Text truncate title={name}>
              {name}
            </Text>
            <Text fw={600}>{partners}</Text>
          </Group>
        ))}
      </SimpleGrid>
    </Panel>
  );
}
