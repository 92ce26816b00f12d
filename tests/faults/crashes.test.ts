import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { useCluster } from './support/cluster';
import { EXTRA_MINOR, startLoad, TIP_MINOR } from './support/load';

const KILLS = 100;
const KILLS_PER_DATABASE_RESTART = 10;
const BOOKING_MINOR = 11700;

const cluster = await useCluster();
const aMoment = () => sleep(Math.random() * 150);

async function wreakHavoc() {
  for (let kill = 1; kill <= KILLS; kill++) {
    const side = kill % 2;
    // An exit code would mean that it had already died by itself.
    expect(await cluster.processes[side].stop('SIGKILL')).toBeNull();
    await cluster.start(side);
    cluster.balancer.cut(0.3);
    await aMoment();
    cluster.wire.cut(0.15);
    await aMoment();
    if (kill % KILLS_PER_DATABASE_RESTART === 5) {
      await cluster.postgres.shutDown(kill % 20 === 5 ? 'immediate' : 'fast');
      await aMoment();
      await cluster.postgres.start();
    }
  }
}

function expectedBooks({ plan, feeMinor }) {
  if (plan.startsWith('cancel')) return [[BOOKING_MINOR, BOOKING_MINOR - feeMinor]];
  const more = { tip: [[TIP_MINOR, 0]], extra: [[EXTRA_MINOR, 0]], plain: [] };
  return [[BOOKING_MINOR, 0], ...more[plan]];
}

async function assertWhole(errand) {
  const { taskId, customer, plan, takenBy, said } = errand;
  const [task, chat] = [await customer.api.getTask({ taskId }), await customer.api.getChat({ taskId })];
  expect(task.status).toBe(plan.startsWith('cancel') ? 'cancelled' : 'completed');
  for (const told of errand.acknowledged) {
    expect(task.version).toBeGreaterThanOrEqual(told.version);
    expect(task.timeline.slice(0, told.timeline.length)).toEqual(told.timeline);
  }
  expect(await cluster.providerBooks(taskId)).toEqual(expectedBooks(errand));
  expect(task.extras).toHaveLength(plan === 'extra' ? 1 : 0);

  const { partner_id: holder } = await cluster.db
    .selectFrom('tasks')
    .select('partner_id')
    .where('id', '=', taskId)
    .executeTakeFirstOrThrow();
  expect(takenBy).toEqual(holder ? [holder] : []);
  expect(task.timeline.filter(({ move }) => move === 'assign')).toHaveLength(takenBy.length);

  const from = (role) => chat.messages.filter((message) => message.from === role).map(({ body }) => body);
  expect({ customer: from('customer'), partner: from('partner') }).toEqual(said);
  expect(errand.liveChat.messages).toEqual(chat.messages);
  expect(errand.liveTask).toEqual(task);
  const versions = errand.liveVersions.map(({ version }) => version);
  expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
}

test(`nothing is lost or doubled through ${KILLS} kills, database restarts and cut sockets`, async () => {
  const load = await startLoad(cluster, { customers: 8, partners: 10 });
  const errands = await load.during(wreakHavoc);
  for (const errand of errands) await assertWhole(errand);

  const messages = errands.flatMap(({ said }) => [...said.customer, ...said.partner]).length;
  console.info({ errands: errands.length, messages, ...load.tally });
  expect(errands.length).toBeGreaterThan(20);
}, 900_000);
