import { type ParsedInputOf, Refusal } from '@errand/contract';
import { type Change, record } from '../../tasks/change';
import { isErased } from '../../tasks/task-record';
import { type Route, taskCommand } from '../../transport/route';

const MAX_OPEN_REPORTS_EACH = 5;

async function reportProblem(change: Change, { reason, note }: ParsedInputOf<'reportProblem'>): Promise<void> {
  const { tx, task, actor, now } = change;
  // A deleted customer's task must gain no new words about them.
  if (!actor || isErased(task)) throw new Refusal('not_allowed_now');
  if (task.open_reports.filter((id) => id === actor.userId).length >= MAX_OPEN_REPORTS_EACH) {
    throw new Refusal('problem_limit_reached');
  }
  await tx
    .insertInto('problem_reports')
    .values({
      id: change.random.id(),
      task_id: task.id,
      reporter_id: actor.userId,
      reporter_role: actor.role,
      reason,
      note,
      created_at: now,
    })
    .execute();
  await record(change, 'problem_reported');
}

export const supportRoutes: Route[] = [taskCommand('reportProblem', reportProblem)];
