import { type CallSignal, type CallView, isRefusal, MAX_SIGNALS_PER_REQUEST } from '@errand/contract';
import { api } from '@/data/client';
import { newId } from '@/device';

const RETRY_MS = 1000;

/** Sends one round's signals once and in order, and holds them while the server cannot be reached. */
export class SignalOutbox {
  private readonly waiting: CallSignal[] = [];
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly call: Pick<CallView, 'meetingRef' | 'round'>,
    private readonly onRefused: (error: unknown) => void,
  ) {}

  send(signal: CallSignal): void {
    this.waiting.push(signal);
    if (!this.isSending) void this.drain();
  }

  close(): void {
    this.isClosed = true;
  }

  private async drain(): Promise<void> {
    this.isSending = true;
    while (this.waiting.length > 0 && !this.isClosed)
      await this.deliver(this.waiting.splice(0, MAX_SIGNALS_PER_REQUEST));
    this.isSending = false;
  }

  private async deliver(signals: CallSignal[]): Promise<void> {
    const { meetingRef, round } = this.call;
    const idempotencyKey = newId();
    while (!this.isClosed) {
      try {
        await api.sendCallSignals({ meetingRef, round, signals }, { idempotencyKey });
        return;
      } catch (error) {
        if (!isRefusal(error, 'offline', 'internal', 'unavailable')) return this.onRefused(error);
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  }
}
