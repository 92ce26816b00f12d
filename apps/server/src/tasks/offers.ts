import { anyOf } from '../db/any-of';
import { type Change, tell } from './change';

/** Takes the task's open offers off partners' screens: all of them, or all but those to keep. */
export async function withdrawOffers(change: Change, keepPartnerIds: string[] = []): Promise<void> {
  const withdrawn = await change.tx
    .updateTable('offers')
    .set({ status: 'withdrawn' })
    .where('task_id', '=', change.task.id)
    .where('status', '=', 'open')
    .where((offer) => offer.not(offer('partner_id', '=', anyOf(keepPartnerIds))))
    .returning('partner_id')
    .execute();
  for (const offer of withdrawn) tell(change, offer.partner_id, { type: 'offer_closed' });
}
