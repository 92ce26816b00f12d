import { transact } from '../../events/work';
import { command, type Route, replyNothing, route } from '../../transport/route';
import { listLiveCalls, readCallView } from './call-record';
import { endCall, joinCall, startCall, stayInCall } from './sessions';
import { storeSignals } from './signals';

export const callRoutes: Route[] = [
  command('startCall', {
    run: (work, { actor, input }) => startCall(work, actor, input.taskId),
    reply: ({ db }, { actor }, meetingRef: string) => readCallView(db, actor, meetingRef),
  }),

  route('listLiveCalls', async ({ db }, { actor }) => ({ calls: await listLiveCalls(db, actor) })),

  command('joinCall', {
    run: (work, { actor, input }) => joinCall(work, actor, input),
    async reply({ db, settings }, { actor, input }) {
      const call = await readCallView(db, actor, input.meetingRef);
      return { call, iceServers: settings.iceServers ?? [] };
    },
  }),

  command('sendCallSignals', {
    run: (work, { actor, input }) => storeSignals(work, actor, input),
    reply: replyNothing,
  }),

  route('stayInCall', async (services, { actor, input }) => {
    await transact(services, (work) => stayInCall(work, actor, input.meetingRef));
    return {};
  }),

  route('endCall', async (services, { actor, input }) => {
    await transact(services, (work) => endCall(work, actor, input));
    return readCallView(services.db, actor, input.meetingRef);
  }),
];
