import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from 'pino';
import { withOwnClient } from '../db/server-client';
import { type Bus, type BusMessage, inProcessBus, topics } from './bus';

const CHANNEL = 'errand';
const CONNECTION = { name: 'errand-bus', timeoutMs: 5000 };
/** NOTIFY refuses 8,000 bytes, and the sender's id needs room. */
const MAX_BATCH_BYTES = 7900;
const MAX_UNSENT = 20_000;
const GATHER_MS = 2;
const HEARTBEAT_MS = 2000;
const RECONNECT_MS = 250;

type Hint = [topic: string, message: BusMessage];

export interface PostgresBus extends Bus {
  /** Sends what is left, and hangs up. */
  close(): Promise<void>;
}

function toPayloads(senderId: string, hints: Hint[]): string[] {
  const batches: string[][] = [];
  let roomBytes = 0;
  for (const hint of hints) {
    const text = JSON.stringify(hint);
    const sizeBytes = Buffer.byteLength(text) + 1;
    if (sizeBytes > roomBytes) {
      batches.push([]);
      roomBytes = MAX_BATCH_BYTES;
    }
    batches.at(-1)?.push(text);
    roomBytes -= sizeBytes;
  }
  return batches.map((batch) => `${senderId}[${batch.join()}]`);
}

/**
 * Tells this process's listeners at once, and other processes in batches. It has a connection of its own, so no
 * NOTIFY is ever inside a transaction. Whenever hints may have been lost, every process is told to recheck.
 */
export function postgresBus(url: string, log: Logger): PostgresBus {
  const local = inProcessBus();
  const senderId = randomUUID();
  let unsent: Hint[] = [];
  let isOpen = true;
  let isLost = false;
  let wake = (): void => {};

  function publish(topic: string, message: BusMessage = {}): void {
    local.publish(topic, message);
    // This process serves the work that it made due, and the others look every second anyway.
    if (topic === topics.due) return;
    if (unsent.length >= MAX_UNSENT) unsent = [[topics.missed, {}]];
    unsent.push([topic, message]);
    wake();
  }

  function receive({ payload = '' }: pg.Notification): void {
    if (payload.startsWith(senderId)) return;
    try {
      for (const hint of JSON.parse(payload.slice(senderId.length)) as Hint[]) local.publish(...hint);
    } catch (err) {
      log.error({ err }, 'A notification could not be delivered');
    }
  }

  async function untilThereIsNews(): Promise<void> {
    await new Promise<void>((resolve) => {
      const heartbeat = setTimeout(resolve, HEARTBEAT_MS);
      wake = () => {
        clearTimeout(heartbeat);
        resolve();
      };
    });
    await sleep(GATHER_MS);
  }

  /** An empty batch is the heartbeat, by which a dead connection is noticed. */
  async function carry(client: pg.Client): Promise<void> {
    client.on('notification', receive).on('error', () => wake());
    await client.query(`listen ${CHANNEL}`);
    if (isLost) log.info('The database is back');
    isLost = false;
    // Old positions would only mislead, and the recheck finds everything else.
    unsent = [];
    publish(topics.missed);
    while (isOpen || unsent.length > 0) {
      if (unsent.length === 0) await untilThereIsNews();
      const payloads = toPayloads(senderId, unsent.splice(0));
      await client.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads]);
    }
  }

  async function stayConnected(): Promise<void> {
    while (isOpen) {
      await withOwnClient(url, CONNECTION, carry).catch((err: unknown) => {
        if (!isLost) log.error({ err }, 'The connection to the database is lost; trying until it is back');
        isLost = true;
        return sleep(RECONNECT_MS);
      });
    }
  }

  const running = stayConnected();
  return {
    publish,
    listen: local.listen,
    close(): Promise<void> {
      isOpen = false;
      wake();
      return running;
    },
  };
}
