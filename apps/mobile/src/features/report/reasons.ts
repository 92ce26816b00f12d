import { type ProblemReason, problemReasons, type TaskView } from '@errand/contract';
import { type Category, heldStatuses, isAmong, liveStatuses } from '@errand/domain';

type Situation = Pick<TaskView, 'status' | 'category'>;

const WITH_ITEMS: Category[] = ['extra_hands', 'pickup_drop', 'shopping', 'repair_visit', 'other'];
const AT_COUNTERS: Category[] = ['documents_queue', 'pickup_drop', 'repair_visit', 'remote_visit', 'other'];

const isHeld = ({ status }: Situation): boolean => isAmong(status, heldStatuses);
const isAtCounter = (task: Situation): boolean => isHeld(task) && AT_COUNTERS.includes(task.category);

const fits: Record<ProblemReason, (task: Situation) => boolean> = {
  cannot_reach: isHeld,
  late: ({ status }) => isAmong(status, liveStatuses),
  place_closed: (task) => isHeld(task) && task.category !== 'extra_hands',
  unsafe_handling: (task) => isHeld(task) && WITH_ITEMS.includes(task.category),
  organisation_rules: isAtCounter,
  customer_needed: isAtCounter,
  excluded_work: isHeld,
  code: ({ status }) => status === 'on_task',
  payment: () => true,
  other: () => true,
};

/** Only what can go wrong with this kind of task at this stage, so that the list stays short. */
export function reasonsFor(task: Situation): ProblemReason[] {
  return problemReasons.filter((reason) => fits[reason](task));
}
