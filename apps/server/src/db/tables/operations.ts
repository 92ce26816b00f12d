import type { Application, ProblemReason } from '@errand/contract';
import type { Role } from '@errand/domain';
import type { Generated, JSONColumnType } from 'kysely';

export interface OperationsTables {
  problem_reports: {
    id: string;
    task_id: string;
    reporter_id: string;
    reporter_role: Role;
    reason: ProblemReason;
    note: string;
    created_at: Date;
    resolved_at: Date | null;
  };
  partner_applications: {
    user_id: string;
    attempt: Generated<number>;
    status: Application['status'];
    name: string;
    photo_id: string;
    document_photo_id: string;
    pay_to: string;
    reason: string | null;
    submitted_at: Date;
  };
  audit_log: {
    id: Generated<number>;
    staff_id: string;
    action: string;
    task_id: string | null;
    partner_id: string | null;
    reason: string | null;
    details: JSONColumnType<Record<string, unknown>>;
    at: Date;
  };
}
