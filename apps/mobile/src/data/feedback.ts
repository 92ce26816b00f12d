import type { PaymentView, TaskView } from '@errand/contract';
import { create } from 'zustand';
import { storage } from '@/device';
import { nowMs } from './client';
import { accountStorageKey, useSession } from './session';

export interface OpenFeedback {
  canRate: boolean;
  canTip: boolean;
  /** A tip that is paid, or confirmed and waiting for the provider's answer. */
  tip: PaymentView | undefined;
}

export function openFeedback({ forCustomer }: TaskView): OpenFeedback {
  const isOpen = Boolean(forCustomer?.feedbackUntil && nowMs() < Date.parse(forCustomer.feedbackUntil));
  const tip = forCustomer?.payments.find(
    ({ kind, status }) => kind === 'tip' && (status === 'captured' || status === 'authorized'),
  );
  return { canRate: isOpen && !forCustomer?.rating, canTip: isOpen && !tip, tip };
}

/** The completed task that Rate & tip should open for, as soon as that interrupts nothing. */
export const useRatePrompt = create<{ dueTaskId: string | null }>(() => ({ dueTaskId: null }));

function shownKey(taskId: string): string {
  return accountStorageKey(useSession.getState().account?.id ?? '', `rate-shown:${taskId}`);
}

/** The feed and the task's own channel both tell of a completion, faster than storage can answer. */
const asked = new Set<string>();

/** Does nothing for a task whose Rate & tip this device has shown before. */
export async function promptForRating(taskId: string): Promise<void> {
  if (asked.has(taskId)) return;
  asked.add(taskId);
  if (!(await storage.getItem(shownKey(taskId)))) useRatePrompt.setState({ dueTaskId: taskId });
}

export function noteRatingShown(taskId: string): void {
  asked.add(taskId);
  if (useRatePrompt.getState().dueTaskId === taskId) useRatePrompt.setState({ dueTaskId: null });
  void storage.setItem(shownKey(taskId), 'yes');
}
