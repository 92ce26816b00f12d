import type { Journal } from '../journal';
import { type Cause, type Facts, HELD } from './facts';
import type { Row } from './rows';

type Task = Row<'tasks'>;

const STAFF_ENDINGS = { completed: ['completeByStaff'], cancelled: ['cancelByStaff', 'rejectBooking'] };
const BEFORE_ARRIVAL = {
  ...STAFF_ENDINGS,
  booked: ['giveBack', 'reassignTask'],
  cancelled: ['cancelTask', ...STAFF_ENDINGS.cancelled],
};

/** From, to, and what may cause it. Written out afresh, so that a mistake in the product's table is not shared. */
const LEGAL: Record<string, Record<string, string[]>> = {
  draft: { pending_review: ['submitForReview', 'saveDraft'], booked: ['checkPayment', 'sweep'] },
  pending_review: {
    draft: ['approveRequest', 'saveDraft', 'discardDraft', 'deleteAccount', 'approvePartner'],
    rejected: ['rejectRequest', 'sweep'],
  },
  booked: {
    assigned: ['acceptOffer', 'assignTask', 'reassignTask'],
    cancelled: [...BEFORE_ARRIVAL.cancelled, 'sweep'],
  },
  assigned: { ...BEFORE_ARRIVAL, en_route: ['setOff'] },
  en_route: { ...BEFORE_ARRIVAL, on_task: ['arriveAtStop'] },
  on_task: { ...STAFF_ENDINGS, booked: ['reassignTask'], completed: ['completeTask', 'completeByStaff'] },
};

/** Only legal transitions, by the task's own people; one partner per task; no partner in two places at once. */
export class Lifecycle {
  private readonly plans = new Map<string, { startMs: number; endMs: number }>();

  constructor(
    private readonly journal: Journal,
    private readonly facts: Facts,
  ) {}

  check(before: Task | undefined, task: Task, cause: Cause): void {
    const { name, user, input } = cause;
    const demand = (holds: unknown, fault: string): void =>
      this.journal.require(holds, () => `Task ${task.id} ${fault}, by ${name}`);
    demand(before || task.status === 'draft', `began as ${task.status}`);
    if (!before) return;

    const isHandOver = before.status !== task.status && [before.status, task.status].includes('booked');
    demand(isHandOver || before.partner_id === task.partner_id, 'went from one partner straight to another');
    demand(before.customer_id === task.customer_id, 'changed its customer');
    if (before.status === task.status) return;

    const move = `${before.status} → ${task.status}`;
    this.journal.count('moves', move);
    this.journal.note(`  task ${task.id.slice(0, 8)} ${move}`);
    demand(LEGAL[before.status]?.[task.status]?.includes(name), `moved ${move}`);
    const isOwn = user && [task.customer_id, before.partner_id ?? task.partner_id].includes(user.id);
    demand(name === 'sweep' || user?.role === 'staff' || isOwn, `was moved ${move} by a stranger`);
    demand(name !== 'completeTask' || input.code === before.completion_code, 'was completed with a wrong code');
    demand(task.status !== 'booked' || task.category !== 'other' || task.is_approved, 'was booked unreviewed');
    if (!HELD.includes(task.status)) return;

    const others = [...this.facts.unfinished.values()].filter(
      ({ id, partner_id }) => partner_id === task.partner_id && id !== task.id,
    );
    demand(task.partner_id, 'is held by nobody');
    if (task.status === 'assigned')
      demand(!this.overlaps(task, others, cause.nowMs), 'overlaps another of its partner');
    else demand(!others.some(({ status }) => status !== 'assigned'), 'is under way beside another of its partner');
  }

  private overlaps(task: Task, others: Task[], nowMs: number): boolean {
    const startMs = Math.max(nowMs, task.scheduled_at ? Date.parse(task.scheduled_at) : 0);
    const endMs = startMs + task.estimated_minutes * 60_000;
    this.plans.set(task.id, { startMs, endMs });
    return others
      .flatMap(({ id }) => this.plans.get(id) ?? [])
      .some((plan) => plan.startMs < endMs && startMs < plan.endMs);
  }
}
