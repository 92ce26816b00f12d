import { Refusal } from '@errand/contract';
import type { FastifyInstance } from 'fastify';

const DRAIN_MS = 10_000;
const REAP_EVERY_MS = 50;

/** Once the server is closing, requests under way get a while to finish, and new ones are told to try again. */
export function drainOnClose(app: FastifyInstance): void {
  let isDraining = false;
  app.addHook('onRequest', (_request, _reply, done) => done(isDraining ? new Refusal('unavailable') : undefined));
  app.addHook('preClose', async () => {
    isDraining = true;
    // Node closes only the connections that are idle at first, and would keep the rest alive for over a minute.
    const reaping = setInterval(() => app.server.closeIdleConnections(), REAP_EVERY_MS).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    app.server.once('close', () => {
      clearInterval(reaping);
      clearTimeout(deadline);
    });
  });
}
