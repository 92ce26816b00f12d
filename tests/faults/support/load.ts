import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { memoryOutboxStore, Outbox } from '@errand/client';
import { isRefusal } from '@errand/contract';
import { draftInput, kmFromMarket } from '../../../apps/server/test/support/errands';
import { until } from './cluster';
import { watch } from './watch';

/** What each errand is meant to come to, in turn. */
const PLANS = ['tip', 'cancel at once', 'extra', 'cancel when assigned', 'plain'];
export const EXTRA_MINOR = 5000;
export const TIP_MINOR = 2000;
const MESSAGES_EACH = 3;

const hasEnded = (task) => task?.status === 'completed' || task?.status === 'cancelled';

/** Customers and partners who run errands through the public client until told to finish, noting all they are told. */
export async function startLoad(cluster, size: { customers: number; partners: number }) {
  const errands = new Map();
  let isBooking = true;
  let isWorking = true;

  /** Repeats an intent with its key for as long as there is no answer, as someone tapping "Try again" does. */
  async function insist(person, name, input) {
    const idempotencyKey = randomUUID();
    for (;;) {
      try {
        const reply = await person.api[name](input, { idempotencyKey });
        const view = reply.task ?? reply;
        if (view.timeline) errands.get(view.id).acknowledged.push(view);
        return reply;
      } catch (error) {
        if (!isWorking || !isRefusal(error, 'offline', 'unavailable', 'payment_provider_unavailable')) throw error;
        await sleep(100);
      }
    }
  }
  const unlessRefused = (call, ...codes) =>
    call.catch((error) => (isRefusal(error, ...codes) ? null : Promise.reject(error)));

  async function withOutbox(person) {
    const outbox = new Outbox(person, { store: memoryOutboxStore(), newId: randomUUID });
    await outbox.start();
    return { ...person, outbox };
  }

  /** Resolves once each message is taken or refused for good, and notes those that were taken. */
  async function chat({ outbox }, { taskId, said }, role) {
    const bodies = Array.from({ length: MESSAGES_EACH }, (_, index) => `${role} ${index}`);
    for (const body of bodies) await outbox.add({ taskId, body });
    await until(() => outbox.messages.every(({ refusal }) => refusal?.code === 'chat_closed'));
    said[role] = bodies.filter((body) => !outbox.messages.some((left) => left.taskId === taskId && left.body === body));
  }

  async function pay(customer, name, input) {
    const { task, paymentId } = await insist(customer, name, input);
    const { orderId } = task.forCustomer.payments.find(({ id }) => id === paymentId);
    await insist(customer, 'confirmLocalOrder', { orderId, outcome: 'capture' });
    // Now and then the app has closed, and the server has to find the capture by itself.
    if (Math.random() > 0.1) await insist(customer, 'checkPayment', { taskId: task.id, paymentId });
  }

  async function cancel(customer, errand) {
    const { taskId } = errand;
    const { feeMinor } = await insist(customer, 'getCancellation', { taskId });
    const cancelled = insist(customer, 'cancelTask', { taskId, feeMinor });
    if (await unlessRefused(cancelled, 'cancellation_fee_changed')) errand.feeMinor = feeMinor;
    else await cancel(customer, errand);
  }

  async function seeThrough(customer, errand, task) {
    const { taskId, plan } = errand;
    await until(() => task.latest.status === 'on_task');
    if (plan === 'extra') {
      await until(() => task.latest.extras.length > 0);
      await pay(customer, 'approveExtra', { taskId, extraId: task.latest.extras[0].id });
      await until(() => task.latest.extras[0].isPaid);
    }
    errand.code = task.latest.forCustomer.completionCode;
    await until(() => hasEnded(task.latest));
    if (plan === 'tip') await pay(customer, 'payTip', { taskId, amountMinor: TIP_MINOR });
  }

  async function book(customer) {
    const input = draftInput();
    const { taskId } = input;
    const plan = PLANS[errands.size % PLANS.length];
    const errand = { taskId, customer, plan, acknowledged: [], takenBy: [], said: { customer: [], partner: [] } };
    errands.set(taskId, errand);
    const draft = await insist(customer, 'saveDraft', input);
    const [task, messages] = [watch(customer, 'task', taskId), watch(customer, 'chat', taskId)];
    await pay(customer, 'payBooking', { taskId, totalMinor: draft.forCustomer.quote.total });
    await until(() => task.latest && task.latest.status !== 'draft');
    if (plan !== 'cancel at once') {
      await until(() => task.latest.partner);
      await chat(customer, errand, 'customer');
    }
    await (plan.startsWith('cancel') ? cancel(customer, errand) : seeThrough(customer, errand, task));

    const isSettled = ({ status }) => status === 'captured' || status === 'refunded';
    const lastVersion = Math.max(...errand.acknowledged.map(({ version }) => version));
    await until(() => task.latest.version >= lastVersion && task.latest.forCustomer.payments.every(isSettled));
    const { seq } = await insist(customer, 'getChat', { taskId });
    await until(() => messages.latest?.seq === seq);
    Object.assign(errand, { liveTask: task.latest, liveChat: messages.latest, liveVersions: task.all });
    task.stop();
    messages.stop();
  }

  async function work(partner, errand) {
    const { taskId, plan } = errand;
    errand.takenBy.push(partner.id);
    const task = watch(partner, 'task', taskId);
    const setOff = insist(partner, 'setOff', { taskId });
    await (plan.startsWith('cancel') ? unlessRefused(setOff, 'not_allowed_now') : setOff);
    await chat(partner, errand, 'partner');
    if (!plan.startsWith('cancel')) {
      await insist(partner, 'arriveAtStop', { taskId, stopIndex: 0 });
      if (plan === 'extra')
        await insist(partner, 'requestExtra', { taskId, amountMinor: EXTRA_MINOR, reason: 'Queue' });
      await insist(partner, 'completeTask', { taskId, code: await until(() => errand.code) });
    }
    await until(() => hasEnded(task.latest));
    task.stop();
  }

  /** Hears of offers only through the feed, once it has started. */
  async function takeOffers(partner, feed) {
    for (let read = 0; isWorking; await sleep(20)) {
      const items = feed.all.slice(read).flatMap((update) => update.items);
      read = feed.all.length;
      for (const { taskId } of items.filter(({ event }) => event.type === 'offer')) {
        const accepted = await unlessRefused(insist(partner, 'acceptOffer', { taskId }), 'offer_gone');
        if (accepted && !errands.get(taskId).takenBy.includes(partner.id)) await work(partner, errands.get(taskId));
      }
    }
  }

  async function several(count, enrol) {
    const people = [];
    while (people.length < count) people.push(await withOutbox(await enrol(people.length)));
    return people;
  }
  const customers = await several(size.customers, cluster.customer);
  const partners = await several(size.partners, (index) => cluster.partner(1 + index / 4));
  const feeds = partners.map((partner) => watch(partner, 'feed', partner.id));
  await until(() => feeds.every(({ latest }) => latest));
  const moving = setInterval(() => {
    for (const partner of partners) partner.reportPosition(kmFromMarket(partner.km)).catch(() => {});
  }, 1000);
  const working = Promise.all(partners.map((partner, index) => takeOffers(partner, feeds[index])));
  const booking = Promise.all(
    customers.map(async (customer) => {
      while (isBooking) await book(customer);
    }),
  );

  return {
    /** Runs the faults under the load, lets every errand end, and gives what was noted of each. */
    async during(faults: () => Promise<void>) {
      const faulting = faults().finally(() => {
        isBooking = false;
      });
      try {
        await Promise.race([Promise.all([faulting, booking]), working]);
        await until(() => partners.every(({ outbox }) => outbox.messages.every(({ refusal }) => refusal)));
      } finally {
        isBooking = isWorking = false;
        clearInterval(moving);
        await Promise.allSettled([faulting, working]);
        for (const { outbox } of [...customers, ...partners]) outbox.stop();
      }
      await working;
      return [...errands.values()];
    },
  };
}
