import { Refusal } from '@errand/contract';
import { plannedTime, searchDeadline, setOffBy, travelMinutes } from '@errand/domain';
import type { Work } from '../../events/work';
import type { Actor } from '../../runtime/actor';
import { type Change, lockTask, move, tell } from '../../tasks/change';
import { withdrawOffers } from '../../tasks/offers';
import { checkPartner, isBusyFor } from '../../tasks/partner-time';
import { refundExtras } from '../../tasks/settlement';
import { hurrySearchesWaitingOn } from './duty';
import { advanceSearch } from './search';

/** Answers the partner's offer if it is still open, which is also their only right to touch a task they do not hold. */
function answerOffer(
  { tx, task, now }: Change,
  partnerId: string,
  status: 'accepted' | 'declined',
): Promise<{ km_to_first_stop: number } | undefined> {
  return tx
    .updateTable('offers')
    .set({ status })
    .where('task_id', '=', task.id)
    .where('partner_id', '=', partnerId)
    .where('status', '=', 'open')
    .where('expires_at', '>', now)
    .returning('km_to_first_stop')
    .executeTakeFirst();
}

export async function acceptOffer(work: Work, actor: Actor, taskId: string): Promise<void> {
  const change = { ...(await lockTask(work, taskId, null)), actor };
  const { task, now } = change;
  if (task.partner_id === actor.userId) return;
  const offer = await answerOffer(change, actor.userId, 'accepted');
  if (!offer) throw new Refusal('offer_gone');
  if (await checkPartner(change, actor.userId, (id) => isBusyFor(change, id))) throw new Refusal('partner_busy');

  const { start, end } = plannedTime(task.scheduled_at, task.estimated_minutes, now);
  const minutesAway = travelMinutes(offer.km_to_first_stop, task.quote.rates.averageSpeedKmh);
  await move(change, 'assign', {
    partner_id: actor.userId,
    planned_start: start,
    planned_end: end,
    set_off_by: setOffBy(task.scheduled_at, minutesAway, now),
  });
  await withdrawOffers(change);
  await hurrySearchesWaitingOn(work, actor.userId);
  tell(change, task.customer_id, { type: 'assigned' });
  tell(change, actor.userId, { type: 'offer_closed' });
}

export async function declineOffer(work: Work, actor: Actor, taskId: string): Promise<void> {
  const change = await lockTask(work, taskId, null);
  if (!(await answerOffer(change, actor.userId, 'declined'))) return;
  tell(change, actor.userId, { type: 'offer_closed' });
  await advanceSearch(change);
}

/** It costs the customer nothing: the search starts again, paid extras go back, and their count starts afresh. */
export async function giveBack(change: Change): Promise<void> {
  const { task, now } = change;
  await move(change, 'give_back', {
    partner_id: null,
    assignment: task.assignment + 1,
    planned_start: null,
    planned_end: null,
    set_off_by: null,
    search_deadline: searchDeadline(task.scheduled_at, now),
    due_at: now,
  });
  await refundExtras(change);
  tell(change, task.customer_id, { type: 'given_back' });
  await advanceSearch({ ...change, actor: null });
}
