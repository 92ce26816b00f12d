import { type Endpoint, type EndpointName, endpoints } from '@errand/contract';
import { sql } from 'kysely';
import type { Work } from '../events/work';

interface Audited {
  taskId?: string;
  partnerId?: string | null;
  userId?: string;
  reason?: string;
}

/** Files and drawn boundaries are too large to keep. */
const MAX_DETAIL_LENGTH = 2000;

/** Written in the command's own transaction, so no staff action goes unlogged, and none is logged that did not happen. */
export async function logStaffAction(
  { tx, now }: Work,
  staffId: string,
  action: EndpointName,
  input: object,
): Promise<void> {
  const { access }: Endpoint = endpoints[action];
  // Every member of staff reads the log, and what one of them sends about their own account can hold a one-time code.
  const isStaffWork = access !== 'anyone' && access.every((role) => role === 'staff');
  const { taskId, partnerId, reason, ...rest } = (isStaffWork ? input : {}) as Audited;
  const details = Object.entries<unknown>(rest).filter(
    ([name, value]) =>
      name !== 'version' && !(value instanceof Uint8Array) && JSON.stringify(value)?.length <= MAX_DETAIL_LENGTH,
  );
  const partnerMeant = tx
    .selectFrom('partner_profiles')
    .select('user_id')
    .where('user_id', '=', rest.userId ?? null);
  // Deleting an account erases what staff wrote about its tasks, so nothing new is kept either.
  const keptReason = sql<string | null>`(select ${reason ?? null}::text where not exists (
    select from tasks join users on users.id = customer_id where tasks.id = ${taskId ?? null} and deleted_at is not null))`;
  await tx
    .insertInto('audit_log')
    .values({
      staff_id: staffId,
      action,
      task_id: taskId ?? null,
      partner_id: partnerId ?? partnerMeant,
      reason: keptReason,
      details: JSON.stringify(Object.fromEntries(details)),
      at: now,
    })
    .execute();
}
