import type { TaskFile } from '@errand/contract';
import { canMove } from '@errand/domain';

const rules = {
  liftLock: ({ summary }) => summary.status === 'on_task' && summary.alerts.includes('code_locked'),
  resolve: ({ problems }) => problems.some(({ isOpen }) => isOpen),
  assign: ({ task }) => canMove(task.status, 'assign', 'staff'),
  reassign: ({ task }) => canMove(task.status, 'give_back', 'staff'),
  complete: ({ task }) => canMove(task.status, 'complete', 'staff'),
  refund: ({ money }) => money.refundableMinor > 0,
  cancel: ({ task }) => canMove(task.status, 'cancel', 'staff'),
} satisfies Record<string, (file: TaskFile) => boolean>;

export type Action = keyof typeof rules;

export function availableActions(file: TaskFile): Action[] {
  return (Object.keys(rules) as Action[]).filter((action) => rules[action](file));
}
