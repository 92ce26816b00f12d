import { KM_PER_DEGREE, MINUTE_MS, SECOND_MS } from '@errand/domain';
import { kmFromMarket, LAKE, MARKET } from '../../apps/server/test/support/errands';
import type { Check, Phone, Stage } from './driver';

const PAID_ONCE = { ledger: ['capture 11700'], provider: ['captured 11700, refunded 0'] };

async function taskUnderWay({ world, open }: Stage, code = '0407') {
  const [customer, partner] = [await world.customer(), await world.partner()];
  await world.nextCodes.push(code);
  const { id: taskId } = await world.bookUntil('on_task', customer, partner);
  return {
    taskId,
    partner,
    task: () => customer.api.getTask({ taskId }),
    openCustomer: () => open(customer, `/task/${taskId}`),
    openPartner: (path = `/partner/task/${taskId}`) => open(partner, path, { at: MARKET }),
  };
}

/** Where the map draws the partner, measured against the pins of the two stops, to the nearest half kilometre. */
async function kmSouthOfMarket(phone: Phone) {
  const labels = ['Test Partner', `Stop 1: ${MARKET.address}`, `Stop 2: ${LAKE.address}`];
  const [partner, market, lake] = await Promise.all(labels.map((label) => phone.pinHeight(label)));
  const km = ((market - partner) / (lake - market)) * (LAKE.lat - MARKET.lat) * KM_PER_DEGREE;
  return Math.round(km * 2) / 2;
}

async function enterCode(phone: Phone, code: string) {
  await phone.type('Completion code', code);
  await phone.press('Confirm code');
}

