import { type EndpointName, type InputOf, isRefusal, type OutputOf } from '@errand/contract';
import type { Api, CallOptions } from './http';

/** One control's calls. When the answer never came, doing the same again reuses the key, so it takes effect once. */
export class Intent {
  private unanswered: { request: string; idempotencyKey: string } | null = null;

  constructor(
    private readonly api: Api,
    private readonly newId: () => string,
  ) {}

  async send<Name extends EndpointName>(name: Name, input: InputOf<Name>): Promise<OutputOf<Name>> {
    const call = this.api[name] as (input: InputOf<Name>, options: CallOptions) => Promise<OutputOf<Name>>;
    const request = JSON.stringify([name, input]);
    const idempotencyKey = this.unanswered?.request === request ? this.unanswered.idempotencyKey : this.newId();
    this.unanswered = { request, idempotencyKey };
    try {
      const reply = await call(input, { idempotencyKey });
      this.unanswered = null;
      return reply;
    } catch (error) {
      if (!isRefusal(error, 'offline', 'internal', 'unavailable')) this.unanswered = null;
      throw error;
    }
  }
}
