import { z } from 'zod';
import { CUSTOMER, type Endpoint, PARTNER } from '../endpoint';
import { AmountMinor, Currency, Id, Instant, Nothing, text } from '../fields';
import { TaskRef, TaskView } from '../task-view';

export const RatingInput = z.object({ stars: z.int().min(1).max(5), comment: text(0, 500).default('') });

export const Earning = TaskView.pick({ category: true, locality: true, currency: true }).extend({
  taskId: Id,
  /** The booking's payout, a cancellation fee, or what staff paid for a task that did not run its course. */
  payoutMinor: AmountMinor,
  /** Taken back toward a refund to the customer. */
  deductedMinor: AmountMinor,
  extrasMinor: AmountMinor,
  tipMinor: AmountMinor,
  /** Cancelled, or handed to someone else. */
  wasCancelled: z.boolean(),
  endedAt: Instant,
});
export type Earning = z.infer<typeof Earning>;

export const earningsEndpoints = {
  rateTask: {
    kind: 'command',
    method: 'POST',
    path: '/v1/tasks/:taskId/rating',
    summary: 'Rate a completed task, once',
    access: CUSTOMER,
    input: RatingInput.extend(TaskRef.shape),
    output: TaskView,
  },
  getTodaysEarnings: {
    kind: 'query',
    method: 'GET',
    path: '/v1/partner/earnings/today',
    summary: 'What the partner has earned since midnight in the area where they last worked, tips included',
    access: PARTNER,
    input: Nothing,
    output: z.object({ amountMinor: z.int(), tipsMinor: z.int(), taskCount: z.int(), currency: Currency.nullable() }),
  },
  listEarnings: {
    kind: 'query',
    method: 'GET',
    path: '/v1/partner/earnings',
    summary: 'One page of the tasks that paid the partner, latest first. Pass `next` as `before` for the page after',
    access: PARTNER,
    input: z.object({ before: Id.optional() }),
    output: z.object({ earnings: z.array(Earning), next: Id.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
