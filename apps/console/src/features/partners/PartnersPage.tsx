import { type PartnerEntry, standings } from '@errand/contract';
import { t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Avatar, Badge, Group, Tabs, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { Search, Star, Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Navigate, useSearchParams } from 'react-router';
import { type Column, DataTable } from '@/components/DataTable';
import { partnerHref, RowLink } from '@/components/links';
import { formatOwnDate } from '@/components/ownClock';
import { Page, Panel } from '@/components/Page';
import { usePhotoUrl } from '@/components/Photo';
import { EmptyState, Loaded } from '@/components/states';
import { useBoard } from '@/data/board';
import { POLL_MS } from '@/data/client';
import { usePages } from '@/data/useApi';
import { StandingBadges } from './partnerParts';

const filters = [...standings, 'all'] as const;
type Filter = (typeof filters)[number];
const TYPING_PAUSE_MS = 250;

function Name({ partner }: { partner: PartnerEntry }): ReactNode {
  const { url } = usePhotoUrl(partner.photoId, 'thumbnail');
  return (
    <Group gap={10} wrap="nowrap">
      <Avatar aria-hidden alt="" src={url} name={partner.name} color="accent" size={34} />
      <RowLink to={partnerHref(partner)}>{partner.name}</RowLink>
    </Group>
  );
}

function Rating({ ratingAvg, ratingCount }: PartnerEntry): ReactNode {
  if (ratingAvg === null) return <Text c="dimmed">{t('task.noRating')}</Text>;
  return (
    <Group gap={6} wrap="nowrap">
      <Star size={14} color="var(--warning)" fill="var(--warning)" />
      {t('task.rating', { average: ratingAvg.toFixed(1), count: ratingCount })}
    </Group>
  );
}

const columns: Column<PartnerEntry>[] = [
  { title: tc('partners.name'), cell: (partner) => <Name partner={partner} /> },
  { title: tc('partners.contact'), width: '25%', cell: ({ phone, email }) => <Text truncate>{phone ?? email}</Text> },
  { title: tc('partners.status'), width: 150, cell: (partner) => <StandingBadges partner={partner} /> },
  { title: tc('partners.rating'), width: 170, cell: (partner) => <Rating {...partner} /> },
  { title: tc('partners.since'), width: 120, cell: ({ since }) => formatOwnDate(since) },
];

function Roster({ filter, text }: { filter: Filter; text: string }): ReactNode {
  const { query, paging } = usePages(
    'searchPartners',
    (before) => ({ standing: filter === 'all' ? undefined : filter, text: text || undefined, before }),
    { refetchInterval: filter === 'pending' && POLL_MS },
  );
  const empty = text ? (
    <EmptyState icon={Search} title={tc('partners.noMatchTitle')} text={tc('partners.noMatch')} />
  ) : (
    <EmptyState
      icon={Users}
      title={tc(`partners.empty.${filter}`)}
      text={filter === 'suspended' ? undefined : tc('partners.howToApply')}
    />
  );
  return (
    <Loaded query={query}>
      {({ partners }) => (
        <DataTable
          label={tc('nav.partners')}
          columns={columns}
          rows={partners}
          href={partnerHref}
          empty={empty}
          paging={paging}
          minWidth={780}
        />
      )}
    </Loaded>
  );
}

export function PartnersPage(): ReactNode {
  const [params, setParams] = useSearchParams();
  const [typed, setTyped] = useState('');
  const [text] = useDebouncedValue(typed.trim(), TYPING_PAUSE_MS);
  const board = useBoard();
  const applicants = board.data?.counts.applicants ?? 0;
  const filter = filters.find((known) => known === params.get('show'));
  const show = (chosen: string | null): void => setParams({ show: chosen ?? 'all' }, { replace: true });

  // Settled once, in the address, so that the list stays put when someone applies.
  if (!filter) return !board.isPending && <Navigate replace to={`?show=${applicants > 0 ? 'pending' : 'all'}`} />;

  const search = (
    <TextInput
      w={280}
      type="search"
      maxLength={100}
      aria-label={tc('partners.search')}
      placeholder={tc('partners.searchHint')}
      leftSection={<Search size={16} />}
      value={typed}
      onChange={({ currentTarget }) => {
        // A new search looks through everyone.
        if (!typed) show('all');
        setTyped(currentTarget.value);
      }}
    />
  );
  return (
    <Page title={tc('nav.partners')} description={tc('partners.intro')} actions={search}>
      <Panel isFlush>
        <Tabs value={filter} onChange={show}>
          <Tabs.List px="xs" pt={4}>
            {filters.map((value) => (
              <Tabs.Tab
                key={value}
                value={value}
                rightSection={value === 'pending' && applicants > 0 && <Badge color="warning">{applicants}</Badge>}
              >
                {tc(`partners.filter.${value}`)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel value={filter}>
            <Roster filter={filter} text={text} />
          </Tabs.Panel>
        </Tabs>
      </Panel>
    </Page>
  );
}
