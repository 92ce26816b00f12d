import { type CallView, Refusal } from '@errand/contract';
import type { Db } from '../../db/database';
import type { Actor } from '../../runtime/actor';
import type { CallRecord } from '../../tasks/calls';

/** Someone else's call reads as missing, so that references reveal nothing. */
export async function loadCall(db: Db, { userId }: Actor, meetingRef: string, lock?: 'lock'): Promise<CallRecord> {
  const call = await db
    .selectFrom('call_sessions')
    .selectAll()
    .where('meeting_ref', '=', meetingRef)
    .where((row) => row.or([row('caller_id', '=', userId), row('callee_id', '=', userId)]))
    .$if(lock !== undefined, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!call) throw new Refusal('not_found');
  return call;
}

export function roundOf(call: CallRecord): number {
  return Math.max(call.caller_round, call.callee_round);
}

export function statusOf(call: CallRecord): CallView['status'] {
  if (call.ended_at) return 'ended';
  return call.answered_at ? 'active' : 'ringing';
}

export function toCallView(call: CallRecord, { userId }: Actor): CallView {
  const isCaller = call.caller_id === userId;
  return {
    taskId: call.task_id,
    meetingRef: call.meeting_ref,
    version: call.version,
    isCaller,
    status: statusOf(call),
    round: roundOf(call),
    ownRound: isCaller ? call.caller_round : call.callee_round,
    hasTestStream: call.has_test_stream,
    startedAt: call.started_at.toISOString(),
    answeredAt: call.answered_at?.toISOString() ?? null,
    endedAt: call.ended_at?.toISOString() ?? null,
    endReason: call.end_reason,
  };
}

export async function readCallView(db: Db, actor: Actor, meetingRef: string): Promise<CallView> {
  return toCallView(await loadCall(db, actor, meetingRef), actor);
}

export async function listLiveCalls(db: Db, actor: Actor): Promise<CallView[]> {
  const calls = await db
    .selectFrom('call_sessions')
    .selectAll()
    .where('ended_at', 'is', null)
    .where((row) => row.or([row('caller_id', '=', actor.userId), row('callee_id', '=', actor.userId)]))
    .orderBy('started_at')
    .orderBy('id')
    .execute();
  return calls.map((call) => toCallView(call, actor));
}