export const taskChecks: Check[] = [
  [
    'check 6: the customer sees who accepted, and their marker moves',
    async ({ world, open, eventually }) => {
      const [customer, partner] = [await world.customer(), await world.partner({ at: null })];
      const partnerPhone = await open(partner, '/partner', { at: kmFromMarket(3) });
      await partnerPhone.press('Online', 'switch');
      await partnerPhone.see('Waiting for offers');
      const { id: taskId } = await world.book(customer);
      await partnerPhone.see('₹111');
      const customerPhone = await open(customer, `/task/${taskId}`);
      await customerPhone.see('Finding you a partner');

      await partnerPhone.press('Accept');
      await partnerPhone.see('Ready to set off?');
      await customerPhone.see('Partner assigned');
      await customerPhone.see(/^Test Partner$/);
      await eventually(() => kmSouthOfMarket(customerPhone), 3);

      await world.advance(10 * SECOND_MS);
      await partnerPhone.moveTo(kmFromMarket(1));
      await customerPhone.see('5 min from stop 1 · 1.3 km');
      await eventually(() => kmSouthOfMarket(customerPhone), 1);
    },
  ],
  [
    'check 7: a declined extra of 50 is not charged, and the task goes on',
    async (stage) => {
      const { world, expect } = stage;
      const { taskId, task, openCustomer, openPartner } = await taskUnderWay(stage);
      const [customerPhone, partnerPhone] = await Promise.all([openCustomer(), openPartner()]);
      await partnerPhone.press('Request extra charge');
      await partnerPhone.type('Amount', '50');
      await partnerPhone.type('Reason', 'A longer queue');
      await partnerPhone.press('Request ₹50');
      await partnerPhone.see('Waiting for an answer');

      await customerPhone.see('Your partner asks for ₹50 extra');
      await customerPhone.press('Decline');
      await customerPhone.see(/^Declined$/);
      await customerPhone.see('Your task is under way');
      await partnerPhone.see(/^Declined$/);
      await partnerPhone.press('Arrived at stop 2');
      await partnerPhone.see('Finish the task');
      expect(await task()).toMatchObject({ status: 'on_task', extras: [{ amountMinor: 5000, status: 'declined' }] });
      expect(await world.books(taskId)).toEqual(PAID_ONCE);
    },
  ],
  [
    'check 8: five wrong codes lock entry for 10 minutes',
    async (stage) => {
      const { world, expect } = stage;
      const { taskId, partner, task, openPartner } = await taskUnderWay(stage, '0000');
      const phone = await openPartner(`/partner/task/${taskId}/complete`);
      for (const triesLeft of [4, 3, 2, 1]) {
        await enterCode(phone, '1000');
        await phone.see(`Wrong code. Tries left: ${triesLeft}.`);
      }
      await enterCode(phone, '1000');
      await phone.see('Code entry is locked');
      await phone.see('Please contact support');
      await phone.see(/^(10:00|9:\d\d)$/);
      await phone.pressDisabled('Confirm code');

      await world.advance(10 * MINUTE_MS - 1);
      await expect(partner.api.completeTask({ taskId, code: '0000' })).rejects.toMatchObject({
        code: 'completion_code_locked',
      });
      await world.advance(1);
      await phone.restart();
      await enterCode(phone, '0000');
      await phone.see('You earned');
      expect((await task()).status).toBe('completed');
    },
  ],
  [
    'check 9: the right code completes the task, and the customer lands on Rate & tip',
    async (stage) => {
      const { expect } = stage;
      const { taskId, partner, task, openCustomer, openPartner } = await taskUnderWay(stage, '0042');
      await partner.api.arriveAtStop({ taskId, stopIndex: 1 });
      const [customerPhone, partnerPhone] = await Promise.all([openCustomer(), openPartner()]);
      await customerPhone.see(/^0042$/);
      await customerPhone.seeNamed('img', 'Completion code: 0, 0, 4, 2');
      await customerPhone.press('Copy code');
      await stage.eventually(() => customerPhone.clipboard(), '0042');

      await partnerPhone.press('Complete task');
      await partnerPhone.type('Completion code', '42');
      await partnerPhone.pressDisabled('Confirm code');
      await enterCode(partnerPhone, '0042');
      await partnerPhone.see('You earned');
      await partnerPhone.see(/^₹111$/);

      await customerPhone.see('How did Test Partner do?');
      expect(await customerPhone.path()).toBe(`/task/${taskId}/rate`);
      expect((await task()).status).toBe('completed');
    },
  ],
  [
    'check 10: 4 stars and a tip of 20 show in the partner’s earnings',
    async (stage) => {
      const { world, expect, eventually } = stage;
      const { taskId, partner, openCustomer, openPartner } = await taskUnderWay(stage, '0000');
      const customerPhone = await openCustomer();
      await customerPhone.see(/^0000$/);
      await customerPhone.press('Copy code');
      await eventually(() => customerPhone.clipboard(), '0000');
      await partner.api.completeTask({ taskId, code: '0000' });

      await customerPhone.press('4 stars', 'radio');
      await customerPhone.press('₹20', 'radio');
      await customerPhone.press('Send rating and tip ₹20');
      await customerPhone.press('Confirm ₹20');
      await eventually(() => customerPhone.path(), '/');

      const partnerPhone = await openPartner('/partner');
      await partnerPhone.press('Earnings', 'tab');
      for (const text of ['+₹20 tip', '₹111 payout', /^₹131$/, '4.0 · 1 rating']) await partnerPhone.see(text);
      expect((await world.books(taskId)).ledger.slice(-2)).toEqual(['capture 2000', 'tip 2000']);
    },
  ],
  [
    'check 11: a message sent offline shows “sending…”, and is delivered on reconnecting',
    async (stage) => {
      const { expect, eventually } = stage;
      const { taskId, partner, openCustomer, openPartner } = await taskUnderWay(stage);
      const delivered = async () => (await partner.api.getChat({ taskId })).messages.map(({ body }) => body);
      const [customerPhone, partnerPhone] = await Promise.all([openCustomer(), openPartner(`/chat/${taskId}`)]);
      await customerPhone.press('Chat');
      await customerPhone.see('No messages yet');

      await customerPhone.setOnline(false);
      await customerPhone.see(/^Offline/);
      await customerPhone.type('Message', 'Ripe ones, please');
      await customerPhone.press('Send');
      await customerPhone.see('sending…');
      expect(await delivered()).toEqual([]);

      await customerPhone.setOnline(true);
      await customerPhone.seeNamed('article', /^You: Ripe ones, please\..*(Sent|Read)$/);
      await partnerPhone.see('Ripe ones, please');
      await eventually(async () => (await partner.api.getChat({ taskId })).unreadCount, 0);
      await customerPhone.seeNamed('article', /^You: Ripe ones, please\..*Read$/);
      expect(await delivered()).toEqual(['Ripe ones, please']);
    },
  ],
  [
    'check 12: cancelling before assignment refunds all 117',
    async ({ world, open, expect }) => {
      const customer = await world.customer();
      const { id: taskId } = await world.book(customer);
      const phone = await open(customer, `/task/${taskId}`);
      await phone.press('Cancel task');
      await phone.seeNamed('group', 'Cancellation fee, ₹0');
      await phone.press('Cancel and refund ₹117');
      await phone.see('You cancelled this task.');
      await phone.see('₹117 refunded');

      await phone.press('View receipt');
      await phone.seeNamed('group', 'Refund, −₹117');
      await phone.seeNamed('group', 'Total paid, ₹0');
      expect(await world.books(taskId)).toEqual({
        ledger: ['capture 11700', 'refund_ordered 11700', 'refund_sent 11700'],
        provider: ['captured 11700, refunded 11700'],
      });
    },
  ],
];
