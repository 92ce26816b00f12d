import type { Role } from '@errand/domain';

/** Tracking for a customer, and the active task for a partner. */
export function taskHref(role: Role, taskId: string): string {
  return role === 'partner' ? `/partner/task/${taskId}` : `/task/${taskId}`;
}

export function paymentHref(taskId: string, paymentId: string): string {
  return `/task/${taskId}/pay?paymentId=${paymentId}`;
}
