import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { Page } from 'playwright-core';
import { onTestFinished } from 'vitest';

const LOOPBACK = '127.0.0.1';
const LOOPBACK_UDP = /( udp \d+ 127\.0\.0\.1 )(\d+)/;

/**
 * A network between two browsers that a test can cut. Each side is given a relay's port in place of the other's own.
 * A cut path never comes back, as when a phone changes network, so only new candidates can mend the call.
 */
export function cuttablePath() {
  const sockets = [];
  const relayPorts = new Map();
  let isBlocked = false;

  function listen(onMessage) {
    const socket = createSocket('udp4', (data, from) => isBlocked || onMessage(data, from.port)).bind(0, LOOPBACK);
    sockets.push(socket);
    return socket;
  }

  async function relayTo(port: number) {
    const exits = new Map();
    const entrance = listen((data, sender) => {
      if (!exits.has(sender))
        exits.set(
          sender,
          listen((reply) => entrance.send(reply, sender, LOOPBACK)),
        );
      exits.get(sender).send(data, port, LOOPBACK);
    });
    await once(entrance, 'listening');
    return entrance.address().port;
  }

  async function reroute(signal) {
    if (signal.type !== 'candidate') return [signal];
    const port = LOOPBACK_UDP.exec(signal.candidate)?.[2];
    if (!port) return [];
    if (!relayPorts.has(signal.candidate)) relayPorts.set(signal.candidate, await relayTo(Number(port)));
    const candidate = signal.candidate.replace(LOOPBACK_UDP, (_, start) => start + relayPorts.get(signal.candidate));
    return [{ ...signal, candidate }];
  }

  onTestFinished(() => {
    isBlocked = true;
    for (const socket of sockets) socket.close();
  });

  return {
    carry: (page: Page) =>
      page.route('**/v1/calls/*/signals', async (route) => {
        const body = route.request().postDataJSON();
        const signals = (await Promise.all(body.signals.map(reroute))).flat();
        await (signals.length > 0 ? route.continue({ postData: { ...body, signals } }) : route.fulfill({ json: {} }));
      }),
    cut() {
      for (const socket of sockets) socket.removeAllListeners('message');
    },
    /** Lets nothing through, now or later. */
    block() {
      isBlocked = true;
    },
    unblock() {
      isBlocked = false;
    },
  };
}
