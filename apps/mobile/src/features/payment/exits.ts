import type { PaymentView, TaskView } from '@errand/contract';
import { router } from 'expo-router';
import { openTrackingAfresh } from '@/components/openTrackingAfresh';

/** Where the customer goes once a payment needs nothing more of them. */
export function leavePayment(task: TaskView, payment: PaymentView): void {
  if (payment.kind === 'extra') router.dismissTo(`/task/${task.id}`);
  else if (payment.kind === 'booking' && task.status !== 'draft') openTrackingAfresh(task.id);
  else router.dismissTo('/');
}

export function reviewBooking(task: TaskView): void {
  router.dismissTo(`/book/${task.id}/review`);
}
