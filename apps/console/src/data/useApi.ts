import type { EndpointName, InputOf, OutputOf } from '@errand/contract';
import { keepPreviousData, type UseQueryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from './client';

export type ReadOptions<Name extends EndpointName> = Omit<UseQueryOptions<OutputOf<Name>>, 'queryKey' | 'queryFn'>;

/** Reads an endpoint, cached under `[name, input]`. */
export function useApi<Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  options?: ReadOptions<Name>,
): UseQueryResult<OutputOf<Name>> {
  const call = api[name] as (input: InputOf<Name>) => Promise<OutputOf<Name>>;
  return useQuery({ ...options, queryKey: [name, input], queryFn: () => call(input) });
}

export interface Paging {
  number: number;
  toPrevious: (() => void) | null;
  toNext: (() => void) | null;
}

type CursorOf<Name extends EndpointName> = OutputOf<Name> extends { next: infer Next } ? NonNullable<Next> : never;

/** One page at a time of a list whose reply has `next`. Other filters start again from the first page. */
export function usePages<Name extends EndpointName>(
  name: Name,
  inputAt: (cursor: CursorOf<Name> | undefined) => InputOf<Name>,
  options?: ReadOptions<Name>,
): { query: UseQueryResult<OutputOf<Name>>; paging: Paging } {
  const filters = JSON.stringify(inputAt(undefined));
  const [trail, setTrail] = useState({ filters, cursors: [] as CursorOf<Name>[] });
  if (trail.filters !== filters) setTrail({ filters, cursors: [] });
  const cursors = trail.filters === filters ? trail.cursors : [];
  const query = useApi(name, inputAt(cursors.at(-1)), { placeholderData: keepPreviousData, ...options });
  const next = (query.data as { next: CursorOf<Name> | null } | undefined)?.next ?? null;

  function toNext(cursor: CursorOf<Name>): void {
    if (!query.isPlaceholderData) setTrail({ filters, cursors: [...cursors, cursor] });
  }

  return {
    query,
    paging: {
      number: cursors.length + 1,
      toPrevious: cursors.length > 0 ? () => setTrail({ filters, cursors: cursors.slice(0, -1) }) : null,
      toNext: next === null ? null : () => toNext(next),
    },
  };
}
