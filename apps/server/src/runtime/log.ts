import { type DestinationStream, type Logger, type LoggerOptions, pino } from 'pino';
import { DatabaseUnavailable } from '../db/unavailable';

const OUTAGE_LINE_EVERY_MS = 30_000;

/** A message can quote a row, a request or an address, so it stops at a quote or bracket, and loses words with a digit or @. */
function withoutValues(message: string): string {
  return message.replace(/(?<!\w)["'`“<({[].*/s, '…').replace(/\S+/g, (word) => (/[\d@]/.test(word) ? '…' : word));
}

/** Drivers hang the failing row or address on their errors, so only these fields are logged. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: withoutValues(String(error)) };
  const { name: type, message, stack = '', code, constraint } = error as Error & { code?: string; constraint?: string };
  const frames = stack.replace(message, '').match(/^ +at .*/gm);
  return { type, code, constraint, message: withoutValues(message), stack: frames?.join('\n') };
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
export function createLog(level: string, destination: DestinationStream = process.stderr): Logger {
  return pino({ level, hooks: quietenOutages(), serializers: { err: serializeError } }, destination);
}
