import type { AuditEntry } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Anchor, Text } from '@mantine/core';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '@/data/useApi';
import { type Column, DataTable } from './DataTable';
import { describeAudit } from './describeAudit';
import { partnerHref, runHref } from './links';
import { formatOwnMoment } from './ownClock';
import { EmptyState, Loaded } from './states';
import { taskHref } from './taskParts';

function What({ entry }: { entry: AuditEntry }): ReactNode {
  const { sentence, facts } = describeAudit(entry);
  const { reason } = entry;
  return (
    <>
      <Text fw={600}>{sentence}</Text>
      <Text c="dimmed">{[...facts, ...(reason ? [tc('audit.reason', { reason })] : [])].join(' · ')}</Text>
    </>
  );
}

function subjectsOf({ taskId, taskReference: reference, partnerId, partnerName, details }: AuditEntry): string[][] {
  const { areaId, areaName, runNumber } = details;
  return [
    taskId && [taskHref({ id: taskId }), reference ? tc('tasks.reference', { reference }) : tc('audit.task')],
    partnerId && [partnerHref({ id: partnerId }), partnerName ?? tc('audit.partner')],
    typeof runNumber === 'number' && [runHref({ runNumber }), tc('payouts.runTitle', { runNumber })],
    typeof areaId === 'string' && [`/areas/${areaId}`, String(areaName)],
  ].filter((subject) => Array.isArray(subject));
}

const columns: Column<AuditEntry>[] = [
  { title: tc('audit.when'), width: 196, cell: ({ at }) => <Text c="dimmed">{formatOwnMoment(at)}</Text> },
  { title: tc('audit.what'), cell: (entry) => <What entry={entry} /> },
  {
    title: tc('audit.about'),
    width: '17%',
    cell: (entry) =>
      subjectsOf(entry).map(([to = '', name]) => (
        <Anchor key={to} component={Link} to={to} display="block" truncate>
          {name}
        </Anchor>
      )),
  },
  {
    title: tc('audit.staff'),
    width: '22%',
    cell: ({ staff }) => (
      <Text truncate title={staff}>
        {staff}
      </Text>
    ),
  },
];

/** What staff did, to anything or to one partner. */
export function AuditLog({ partnerId }: { partnerId?: string }): ReactNode {
  const { query, paging } = usePages('listAuditLog', (before) => ({ partnerId, before }));
  const empty = <EmptyState icon={ScrollText} title={tc('audit.emptyTitle')} text={tc('audit.empty')} />;
  return (
    <Loaded query={query}>
      {({ entries }) => (
        <DataTable
          label={tc('nav.audit')}
          columns={columns}
          rows={entries}
          empty={empty}
          paging={paging}
          minWidth={720}
        />
      )}
    </Loaded>
  );
}
