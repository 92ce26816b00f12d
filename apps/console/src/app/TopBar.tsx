import { isRefusal } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { Group, Kbd, Select, Text, TextInput } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { CloudOff, Search } from 'lucide-react';
import { type ReactNode, type SyntheticEvent, useEffect, useRef, useState } from 'react';
import { createSearchParams, useLocation, useNavigate, useSearchParams } from 'react-router';
import { useAreaChoice } from '@/data/areas';
import { useBoard } from '@/data/board';

const ALL_AREAS = 'all';

export function TaskSearch(): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const navigate = useNavigate();
  const [params] = useSearchParams();
  const searched = (useLocation().pathname === '/' && params.get('q')) || '';
  const [typed, setTyped] = useState(searched);
  useEffect(() => setTyped(searched), [searched]);
  useHotkeys([['/', () => input.current?.select()]]);

  function search(event: SyntheticEvent): void {
    event.preventDefault();
    const q = typed.trim();
    void navigate({ pathname: '/', search: q && String(createSearchParams({ q })) });
  }

  return (
    <form onSubmit={search} style={{ flex: '0 1 400px', marginRight: 'auto' }}>
      <TextInput
        ref={input}
        type="search"
        maxLength={100}
        aria-label={tc('shell.search')}
        placeholder={tc('shell.searchHint')}
        leftSection={<Search size={16} />}
        rightSection={typed ? null : <Kbd size="xs">/</Kbd>}
        value={typed}
        onChange={(event) => setTyped(event.currentTarget.value)}
      />
    </form>
  );
}

export function AreaPicker(): ReactNode {
  const { areas = [], area, choose } = useAreaChoice();
  if (areas.length < 2) return null;
  return (
    <Select
      w={200}
      aria-label={tc('shell.area')}
      allowDeselect={false}
      data={[
        { value: ALL_AREAS, label: tc('shell.allAreas') },
        ...areas.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={area?.id ?? ALL_AREAS}
      onChange={choose}
    />
  );
}

/** The board is read every few seconds on every page, so it is the first to know. */
export function ConnectionNotice(): ReactNode {
  const { error } = useBoard();
  if (!error || isRefusal(error, 'unauthenticated')) return null;
  return (
    <Group role="alert" gap={8} wrap="nowrap" px="sm" py={6} bdrs="md" bg="var(--warning-soft)" c="warning">
      <CloudOff size={16} style={{ flex: 'none' }} />
      <Text fw={600} lh={1.2} lineClamp={2}>
        {tc('shell.unreachable')}
      </Text>
    </Group>
  );
}
