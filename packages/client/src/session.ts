/** Less than this is network delay, and following it would make countdowns jitter. */
const CLOCK_TOLERANCE_MS = 1500;

/** What HTTP and the socket share: the token, and the server's clock. */
export class Session {
  token: string | null = null;
  /** Called when the server rejects the token in use. */
  onRejected?: () => void;
  private clockOffsetMs = 0;

  /** The server's time. Deadlines are counted against it, since a phone's own clock may be wrong. */
  nowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  noteServerTime(serverMs: number): void {
    if (serverMs > 0 && Math.abs(serverMs - this.nowMs()) > CLOCK_TOLERANCE_MS) {
      this.clockOffsetMs = serverMs - Date.now();
    }
  }

  /** A late answer to an earlier token says nothing about the present one. */
  noteRejected(token: string | null): void {
    if (token !== null && token === this.token) this.onRejected?.();
  }
}
