import { addMs, earliest, OFFER_MS, offersAtOnce, routeKm, searchPace } from '@errand/domain';
import { type Selectable, sql } from 'kysely';
import type { Tables } from '../../db/schema';
import { type Change, tell } from '../../tasks/change';
import { withdrawOffers } from '../../tasks/offers';
import { cancelAndRefund } from '../../tasks/settlement';
import { firstStop } from '../../tasks/task-record';
import { type Candidate, eligiblePartners } from './candidates';
import { viewOffer } from './offer-view';

type OfferRow = Selectable<Tables['offers']>;

function partnerIds(offers: OfferRow[]): string[] {
  return offers.map((offer) => offer.partner_id);
}

async function offersAfterExpiry({ tx, task, now }: Change): Promise<OfferRow[]> {
  await tx
    .updateTable('offers')
    .set({ status: 'missed', times_missed: sql`times_missed + 1` })
    .where('task_id', '=', task.id)
    .where('status', '=', 'open')
    .where('expires_at', '<=', now)
    .execute();
  return tx.selectFrom('offers').selectAll().where('task_id', '=', task.id).execute();
}

/** Withdraws open offers from partners who have since gone offline or taken other work, and gives the rest. */
async function standingOffers(change: Change, offers: OfferRow[]): Promise<OfferRow[]> {
  const open = offers.filter((offer) => offer.status === 'open');
  const stillEligible = (await eligiblePartners(change, { among: partnerIds(open) }, open.length)).map(
    ({ partnerId }) => partnerId,
  );
  if (stillEligible.length < open.length) await withdrawOffers(change, stillEligible);
  return open.filter((offer) => stillEligible.includes(offer.partner_id));
}

/** Those not yet asked come first, then those who were asked least, so that nobody in reach is passed over. */
async function nextInLine(
  change: Change,
  offers: OfferRow[],
  wanted: number,
  reofferAfterMs: number,
): Promise<Candidate[]> {
  const fresh = await eligiblePartners(change, { except: partnerIds(offers) }, wanted);
  if (fresh.length >= wanted) return fresh;

  const askAgain = offers.filter(
    ({ status, expires_at }) =>
      status === 'withdrawn' || (status === 'missed' && addMs(expires_at, reofferAfterMs) <= change.now),
  );
  const timesMissed = new Map(askAgain.map((offer) => [offer.partner_id, offer.times_missed]));
  const again = await eligiblePartners(change, { among: partnerIds(askAgain) }, askAgain.length);
  again.sort((a, b) => (timesMissed.get(a.partnerId) ?? 0) - (timesMissed.get(b.partnerId) ?? 0));
  return [...fresh, ...again].slice(0, wanted);
}

async function makeOffer(change: Change, candidate: Candidate, expiresAt: Date): Promise<void> {
  const { tx, task } = change;
  const offer = {
    status: 'open',
    km_to_first_stop: routeKm([candidate, firstStop(task)]),
    expires_at: expiresAt,
  } as const;
  await tx
    .insertInto('offers')
    .values({ task_id: task.id, partner_id: candidate.partnerId, ...offer })
    .onConflict((conflict) => conflict.columns(['task_id', 'partner_id']).doUpdateSet(offer))
    .execute();
  tell(change, candidate.partnerId, { type: 'offer', offer: viewOffer(task, offer) });
}

/** One step of a booked task's search, from stored state alone, so any process can take it at any time. */
export async function advanceSearch(change: Change): Promise<void> {
  const { tx, task, now } = change;
  const deadline = task.search_deadline ?? now;
  if (now >= deadline) return cancelAndRefund(change, { cause: 'no_partner' });

  const offers = await offersAfterExpiry(change);
  const standing = await standingOffers(change, offers);
  const { reofferAfterMs, lookAgainMs } = searchPace(deadline, now);
  const wanted = offersAtOnce(offers.reduce((sum, offer) => sum + offer.times_missed, 0)) - standing.length;
  const chosen = await nextInLine(change, offers, wanted, reofferAfterMs);
  const expiresAt = earliest(addMs(now, OFFER_MS), deadline);
  for (const candidate of chosen) await makeOffer(change, candidate, expiresAt);

  const nextLook = chosen.length < wanted ? earliest(expiresAt, addMs(now, lookAgainMs)) : expiresAt;
  const dueAt = earliest(nextLook, ...standing.map((offer) => offer.expires_at));
  await tx.updateTable('tasks').set({ due_at: dueAt }).where('id', '=', task.id).execute();
}
