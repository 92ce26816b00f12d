import type { CallEndReason } from '@errand/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/schema';
import type { Work } from '../events/work';
import { topics } from '../providers/bus';

export type CallRecord = Selectable<Tables['call_sessions']>;

/** Locks the task's call, if it has one that has not ended. Lock the task first. */
export function lockLiveCall({ tx }: Work, taskId: string): Promise<CallRecord | undefined> {
  return tx
    .selectFrom('call_sessions')
    .selectAll()
    .where('task_id', '=', taskId)
    .where('ended_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Takes the next number on a locked call's channel, which sends its new state to both sides. */
export async function advanceCall(work: Work, call: CallRecord, patch: Partial<CallRecord> = {}): Promise<void> {
  const columns = { ...patch, version: call.version + 1 };
  await work.tx.updateTable('call_sessions').set(columns).where('id', '=', call.id).execute();
  Object.assign(call, columns);
  work.hint(topics.call(call.meeting_ref), { seq: call.version });
}

export async function deleteSignals({ tx }: Work, call: CallRecord): Promise<void> {
  await tx.deleteFrom('call_signals').where('call_id', '=', call.id).execute();
}

export async function closeCall(work: Work, call: CallRecord, reason: CallEndReason): Promise<void> {
  await advanceCall(work, call, { ended_at: work.now, end_reason: reason, due_at: null });
  await deleteSignals(work, call);
}

export async function closeCallOfTask(work: Work, taskId: string): Promise<void> {
  const call = await lockLiveCall(work, taskId);
  if (call) await closeCall(work, call, 'task_ended');
}
