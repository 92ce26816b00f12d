import { type Endpoint, type EndpointName, endpoints } from '@errand/contract';
import type { Work } from '../events/work';

interface Audited {
  taskId?: string;
  partnerId?: string | null;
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
  const details = Object.entries(rest).filter(
    ([name, value]) =>
      name !== 'version' && !(value instanceof Uint8Array) && JSON.stringify(value)?.length <= MAX_DETAIL_LENGTH,
  );
  await tx
    .insertInto('audit_log')
    .values({
      staff_id: staffId,
      action,
      task_id: taskId ?? null,
      partner_id: partnerId ?? null,
      reason: reason ?? null,
      details: JSON.stringify(Object.fromEntries(details)),
      at: now,
    })
    .execute();
}
