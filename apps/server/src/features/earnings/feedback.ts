import { type ParsedInputOf, Refusal } from '@errand/contract';
import { maxTipMinor } from '@errand/domain';
import { sql } from 'kysely';
import { type Change, record } from '../../tasks/change';
import { isTipped } from '../../tasks/task-record';
import { feedbackUntil } from '../../tasks/task-view';

function assertFeedbackOpen({ task, now }: Change): void {
  const until = feedbackUntil(task);
  if (!until || now > until) throw new Refusal('feedback_closed');
}

export async function rateTask(change: Change, { stars, comment }: ParsedInputOf<'rateTask'>): Promise<void> {
  const { tx, task, now } = change;
  assertFeedbackOpen(change);
  if (task.rating) throw new Refusal('already_rated');
  await tx
    .insertInto('ratings')
    .values({ task_id: task.id, stars, comment: comment || null, created_at: now })
    .execute();
  await tx
    .updateTable('partner_profiles')
    .set({ rating_sum: sql`rating_sum + ${stars}`, rating_count: sql`rating_count + 1` })
    .where('user_id', '=', task.partner_id)
    .execute();
  await record(change, 'rated');
}

export function assertTipAllowed(change: Change, amountMinor: number): void {
  const { task } = change;
  assertFeedbackOpen(change);
  if (isTipped(task)) throw new Refusal('already_tipped');
  const maxMinor = maxTipMinor(task.quote.total);
  if (amountMinor > maxMinor) throw new Refusal('amount_too_high', { amountMinor: maxMinor, currency: task.currency });
}
