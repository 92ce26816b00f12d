import { EventEmitter } from 'node:events';
import { Connection } from '../../apps/server/src/transport/connection';
import type { Network } from './network';

const CLOSE_ABNORMAL = 1006;

/** A WebSocket whose far end is a real `Connection`. As over TCP, frames may be late, but keep their order. */
export function socketClass(network: Network): typeof WebSocket {
  const { stage, cluster, oracle } = network;

  class SimulatedSocket {
    onopen?: (() => void) | null;
    onmessage?: ((event: { data: string }) => void) | null;
    onclose?: ((event: { code: number }) => void) | null;
    private readonly server = cluster.anyServer();
    private readonly lastArrivalMs = { up: 0, down: 0 };
    private token?: string;
    /** A dead mobile link: nothing passes, and neither end is told. */
    private isSilent = false;
    private readonly farEnd = Object.assign(new EventEmitter(), {
      OPEN: 1,
      readyState: 1,
      bufferedAmount: 0,
      send: (text: string) => this.sendDown(text),
      ping: (): unknown => this.isSilent || queueMicrotask(() => this.farEnd.emit('pong')),
      close: (code: number) => this.cut(code),
      terminate: () => this.cut(CLOSE_ABNORMAL),
    });
    private readonly connection = new Connection(
      this.server.live,
      this.farEnd as unknown as ConstructorParameters<typeof Connection>[1],
      this.server.seats,
      '192.0.2.1',
    );

    constructor() {
      this.server.connections.set(this.connection, () => this.cut(CLOSE_ABNORMAL));
      this.carry('down', () => this.onopen?.());
    }

    send(text: string): void {
      this.token ??= JSON.parse(text).token;
      if (stage.faults.strikes('socket_cut')) this.cut(CLOSE_ABNORMAL);
      this.isSilent ||= stage.faults.strikes('socket_silent');
      const strand = { label: `frame ${text.slice(0, 100)}`, server: this.server.number };
      this.carry('up', () => {
        if (this.farEnd.readyState !== this.farEnd.OPEN) return;
        return stage.scheduler.start(strand, () => this.farEnd.emit('message', Buffer.from(text), false));
      });
    }

    close(): void {
      this.cut(CLOSE_ABNORMAL);
    }

    private sendDown(text: string): void {
      if (this.farEnd.readyState !== this.farEnd.OPEN || stage.scheduler.current?.mustCrash) return;
      oracle.noteOutput({ via: 'socket', token: this.token, text, unawareSince: cluster.unawareSince(this.server) });
      this.carry('down', () => this.onmessage?.({ data: text }));
    }

    private cut(code: number): void {
      if (!this.server.connections.delete(this.connection)) return;
      this.farEnd.readyState = 3;
      this.farEnd.emit('close');
      this.carry('down', () => this.onclose?.({ code }));
    }

    private carry(way: 'up' | 'down', deliver: () => unknown): void {
      if (this.isSilent) return;
      this.lastArrivalMs[way] = Math.max(this.lastArrivalMs[way], network.arrivalMs('frame_delayed'));
      network.send(this.lastArrivalMs[way], deliver);
    }
  }

  return SimulatedSocket as unknown as typeof WebSocket;
}
