import { LIVE_PATH } from '@errand/contract';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { recheckSubscriptions } from '../events/subscription';
import { type Repeater, repeat } from '../runtime/repeater';
import type { Services } from '../runtime/services';
import { Connection, createSeats, type LiveContext } from './connection';
import { networkOf } from './network';
import { recheckActors } from './sessions';

const MAX_FRAME_BYTES = 4096;
const UPGRADE_TIMEOUT_MS = 2000;
const BEAT_MS = 30_000;
const RECHECK_MS = 10_000;

export async function recheckConnections(services: Services, connections: Iterable<Connection>): Promise<void> {
  const signedIn = [...connections].flatMap((connection) =>
    connection.actor ? [{ connection, actor: connection.actor }] : [],
  );
  if (signedIn.length === 0) return;
  const stateOf = await recheckActors(
    services,
    signedIn.map(({ actor }) => actor),
  );
  for (const { connection, actor } of signedIn) connection.closeUnlessSame(stateOf(actor));
  await recheckSubscriptions(
    services,
    signedIn.flatMap(({ connection }) => [...connection.subscriptions.values()]),
  );
}

/** Serves the socket. The repeater it returns rechecks every token and channel, in case the bus lost a hint. */
export async function serveLive(app: FastifyInstance, context: LiveContext): Promise<Repeater> {
  const { services } = context;
  const connections = new Set<Connection>();
  const seats = createSeats();

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A polite close would wait half a minute for each dead link. Clients resume by number.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });
  // Node lets go of an upgrade, and the library closes only those that reach its own hook. One that was refused
  // earlier, or never routed, would stay open for good. Accepting an upgrade clears the timeout.
  app.server.prependListener('upgrade', ({ socket }) => socket.setTimeout(UPGRADE_TIMEOUT_MS, () => socket.destroy()));
  app.get(LIVE_PATH, { websocket: true }, (socket, request) => {
    const connection = new Connection(context, socket, seats, networkOf(request.ip));
    connections.add(connection);
    socket.on('close', () => connections.delete(connection));
  });

  const rechecking = repeat(() => recheckConnections(services, connections), RECHECK_MS, services.log);
  const beating = setInterval(() => {
    for (const connection of connections) connection.beat();
  }, BEAT_MS);
  app.addHook('onClose', () => {
    clearInterval(beating);
    return rechecking.stop();
  });
  return rechecking;
}
