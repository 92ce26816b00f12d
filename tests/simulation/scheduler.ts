import { setImmediate as nextLoop } from 'node:timers/promises';
import type { EndpointName } from '@errand/contract';
import type { Fault, Faults } from './faults';

/** A request as the network saw it. */
export interface Request {
  name: EndpointName;
  input: Record<string, unknown>;
  token: string | undefined;
  idempotencyKey: string | undefined;
}

/** One piece of a server's work: a request, a job of the sweep, or what a frame or hint sets off. */
export interface Strand {
  label: string;
  server: number;
  request?: Request;
  /** Its server died first. */
  onAbandoned?(): void;
  /** Called once the oracle has judged its last turn. */
  onEnded?(): void;
  /** For a hint, the turn that published it. */
  hintTurn?: number;
  firstTurn: number;
  /** The database failed it on purpose, so an error is no surprise. */
  wasFailed: boolean;
  mustCrash: boolean;
  unfinished: number;
  waiting: (() => void)[];
}

type NewStrand = Pick<Strand, 'label' | 'server' | 'request' | 'hintTurn' | 'onAbandoned'>;

/**
 * Runs one strand at a time, until it ends or is paused between two transactions or at the provider. Others then
 * overtake it, so the seed decides how work interleaves, and the machine's speed does not.
 */
export class Scheduler {
  turn = 0;
  current: Strand | null = null;
  paused: Strand[] = [];
  afterTurn: (strand: Strand) => Promise<void> = async () => {};
  private databaseUsers = 0;
  private wake = (): void => {};

  constructor(private readonly faults: Faults) {}

  start(fields: NewStrand, begin: () => unknown): Promise<void> {
    const state = { firstTurn: this.turn + 1, wasFailed: false, mustCrash: false, unfinished: 0, waiting: [] };
    return this.takeTurn({ ...fields, ...state }, () => void this.track(Promise.resolve(begin())));
  }

  resume(strand: Strand): Promise<void> {
    this.paused = this.paused.filter((other) => other !== strand);
    return this.takeTurn(strand, () => {
      for (const go of strand.waiting.splice(0)) go();
    });
  }

  abandon(server: number): void {
    for (const strand of this.paused) if (strand.server === server) strand.onAbandoned?.();
    this.paused = this.paused.filter((strand) => strand.server !== server);
  }

  /** Keeps the turn open for work that leaves the event loop, such as checking a signature. */
  track<Result>(work: Promise<Result>): Promise<Result> {
    const strand = this.running();
    strand.unfinished++;
    return work.finally(() => {
      strand.unfinished--;
      this.wake();
    });
  }

  /** Keeps the turn open until the function that it returns is called. */
  useDatabase(): () => void {
    this.databaseUsers++;
    return () => {
      this.databaseUsers--;
      this.wake();
    };
  }

  /** A point at which the strand may be overtaken, or its server may die. */
  async checkpoint(pause: Fault, crash: Fault): Promise<void> {
    const strand = this.running();
    strand.mustCrash ||= this.faults.strikes(crash);
    if (!strand.mustCrash && !this.faults.strikes(pause)) return;
    await new Promise<void>((go) => {
      strand.waiting.push(go);
      this.wake();
    });
  }

  running(): Strand {
    if (!this.current) throw new Error('A server did some work outside any turn, so the run would not repeat');
    return this.current;
  }

  private async takeTurn(strand: Strand, go: () => void): Promise<void> {
    this.turn++;
    this.current = strand;
    go();
    const isAtRest = (): boolean => this.databaseUsers === 0 && (strand.unfinished === 0 || strand.waiting.length > 0);
    do {
      while (!isAtRest()) await new Promise<void>((wake) => Object.assign(this, { wake }));
      await nextLoop();
    } while (!isAtRest());
    this.current = null;
    if (strand.waiting.length > 0) this.paused.push(strand);
    await this.afterTurn(strand);
    strand.onEnded?.();
  }
}
