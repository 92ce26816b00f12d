import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { withOwnClient } from './server-client';
import { DatabaseUnavailable } from './unavailable';

const CHECK_EVERY_MS = 1000;
const PROBE = { name: 'errand-probe', timeoutMs: 3000 };
/** How long a request waits to hear that a silent database is back. */
const SECOND_CHANCE_MS = 250;

export interface SilenceWatch {
  /** Throws while the database is known to be silent. */
  admit(): Promise<void>;
  /** Watches one wait for the database. */
  during<Result>(waiting: Promise<Result>): Promise<Result>;
}

/**
 * A slow query and a database that has vanished look the same from their own connection. So once anything has waited
 * a second, a new connection asks. If nothing at all answers, `onSilent` cuts the waits short.
 */
export function watchForSilence(url: string, onSilent: () => void): SilenceWatch {
  let isSilent = false;
  let answers = 0;
  let probing: Promise<void> | undefined;

  async function ask(): Promise<void> {
    const answersBefore = answers;
    const hasAnswered = await withOwnClient(url, PROBE, (client) => client.query('select')).then(
      () => true,
      (error) => error instanceof pg.DatabaseError,
    );
    isSilent = !hasAnswered && answers === answersBefore;
    probing = undefined;
    if (isSilent) onSilent();
  }
  const probe = (): Promise<void> => (probing ??= ask());

  return {
    async admit(): Promise<void> {
      if (isSilent) await Promise.race([probe(), sleep(SECOND_CHANCE_MS)]);
      if (isSilent) throw new DatabaseUnavailable(new Error('The database does not answer'));
    },
    async during(waiting) {
      const timer = setInterval(probe, CHECK_EVERY_MS);
      try {
        const result = await waiting;
        answers++;
        return result;
      } finally {
        clearInterval(timer);
      }
    },
  };
}
