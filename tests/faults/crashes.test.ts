import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { useCluster } from './support/cluster';
import { EXTRA_MINOR, startLoad, TIP_MINOR } from './support/load';

const KILLS = 100;
const KILLS_PER_DATABASE_RESTART = 10;
const BOOKING_MINOR = 11700;

const cluster = await useCluster();
const { postgres, wires, balancer, processes, traffic } = cluster;

/** What a process sends as it commits, as it opens a transaction, and as it deals with the payment provider. */
const WORST_MOMENTS = ['commit', 'begin', 'order_'];
const MOMENT_WAIT_MS = 500;

/** Tells whether the moment came, or the fault has to fall at a quiet one. */
const aimAt = (side, moment) => Promise.race([wires[side].whenSent(moment), sleep(MOMENT_WAIT_MS, false)]);

async function wreakHavoc(tally) {
  for (let kill = 0; kill < KILLS; kill++) {
    const [side, other] = kill % 2 ? [0, 1] : [1, 0];
    if (await aimAt(side, WORST_MOMENTS[kill % WORST_MOMENTS.length])) tally.aimedKills++;
    // An exit code would mean that it had already died by itself.
    expect(await processes[side].stop('SIGKILL')).toBeNull();
    void wires[other].loseAnswerTo('commit').then(() => tally.lostCommitAnswers++);
    await cluster.start(side);
    balancer.cut(0.3);
    wires[other].cut(0.15);
    if (kill % KILLS_PER_DATABASE_RESTART === 5) {
      await aimAt(other, 'commit');
      await postgres.shutDown(tally.databaseRestarts++ % 2 ? 'fast' : 'immediate');
      await postgres.start();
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
  const load = await startLoad(cluster, { customers: 12, partners: 16 });
  const tally = { aimedKills: 0, lostCommitAnswers: 0, databaseRestarts: 0 };
  const errands = await load.during(() => wreakHavoc(tally));
  const underFaults = { ...tally, ...traffic };
  for (const errand of errands) await assertWhole(errand);

  const messages = errands.flatMap(({ said }) => [...said.customer, ...said.partner]).length;
  console.info({ errands: errands.length, messages, ...underFaults });
  // A run that exercised nothing must not pass.
  expect(Math.min(errands.length, tally.aimedKills, tally.lostCommitAnswers, traffic.cut)).toBeGreaterThan(10);
}, 1_800_000);
