import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createClient } from '@errand/client';
import { endpoints } from '@errand/contract';
import WebSocket from 'ws';

/** The public client, which here also insists that each reply is exactly what the contract says, and no more. */
export function testClient(baseUrl: string, options = {}) {
  const client = createClient({ baseUrl, newId: randomUUID, WebSocket, ...options });
  for (const [name, call] of Object.entries(client.api)) {
    client.api[name] = async (...args) => {
      const reply = await call(...args);
      if (!isDeepStrictEqual(endpoints[name].output.parse(reply), reply)) {
        throw new Error(`${name} replied with more than its contract: ${JSON.stringify(reply)}`);
      }
      return reply;
    };
  }
  return client;
}

export async function signIn(client, identifier: string, country?: string) {
  const { demoCode: code } = await client.api.requestCode({ identifier, country });
  const { token, account } = await client.api.signIn({ identifier, country, code });
  client.session.token = token;

  /** Opens the socket if need be, and collects what a channel sends. */
  function follow(kind, id: string, after?: number) {
    const heard = { events: [], closed: null, stop: () => {} };
    heard.stop = client.live.follow(kind, id, {
      after,
      onEvent: (data) => heard.events.push(data),
      onClosed: (reason) => Object.assign(heard, { closed: reason }),
    });
    if (client.live.link.status === 'stopped') client.live.link.start();
    return heard;
  }

  return { ...client, identifier, token, account, id: account.id, follow };
}

export type Person = Awaited<ReturnType<typeof signIn>>;
