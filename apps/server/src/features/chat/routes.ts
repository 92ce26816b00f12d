import { transact } from '../../events/work';
import { type Route, route } from '../../transport/route';
import { readChat, readPage } from './reading';
import { markRead, sendMessage } from './writing';

export const chatRoutes: Route[] = [
  route('getChat', ({ db }, { actor, input }) => readChat({ db, actor, taskId: input.taskId }, input.after)),

  route('listMessages', ({ db }, { actor, input }) => readPage({ db, actor, taskId: input.taskId }, input.before)),

  route('sendMessage', (services, { actor, input }) => transact(services, (work) => sendMessage(work, actor, input))),

  route('markChatRead', async (services, { actor, input }) => {
    await transact(services, (work) => markRead(work, actor, input.taskId, input.seq));
    return {};
  }),
];
