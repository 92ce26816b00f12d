const SERIALIZATION_FAILURE = '40001';
const DEADLOCK = '40P01';

/**
 * The database could not be reached, or could not do it just now, and the same may be tried again.
 * It is no Refusal, which would read as a verdict on the caller and end their session or subscription.
 */
export class DatabaseUnavailable extends Error {
  readonly code: string | undefined;

  constructor(cause: NodeJS.ErrnoException) {
    super(cause.message || cause.code);
    this.name = 'DatabaseUnavailable';
    this.code = cause.code;
  }
}

/** Postgres undid the transaction in favour of another, so running it again at once is likely to work. */
export function isConflict(error: unknown): boolean {
  return error instanceof DatabaseUnavailable && (error.code === DEADLOCK || error.code === SERIALIZATION_FAILURE);
}
