import { isIP } from 'node:net';
import { LIVE_PATH, Refusal } from '@errand/contract';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../runtime/services';
import type { Gate } from './gate';

/** For data, which no browser should keep, run or frame. Pages and their files set their own policy and caching. */
export const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** A web page can point its own name at this machine, and then read the demo's codes. It cannot do so with these. */
function isOwnName(hostname: string): boolean {
  return hostname.toLowerCase() === 'localhost' || isIP(hostname.replace(/^\[|\]$/g, '')) !== 0;
}

/** What applies to every request, whether or not it has a route. */
export function guardRequests(app: FastifyInstance, { demo }: Settings, gate: Gate): void {
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(DATA_HEADERS);
    if (demo && !isOwnName(request.hostname)) throw new Refusal('host_not_allowed');
    const { url = '' } = request.routeOptions;
    const isEndpoint = url.startsWith('/v1/') && url !== LIVE_PATH;
    if (!isEndpoint) gate.admitStranger(request);
  });
}
