import { type Duty, Refusal } from '@errand/contract';
import type { LatLng } from '@errand/domain';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Work } from '../../events/work';
import { topics } from '../../providers/bus';
import type { Actor } from '../../runtime/actor';
import type { Services } from '../../runtime/services';
import { loadTask } from '../../tasks/task-record';
import { viewOffer } from './offer-view';
import { isWithinReach } from './reach';

/** Brings some searches' next step forward. It skips locked tasks, which keeps the lock order, and their timers remain. */
async function hurrySearches(work: Work, which: RawBuilder<SqlBool>): Promise<void> {
  await sql`
    update tasks set due_at = ${work.now} where id in (
      select id from tasks where due_at > ${work.now} and status = 'booked' and ${which}
      for no key update skip locked)`.execute(work.tx);
  work.hint(topics.due);
}

/** For when a partner can no longer take what they have been offered. */
export function hurrySearchesWaitingOn(work: Work, partnerId: string): Promise<void> {
  return hurrySearches(
    work,
    sql`id in (select task_id from offers where partner_id = ${partnerId} and status = 'open')`,
  );
}

export async function goOnline(work: Work, partnerId: string, point: LatLng): Promise<void> {
  await work.tx
    .updateTable('partner_profiles')
    .set({ is_online: true })
    .where('user_id', '=', partnerId)
    .where('standing', '=', 'approved')
    .returning('user_id')
    .executeTakeFirstOrThrow(() => new Refusal('partner_not_approved'));
  await work.positions.reportNow(work.tx, partnerId, point);
  await hurrySearches(
    work,
    sql`exists (select from stops where task_id = tasks.id and seq = 0 and ${isWithinReach(point)})`,
  );
}

export async function goOffline(work: Work, partnerId: string): Promise<void> {
  await work.tx.updateTable('partner_profiles').set({ is_online: false }).where('user_id', '=', partnerId).execute();
  await hurrySearchesWaitingOn(work, partnerId);
}

export async function readDuty({ db, clock }: Services, { actor }: { actor: Actor }): Promise<Duty> {
  const { is_online: isOnline } = await db
    .selectFrom('partner_profiles')
    .select('is_online')
    .where('user_id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  if (!isOnline) return { isOnline, offers: [] };
  const open = await db
    .selectFrom('offers')
    .selectAll()
    .where('partner_id', '=', actor.userId)
    .where('status', '=', sql.lit('open'))
    .where('expires_at', '>', clock.now())
    .orderBy('expires_at')
    .execute();
  return {
    isOnline,
    offers: await Promise.all(open.map(async (offer) => viewOffer(await loadTask(db, offer.task_id), offer))),
  };
}
