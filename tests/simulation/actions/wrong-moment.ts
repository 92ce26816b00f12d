import type { TaskView } from '@errand/contract';
import type { TaskStatus } from '@errand/domain';
import { type Action, calls, noInput, onOwn } from './action';

const PAST_CANCELLING: TaskStatus[] = ['on_task', 'completed', 'cancelled'];
const forBaseFee = (task: TaskView): { feeMinor: number } => ({ feeMinor: task.forCustomer?.quote.baseFee ?? 0 });

/** Moves that are right in everything but the task's state, so that only the lifecycle stands in their way. */
export const customerAtWrongMoment: Action[] = [
  calls('cancelTask', 1.5, onOwn(['on_task'], forBaseFee)),
  calls('cancelTask', 0.2, onOwn(PAST_CANCELLING, forBaseFee)),
];

export const partnerAtWrongMoment: Action[] = [
  calls('giveBack', 0.7, onOwn(PAST_CANCELLING, noInput)),
  calls('setOff', 0.5, onOwn(PAST_CANCELLING, noInput)),
  calls(
    'arriveAtStop',
    0.5,
    onOwn(['assigned', 'cancelled'], () => ({ stopIndex: 0 })),
  ),
  calls(
    'completeTask',
    0.7,
    onOwn(['assigned', 'en_route', 'completed', 'cancelled'], ({ id }, { oracle }) => ({
      code: oracle.facts.tasks.get(id)?.row.completion_code ?? '0000',
    })),
  ),
];
