import { type Logger, type LoggerOptions, pino } from 'pino';
import { DatabaseUnavailable } from '../db/unavailable';

const OUTAGE_LINE_EVERY_MS = 30_000;

/** Drivers hang the failing row or address on their errors, so only these fields are logged. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: (error as NodeJS.ErrnoException).code, stack: error.stack };
}

/** With the database away every request and job fails alike, and one line stands for them all. */
function quietenOutages(): LoggerOptions['hooks'] {
  let quietUntilMs = 0;
  return {
    logMethod(args, write): void {
      if ((args[0] as { err?: unknown } | undefined)?.err instanceof DatabaseUnavailable) {
        if (performance.now() < quietUntilMs) return;
        quietUntilMs = performance.now() + OUTAGE_LINE_EVERY_MS;
      }
      write.apply(this, args);
    },
  };
}

/** To standard error, which leaves standard output to `--json`. */
export function createLog(level: string): Logger {
  return pino({ level, hooks: quietenOutages(), serializers: { err: serializeError } }, process.stderr);
}
