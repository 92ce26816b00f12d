import { createHash } from 'node:crypto';

const LINES_KEPT = 60;

export const topics = ['actions', 'reads', 'refusals', 'faults', 'moves', 'ends', 'checks'] as const;
export type Topic = (typeof topics)[number];
export type Counts = Record<Topic, Record<string, number>>;

/** What a run did: counts, its latest lines, a digest of all that the servers sent, and the first invariant that broke. */
export class Journal {
  step = 0;
  violation: string | null = null;
  readonly counts = Object.fromEntries(topics.map((topic) => [topic, {}])) as Counts;
  readonly lines: string[] = [];
  private readonly hash = createHash('sha256');

  constructor(private readonly onLine?: (line: string) => void) {}

  count(topic: Topic, name: string): void {
    this.counts[topic][name] = (this.counts[topic][name] ?? 0) + 1;
  }

  note(text: string): void {
    if (this.violation) return;
    const line = `${this.step}: ${text}`;
    this.onLine?.(line);
    if (this.lines.push(line) > LINES_KEPT) this.lines.shift();
  }

  /** Goes into the digest. */
  witness(text: string): void {
    this.hash.update(`${this.step} ${text}`);
  }

  digest(): string {
    return this.hash.copy().digest('hex').slice(0, 16);
  }

  /** Recorded and not thrown, since the product's own code might catch it. The run stops after this step. */
  require(holds: unknown, describe: () => string): void {
    if (!holds) this.violation ??= describe();
  }
}
