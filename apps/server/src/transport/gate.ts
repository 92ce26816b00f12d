import { type Endpoint, Refusal } from '@errand/contract';
import { MINUTE_MS } from '@errand/domain';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../runtime/actor';
import { localLimiter } from './limits';
import type { Authenticate } from './sessions';

const REQUESTS_PER_ACCOUNT = { count: 1200, windowMs: MINUTE_MS };

/** Applies an endpoint's access rule, and gives the caller, or null where anyone may call. */
export type Gate = (request: FastifyRequest, access: Endpoint['access']) => Promise<Actor | null>;

export function createGate(authenticate: Authenticate): Gate {
  const isWithinLimit = localLimiter(REQUESTS_PER_ACCOUNT);
  return async (request, access) => {
    if (access === 'anyone') return null;
    const actor = await authenticate(/^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1]);
    if (!access.includes(actor.role)) throw new Refusal('forbidden');
    if (!isWithinLimit(actor.userId)) throw new Refusal('rate_limited', { minutes: 1 });
    return actor;
  };
}
