import { setImmediate as nextLoop } from 'node:timers/promises';
import { type EndpointName, endpoints } from '@errand/contract';
import { SECOND_MS } from '@errand/domain';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { Cluster } from './cluster';
import type { Fault } from './faults';
import type { Oracle } from './oracle';
import type { Request } from './scheduler';
import type { Stage } from './stage';

interface Packet {
  dueMs: number;
  deliver(): unknown;
}

const ROUTES = Object.entries(endpoints)
  .map(([name, { method, path }]) => ({
    name: name as EndpointName,
    method,
    pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/?]+)')}(\\?|$)`),
    fieldCount: path.split(':').length,
  }))
  .sort((a, b) => a.fieldCount - b.fieldCount);

function readRequest(url: string, { method, body, headers }: RequestInit): Request {
  const route = ROUTES.find((candidate) => candidate.method === method && candidate.pattern.test(url));
  if (!route) throw new Error(`No endpoint answers ${method} ${url}`);
  const { authorization, 'idempotency-key': idempotencyKey } = headers as Record<string, string | undefined>;
  const input = { ...(typeof body === 'string' && JSON.parse(body)), ...route.pattern.exec(url)?.groups };
  return { name: route.name, input, token: authorization?.replace('Bearer ', ''), idempotencyKey };
}

/** As much of a response as the client reads. A real one is a stream, whose timing the seed could not fix. */
function toResponse({ statusCode, headers, body, rawPayload }: LightMyRequestResponse): Response {
  const response = {
    ok: statusCode < 400,
    status: statusCode,
    headers: { get: (name: string) => headers[name] },
    json: async () => JSON.parse(body),
    arrayBuffer: async () => rawPayload,
  };
  return response as unknown as Response;
}

/** Carries requests, replies and frames, and loses, repeats and delays them. */
export class Network {
  private readonly packets: Packet[] = [];

  constructor(
    readonly stage: Stage,
    readonly cluster: Cluster,
    readonly oracle: Oracle,
  ) {}

  get isEmpty(): boolean {
    return this.packets.length === 0;
  }

  /** When a packet sent now arrives. Some outlast the client's patience, and land after its retry. */
  arrivalMs(delay: Fault): number {
    const { time, faults, dice } = this.stage;
    return time.nowMs + (faults.strikes(delay) ? dice.between(1, dice.pick([5, 20, 90])) * SECOND_MS : 0);
  }

  send(dueMs: number, deliver: () => unknown): void {
    this.packets.push({ dueMs, deliver });
  }

  /** Delivers all that is due, and all that this sets off. */
  async drain(): Promise<void> {
    const { time, journal } = this.stage;
    while (!journal.violation) {
      await nextLoop();
      while (await this.cluster.deliverHint());
      const index = this.packets.findIndex(({ dueMs }) => dueMs <= time.nowMs);
      if (index < 0) return;
      await this.packets.splice(index, 1)[0]?.deliver();
    }
  }

  fetchFor(sender: string, remoteAddress: string): typeof fetch {
    const { faults, dice } = this.stage;
    return (address, init = {}) =>
      new Promise((resolve, reject) => {
        const url = String(address);
        const request = readRequest(url, init);
        const payload = init.body instanceof Uint8Array ? Buffer.from(init.body) : init.body;
        const message = { url, remoteAddress, payload, method: init.method, headers: init.headers } as InjectOptions;
        const reset = (): void => reject(new Error('Connection reset'));
        // Half of all losses are noticed at once, and half only when the client gives up.
        const lose = (): unknown => dice.chance(0.5) && reset();
        const answer = (reply: LightMyRequestResponse): unknown =>
          faults.strikes('reply_lost')
            ? lose()
            : this.send(this.arrivalMs('reply_delayed'), () => resolve(toResponse(reply)));
        init.signal?.addEventListener('abort', reset);

        if (faults.strikes('request_lost')) return lose();
        this.send(this.arrivalMs('request_delayed'), () => this.serve(sender, request, message, answer, reset));
        if (!faults.strikes('request_duplicated')) return;
        const echoMs = this.stage.time.nowMs + dice.pick([0, 0, 3, 30, 200]) * SECOND_MS;
        this.send(echoMs, () => this.serve(`${sender} (again)`, request, message));
      });
  }

  private serve(
    sender: string,
    request: Request,
    message: InjectOptions,
    answer?: (reply: LightMyRequestResponse) => void,
    onAbandoned?: () => void,
  ): Promise<void> {
    const { scheduler, journal } = this.stage;
    const { app, number } = this.cluster.anyServer();
    const label = `${sender} ${request.name} ${JSON.stringify(request.input).slice(0, 130)}`;
    this.oracle.noteRequest(request);
    return scheduler.start({ label, server: number, request, onAbandoned }, async () => {
      const reply = await app.inject(message);
      if (scheduler.running().mustCrash) return onAbandoned?.();
      const code = reply.statusCode < 400 ? null : String(reply.json().code);
      if (code) journal.count('refusals', code);
      else journal.count(endpoints[request.name].kind === 'query' ? 'reads' : 'actions', request.name);
      journal.note(`${label} → ${code ?? 'done'}`);
      const text = reply.headers['content-type'] === 'image/jpeg' ? '' : reply.body;
      this.oracle.noteOutput({ via: 'reply', token: code ? undefined : request.token, text });
      answer?.(reply);
    });
  }
}
