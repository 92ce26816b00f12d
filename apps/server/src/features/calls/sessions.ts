import { CALL_RING_MS, type CallEndReason, type ParsedInputOf, Refusal } from '@errand/contract';
import { addMs, heldStatuses, isAmong, MINUTE_MS, SECOND_MS } from '@errand/domain';
import { readFlags } from '../../db/flags';
import { transact, type Work } from '../../events/work';
import type { Actor } from '../../runtime/actor';
import type { Services } from '../../runtime/services';
import { advanceCall, type CallRecord, closeCall, deleteSignals, lockLiveCall } from '../../tasks/calls';
import { type Change, lockTask, tell } from '../../tasks/change';
import { minutesUntil } from '../../transport/limits';
import { loadCall, roundOf, statusOf } from './call-record';

const ABANDONED_AFTER_MS = 90 * SECOND_MS;
const RINGS_PER_CALLER = { count: 10, windowMs: 5 * MINUTE_MS };
const MAX_JOINS = 100;

async function assertCallsEnabled({ tx }: Work): Promise<void> {
  if (!(await readFlags(tx)).video_calls_enabled) throw new Refusal('calls_disabled');
}

async function assertMayRing({ tx, task, now }: Change, { userId }: Actor): Promise<void> {
  const { count, windowMs } = RINGS_PER_CALLER;
  const recent = await tx
    .selectFrom('call_sessions')
    .select('started_at')
    .where('task_id', '=', task.id)
    .where('caller_id', '=', userId)
    .where('started_at', '>', addMs(now, -windowMs))
    .orderBy('started_at', 'desc')
    .execute();
  const oldest = recent[count - 1];
  if (oldest) throw new Refusal('rate_limited', { minutes: minutesUntil(addMs(oldest.started_at, windowMs), now) });
}

/** Gives the meeting's reference. When both sides call at once, the second gets the first one's call, and answers it. */
export async function startCall(work: Work, actor: Actor, taskId: string): Promise<string> {
  const change = await lockTask(work, taskId, actor);
  const { task, now, random } = change;
  await assertCallsEnabled(work);
  if (!task.partner_id || !isAmong(task.status, heldStatuses)) throw new Refusal('not_allowed_now');
  const live = await lockLiveCall(work, taskId);
  if (live) return live.meeting_ref;

  await assertMayRing(change, actor);
  const call = {
    id: random.id(),
    meeting_ref: random.id(),
    task_id: taskId,
    caller_id: actor.userId,
    callee_id: actor.userId === task.customer_id ? task.partner_id : task.customer_id,
    started_at: now,
    due_at: addMs(now, CALL_RING_MS),
  };
  await work.tx.insertInto('call_sessions').values(call).execute();
  tell(change, call.callee_id, { type: 'incoming_call' });
  return call.meeting_ref;
}

/** Joining a call that has ended changes nothing, and the reply says why it ended. */
export async function joinCall(work: Work, actor: Actor, input: ParsedInputOf<'joinCall'>): Promise<void> {
  const call = await loadCall(work.tx, actor, input.meetingRef, 'lock');
  await assertCallsEnabled(work);
  if (input.withTestStream && !work.settings.demo) throw new Refusal('forbidden');
  if (call.ended_at) return;
  const round = roundOf(call) + 1;
  if (round > MAX_JOINS) throw new Refusal('call_limit_reached');

  const isCaller = actor.userId === call.caller_id;
  const answeredAt = call.answered_at ?? (isCaller ? null : work.now);
  await deleteSignals(work, call);
  await advanceCall(work, call, {
    ...(isCaller ? { caller_round: round } : { callee_round: round }),
    has_test_stream: call.has_test_stream || input.withTestStream,
    answered_at: answeredAt,
    due_at: answeredAt ? addMs(work.now, ABANDONED_AFTER_MS) : call.due_at,
  });
}

export async function stayInCall(work: Work, actor: Actor, meetingRef: string): Promise<void> {
  const call = await loadCall(work.tx, actor, meetingRef, 'lock');
  if (statusOf(call) !== 'active') return;
  const dueAt = addMs(work.now, ABANDONED_AFTER_MS);
  await work.tx.updateTable('call_sessions').set({ due_at: dueAt }).where('id', '=', call.id).execute();
}

async function closeAndTell(change: Change, call: CallRecord, reason: CallEndReason): Promise<void> {
  await closeCall(change, call, reason);
  if (reason === 'missed' || reason === 'cancelled') tell(change, call.callee_id, { type: 'missed_call' });
}

export async function endCall(work: Work, actor: Actor, { meetingRef, how }: ParsedInputOf<'endCall'>): Promise<void> {
  const { task_id: taskId } = await loadCall(work.tx, actor, meetingRef);
  const change = await lockTask(work, taskId, null);
  const call = await loadCall(work.tx, actor, meetingRef, 'lock');
  const status = statusOf(call);
  if (status === 'ringing')
    await closeAndTell(change, call, actor.userId === call.caller_id ? 'cancelled' : 'declined');
  if (status === 'active' && how !== 'decline') await closeCall(work, call, how === 'failure' ? 'failed' : 'hung_up');
}

/** Ends a call that rang out, or that both sides have walked away from, and tells whether one was due. */
export async function endDueCall(services: Services): Promise<boolean> {
  const due = await services.db
    .selectFrom('call_sessions')
    .select('task_id')
    .where('due_at', '<=', services.clock.now())
    .orderBy('due_at')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!due) return false;
  await transact(services, async (work) => {
    const change = await lockTask(work, due.task_id, null);
    // It may have been answered or ended while this waited for the lock.
    const call = await lockLiveCall(work, due.task_id);
    if (!call?.due_at || call.due_at > work.now) return;
    await closeAndTell(change, call, call.answered_at ? 'abandoned' : 'missed');
  });
  return true;
}
