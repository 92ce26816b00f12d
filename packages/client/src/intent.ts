import { type EndpointName, type InputOf, isRefusal, type OutputOf } from '@errand/contract';
import type { Api, CallOptions } from './http';

/** One control's calls. When the answer never came, doing the same again reuses the key, so it takes effect once. */
export class Intent {
  private unanswered: { request: string; bytes: unknown; idempotencyKey: string } | null = null;

  constructor(
    private readonly api: Api,
    private readonly newId: () => string,
  ) {}

  async send<Name extends EndpointName>(name: Name, input: InputOf<Name>): Promise<OutputOf<Name>> {
    const call = this.api[name] as (input: InputOf<Name>, options: CallOptions) => Promise<OutputOf<Name>>;
    // An upload is told by its identity, since as JSON it would be many times its own size.
    const { bytes, ...fields }: { bytes?: unknown } = { ...(input as object) };
    const request = JSON.stringify([name, fields]);
    const last = this.unanswered;
    const idempotencyKey = last?.request === request && last.bytes === bytes ? last.idempotencyKey : this.newId();
    this.unanswered = { request, bytes, idempotencyKey };
    try {
      const reply = await call(input, { idempotencyKey });
      this.unanswered = null;
      return reply;
    } catch (error) {
      // None of these says what became of an earlier try.
      if (!isRefusal(error, 'offline', 'internal', 'unavailable', 'rate_limited')) this.unanswered = null;
      throw error;
    }
  }
}
