import type { OutputOf, PayoutRun } from '@errand/contract';
import { formatMoney } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Button, SimpleGrid, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Banknote, CircleCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { type Column, DataTable } from '@/components/DataTable';
import { RowLink, runHref } from '@/components/links';
import { formatOwnDate } from '@/components/ownClock';
import { Page, Panel } from '@/components/Page';
import { EmptyState, Loaded } from '@/components/states';
import { type Paging, useApi, usePages } from '@/data/useApi';
import { MakeRunDialog, type Total, TotalFigure } from './MakeRunDialog';
import { numberedPaging, payeeColumn, RunBadge } from './payoutParts';

type Balance = OutputOf<'listOwed'>['balances'][number];

const balanceColumns: Column<Balance & { id: string }>[] = [
  payeeColumn,
  {
    title: tc('payouts.balance'),
    isNumeric: true,
    cell: ({ owedMinor, currency }) => (
      <Text fw={600} c={owedMinor < 0 ? 'warning' : undefined}>
        {formatMoney(owedMinor, currency)}
      </Text>
    ),
    width: 130,
  },
];

function Balances({ balances, paging }: { balances: Balance[]; paging: Paging }): ReactNode {
  return (
    <>
      <DataTable
        label={tc('payouts.owed')}
        columns={balanceColumns}
        rows={balances.map((balance) => ({ ...balance, id: balance.partnerId + balance.currency }))}
        empty={<EmptyState icon={CircleCheck} title={tc('payouts.nobodyOwedTitle')} text={tc('payouts.nobodyOwed')} />}
        paging={paging}
        minWidth={300}
      />
      {balances.some(({ owedMinor }) => owedMinor < 0) && (
        <Text px="md" py="sm" bg="var(--warning-soft)">
          {tc('payouts.behindExplained')}
        </Text>
      )}
    </>
  );
}

type RunRow = PayoutRun & { id: number };

const runColumns: Column<RunRow>[] = [
  {
    title: tc('payouts.run'),
    cell: (run) => (
      <>
        <RowLink to={runHref(run)}>{tc('payouts.runTitle', { runNumber: run.runNumber })}</RowLink>
        <Text size="xs" c="dimmed">
          {tc('payouts.toPartners', { count: run.partnerCount })}
        </Text>
      </>
    ),
  },
  { title: tc('payouts.made'), width: 120, cell: ({ createdAt }) => formatOwnDate(createdAt) },
  { title: tc('payouts.status'), width: 90, cell: (run) => <RunBadge run={run} /> },
  {
    title: tc('payouts.amount'),
    width: 120,
    isNumeric: true,
    cell: (run) => formatMoney(run.amountMinor, run.currency),
  },
];

function Runs(): ReactNode {
  const { query, paging } = usePages('listPayoutRuns', (before) => ({ before }));
  return (
    <Loaded query={query}>
      {({ runs }) => (
        <DataTable<RunRow>
          label={tc('payouts.runs')}
          columns={runColumns}
          rows={runs.map((run) => ({ ...run, id: run.runNumber }))}
          href={runHref}
          empty={<EmptyState icon={Banknote} title={tc('payouts.noRunsTitle')} text={tc('payouts.noRuns')} />}
          paging={paging}
          minWidth={440}
        />
      )}
    </Loaded>
  );
}

export function PayoutsPage(): ReactNode {
  const [page, setPage] = useState(1);
  const [chosen, setChosen] = useState<Total | null>(null);
  const owed = useApi('listOwed', { page }, { placeholderData: keepPreviousData });
  const totals = owed.data?.totals ?? [];

  function choose(total: Total): void {
    setChosen(total);
    // The page may have been open for hours, and the sum to confirm must be today's.
    void owed.refetch();
  }

  return (
    <Page title={tc('nav.payouts')} description={tc('payouts.intro')}>
      {totals.map((total) => (
        <TotalFigure key={total.currency} total={total}>
          <Button onClick={() => choose(total)}>{tc('payouts.make.open')}</Button>
        </TotalFigure>
      ))}
      <SimpleGrid cols={{ base: 1, lg: 2 }} style={{ alignItems: 'start' }}>
        <Panel title={tc('payouts.owed')} isFlush>
          <Loaded query={owed}>
            {({ balances, pageCount }) => (
              <Balances balances={balances} paging={numberedPaging(page, pageCount, setPage)} />
            )}
          </Loaded>
        </Panel>
        <Panel title={tc('payouts.runs')} isFlush>
          <Runs />
        </Panel>
      </SimpleGrid>
      {chosen && (
        <MakeRunDialog
          total={totals.find(({ currency }) => currency === chosen.currency) ?? chosen}
          onClose={() => setChosen(null)}
        />
      )}
    </Page>
  );
}
