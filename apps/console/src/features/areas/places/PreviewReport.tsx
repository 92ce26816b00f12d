import type { PlacesPreview } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Box, Paper, SimpleGrid, Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatCount, formatPosition } from '../describe';

const COUNT_TONES = { imported: 'accent', outside: 'neutral', rejected: 'danger' } as const;
const COUNTS = ['imported', 'outside', 'rejected'] as const;

function Rows({ title, head, body }: { title: string; head: string[]; body: ReactNode[][] }): ReactNode {
  return (
    <Box>
      <Title order={3} mb={6}>
        {title}
      </Title>
      <Paper withBorder radius="md" mah={172} tabIndex={0} style={{ overflow: 'auto' }}>
        <Table aria-label={title} stickyHeader verticalSpacing={4} data={{ head, body }} />
      </Paper>
    </Box>
  );
}

export function PreviewReport({ preview }: { preview: PlacesPreview }): ReactNode {
  const { sample, rejected, rejectedRows } = preview;
  return (
    <>
      <SimpleGrid cols={3} spacing="xs" component="dl" m={0}>
        {COUNTS.map((name) => (
          <Paper key={name} radius="md" px="sm" py="xs" bg="var(--surface)">
            <Text component="dt" size="xs" c="dimmed">
              {tc(`areas.places.${name}`)}
            </Text>
            <Text component="dd" size="xl" fw={600} c={preview[name] > 0 ? COUNT_TONES[name] : 'dimmed'}>
              {formatCount(preview[name])}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
      {rejected > 0 && (
        <Rows
          title={tc('areas.places.rejectedRows')}
          head={[tc('areas.places.row'), tc('areas.places.reason')]}
          body={rejectedRows.map(({ row, reason }) => [row, reason])}
        />
      )}
      {rejected > rejectedRows.length && (
        <Text c="dimmed">{tc('areas.places.moreRejected', { shown: formatCount(rejectedRows.length) })}</Text>
      )}
      <Rows
        title={tc('areas.places.sample')}
        head={[tc('areas.places.addressColumn'), tc('areas.places.positionColumn')]}
        body={sample.map((place) => [place.address, formatPosition(place).replace(' ', '\u00a0')])}
      />
    </>
  );
}
