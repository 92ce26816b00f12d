import type { CallEndReason } from '@errand/contract';
import type { Generated } from 'kysely';

export interface CallTables {
  call_sessions: {
    id: string;
    meeting_ref: string;
    task_id: string;
    caller_id: string;
    callee_id: string;
    /** The latest number on its channel. */
    version: Generated<number>;
    /** The round that each side's latest join began. The higher is the present one. */
    caller_round: Generated<number>;
    callee_round: Generated<number>;
    has_test_stream: Generated<boolean>;
    started_at: Date;
    answered_at: Date | null;
    ended_at: Date | null;
    end_reason: CallEndReason | null;
    /** When it counts as missed or, once answered, as abandoned. */
    due_at: Date | null;
  };
  /** Only the present round's, and only while the call lasts: they hold network addresses. */
  call_signals: {
    call_id: string;
    seq: number;
    sender_id: string;
    /** One request's signals, as JSON. The server only passes them on. */
    signals: string;
  };
}
