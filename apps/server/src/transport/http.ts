import { type Endpoint, endpoints, openApiDocument, Refusal, SERVER_TIME_HEADER } from '@errand/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { version } from '../../package.json';
import type { Services } from '../runtime/services';
import type { Gate } from './gate';
import { parseInput, sendProblem, toRefusal } from './problems';
import type { Route } from './route';

/** The largest real body, a booking with five stops in a three-byte script, is under 20 KB. */
const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

function addRoute(app: FastifyInstance, services: Services, gate: Gate, { name, handle }: Route): void {
  const endpoint: Endpoint = endpoints[name];
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    async handler(request, reply) {
      reply.header('cache-control', 'no-store').header(SERVER_TIME_HEADER, services.clock.now().getTime());
      const actor = await gate(request, endpoint.access);
      const fields = endpoint.method === 'GET' ? request.query : request.body;
      const input = parseInput(endpoint.input, {
        ...(typeof fields === 'object' ? fields : null),
        ...(request.params as object),
      });
      const idempotencyKey = request.headers['idempotency-key']?.toString();
      return handle(services, { input, actor, ip: request.ip, idempotencyKey });
    },
  });
}

export function createHttpServer(services: Services, gate: Gate, routes: Route[]): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hop) => hop < services.settings.proxyHops,
  });
  app.setErrorHandler((error, _request, reply) => sendProblem(reply, toRefusal(error, services.log)));

  const unserved = Object.keys(endpoints).filter((name) => !routes.some((route) => route.name === name));
  if (unserved.length > 0) throw new Error(`The contract has endpoints with no route: ${unserved.join(', ')}`);
  for (const route of routes) addRoute(app, services, gate, route);

  let openApi: object | undefined;
  app.get('/openapi.json', () => (openApi ??= openApiDocument(version)));
  app.get('/healthz', async () => {
    await sql`select 1`.execute(services.db).catch(() => {
      throw new Refusal('unavailable', { database: 'down' });
    });
    return { status: 'ok', database: 'up' };
  });
  return app;
}
