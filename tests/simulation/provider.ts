import { MINUTE_MS } from '@errand/domain';
import type { Db } from '../../apps/server/src/db/database';
import {
  type LocalPaymentProvider,
  localPaymentProvider,
} from '../../apps/server/src/providers/payment/local-provider';
import type { Stage } from './stage';

/** The real local provider, at the far end of a line that fails before or after a call has taken effect. */
export function distantProvider({ dice, time, faults, scheduler, journal }: Stage, db: Db): LocalPaymentProvider {
  const provider = localPaymentProvider(db, time.trueClock, dice);
  let downUntilMs = 0;

  async function call<Answer>(name: string, ask: () => Promise<Answer>): Promise<Answer> {
    await scheduler.checkpoint('paused_at_provider', 'crash_before_provider');
    if (faults.strikes('provider_outage')) downUntilMs = time.nowMs + dice.between(1, 5) * MINUTE_MS;
    const isDown = faults.isOn && time.nowMs < downUntilMs;
    if (isDown || faults.strikes('provider_timeout_before')) throw new Error('The provider timed out');
    const answer = await ask().catch((error: Error) => {
      journal.require(false, () => `The provider had to turn down a ${name}: ${error.message}`);
      throw error;
    });
    await scheduler.checkpoint('paused_at_provider', 'crash_after_provider');
    if (faults.strikes('provider_timeout_after')) throw new Error('The provider timed out');
    return answer;
  }

  return {
    ...provider,
    createOrder: (...args) => call('new order', () => provider.createOrder(...args)),
    getStatus: (...args) => call('question', () => provider.getStatus(...args)),
    refund: (...args) => call('refund', () => provider.refund(...args)),
  };
}
