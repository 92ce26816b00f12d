import { Refusal, type TaskFile } from '@errand/contract';
import { zonedIso } from '@errand/domain/schedule';
import type { Db } from '../../db/database';
import { balanceOf } from '../../ledger/balances';
import type { Actor } from '../../runtime/actor';
import type { Services } from '../../runtime/services';
import { refundableExtrasMinor, refundableMinor, usualPayoutMinor } from '../../tasks/settlement';
import { loadTaskFor, type TaskRecord } from '../../tasks/task-record';
import { viewTask } from '../../tasks/task-view';
import { boardTasks } from './board-tasks';

/** What the task's partner has of its money, tips aside. */
export async function partnerShareMinor(db: Db, task: TaskRecord): Promise<number> {
  const { share } = await db
    .selectFrom('ledger_entries')
    .select(balanceOf('partner').as('share'))
    .where('task_id', '=', task.id)
    .where('partner_id', '=', task.partner_id)
    .where('reason', '<>', 'tip')
    .executeTakeFirstOrThrow();
  return share;
}

async function party(db: Db, id: string, name: string | null): Promise<TaskFile['customer']> {
  return {
    id,
    name,
    ...(await db.selectFrom('users').select(['phone', 'email']).where('id', '=', id).executeTakeFirstOrThrow()),
  };
}

export async function readTaskFile(services: Services, actor: Actor, taskId: string): Promise<TaskFile> {
  const { db } = services;
  const task = await loadTaskFor(db, actor, taskId);
  const [summary] = await boardTasks(services, [taskId]);
  if (!summary) throw new Refusal('not_found');
  const inAreaTime = <Row extends { at: Date }>(row: Row): Omit<Row, 'at'> & { at: string } => ({
    ...row,
    at: zonedIso(row.at, task.timezone),
  });

  const events = await db
    .selectFrom('task_events')
    .leftJoin('users', 'users.id', 'task_events.actor_id')
    .select(['seq', 'type', 'actor_id', 'role', 'at'])
    .where('task_id', '=', taskId)
    .orderBy('seq')
    .execute();
  const problems = await db
    .selectFrom('problem_reports')
    .select(['id', 'reporter_role as by', 'reason', 'note', 'resolved_at', 'created_at as at'])
    .where('task_id', '=', taskId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const ledger = await db
    .selectFrom('ledger_entries')
    .select(['id', 'reason', 'from_account as from', 'to_account as to', 'amount_minor as amountMinor', 'at'])
    .where('task_id', '=', taskId)
    .orderBy('id')
    .execute();

  return {
    task: viewTask(task, actor),
    summary,
    customer: await party(db, task.customer_id, task.customer.name),
    partner: task.partner && (await party(db, task.partner.user_id, task.partner.name)),
    codeFailures: task.code_failures,
    money: {
      refundableMinor: refundableMinor(task),
      usualPayoutMinor: usualPayoutMinor(task),
      partnerShareMinor: await partnerShareMinor(db, task),
      paidExtrasMinor: refundableExtrasMinor(task),
    },
    // The task's customer may since have become a partner.
    events: events.map(({ actor_id, role, ...event }) => ({
      ...inAreaTime(event),
      by: actor_id === task.customer_id ? 'customer' : (role ?? 'system'),
    })),
    problems: problems.map(({ resolved_at, ...problem }) => ({ ...inAreaTime(problem), isOpen: resolved_at === null })),
    ledger: ledger.map(inAreaTime),
  };
}
