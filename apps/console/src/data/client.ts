import { createClient } from '@errand/client';
import { SECOND_MS } from '@errand/domain';
import { QueryClient } from '@tanstack/react-query';
import { v4 } from 'uuid';

/** `crypto.randomUUID` is missing on plain-http pages, such as the demo opened over a LAN. */
export const newId = (): string => v4();

export const client = createClient({ baseUrl: location.origin, newId });
export const { api } = client;

export const nowMs = (): number => client.session.nowMs();

/** How often what is live is read again. */
export const POLL_MS = 4 * SECOND_MS;

export const queryClient = new QueryClient({
  // The client retries by itself, and says when the server cannot be reached.
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});
