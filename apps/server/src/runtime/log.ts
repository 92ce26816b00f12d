import { type Logger, pino } from 'pino';

/** Drivers hang the failing row or address on their errors, so only these fields are logged. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: (error as NodeJS.ErrnoException).code, stack: error.stack };
}

/** To standard error, which leaves standard output to `--json`. */
export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } }, process.stderr);
}
