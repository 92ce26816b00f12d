import { cancelAndRefund } from '../../tasks/settlement';
import { readTaskView } from '../../tasks/task-view';
import { type Route, route, taskCommand } from '../../transport/route';
import { approveRequest, rejectRequest } from './review';

const MAX_LISTED = 100;

export const reviewRoutes: Route[] = [
  route('listReviews', async (services, { actor }) => {
    const waiting = await services.db
      .selectFrom('tasks')
      .select('id')
      .where('due_at', 'is not', null)
      .where('status', '=', 'pending_review')
      .orderBy('due_at')
      .limit(MAX_LISTED)
      .execute();
    return { tasks: await Promise.all(waiting.map(({ id }) => readTaskView(services, actor, id))) };
  }),

  taskCommand('approveRequest', (change, { version }) => approveRequest(change, version)),
  taskCommand('rejectRequest', (change, { reason }) => rejectRequest(change, reason)),
  taskCommand('rejectBooking', (change, { reason }) => cancelAndRefund(change, { cause: 'staff', reason })),
];
