import { type Route, route, taskCommand } from '../../transport/route';
import { listEarnings, todaysEarnings } from './earnings';
import { rateTask } from './feedback';

export const earningsRoutes: Route[] = [
  taskCommand('rateTask', rateTask),
  route('getTodaysEarnings', (services, { actor }) => todaysEarnings(services, actor.userId)),
  route('listEarnings', ({ db }, { actor, input }) => listEarnings(db, actor.userId, input.before)),
];
