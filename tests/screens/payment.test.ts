import { MINUTE_MS } from '@errand/domain';
import { expect, test } from 'vitest';
import { checkout, confirm, draftInput, press, see, useStage } from '../support/stage';

const { world, open } = await useStage();

const openOrder = (customer, { task, paymentId }) => open(customer, `/task/${task.id}/pay?paymentId=${paymentId}`);

async function statuses(customer, taskId, kind) {
  const { forCustomer } = await customer.api.getTask({ taskId });
  return forCustomer.payments.filter((payment) => payment.kind === kind).map(({ status }) => status);
}

async function unpaidBooking() {
  const customer = await world.customer();
  const order = await checkout(customer, await customer.api.saveDraft(draftInput()));
  return { customer, order, taskId: order.task.id };
}

async function tryOutcome(page, name) {
  await press(page, 'Try another outcome');
  await press(page, name);
}

test('a refusal can be retried, and a pending payment outlasts a reload and moves on by itself', async () => {
  const { customer, order, taskId } = await unpaidBooking();
  const page = await openOrder(customer, order);
  await tryOutcome(page, 'Refuse the payment');
  await see(page, 'Payment didn’t go through');
  await press(page, 'Try again');
  // Stretched, so that only the test's clock ends the wait.
  await page.route(/local-payments/, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), delaySeconds: 300 } }),
  );
  await tryOutcome(page, 'Succeed late');
  await see(page, 'Payment pending');
  await page.reload();
  await see(page, 'Payment pending');
  await world.advance(6 * MINUTE_MS);
  await page.waitForURL(`/task/${taskId}`);
  expect(await statuses(customer, taskId, 'booking')).toEqual(['failed', 'captured']);
});

test('a confirmation that gets no answer is pending until the server says that it never arrived', async () => {
  const { customer, order, taskId } = await unpaidBooking();
  const page = await openOrder(customer, order);
  await page.route(/local-payments|\/check$/, (route) => route.abort());
  await press(page, 'Confirm ₹117');
  await see(page, 'Payment pending');
  await page.unrouteAll();
  await see(page, 'Please confirm again');
  await press(page, 'Confirm ₹117');
  await page.waitForURL(`/task/${taskId}`);
  expect(await statuses(customer, taskId, 'booking')).toEqual(['captured']);
});

test('a capture that came too late is explained, and leads back to the booking', async () => {
  const { customer, order } = await unpaidBooking();
  await confirm(customer, order, 'capture_late', 20 * 60);
  await world.advance(21 * MINUTE_MS);
  const page = await openOrder(customer, order);
  await see(page, 'Your ₹117 arrived too late');
  await press(page, 'Review booking');
  await see(page, 'Pay ₹117');
});

test('an extra charge returns to tracking and a tip to Home, each after a refusal', async () => {
  const [customer, partner] = await Promise.all([world.customer(), world.partner()]);
  const { id: taskId, forCustomer } = await world.bookUntil('on_task', customer, partner);

  async function payOnSecondTry(order, kind, path) {
    await confirm(customer, order, 'refuse');
    const page = await openOrder(customer, order);
    await press(page, 'Try again');
    await press(page, /^Confirm ₹/);
    await page.waitForURL(path);
    expect(await statuses(customer, taskId, kind)).toEqual(['failed', 'captured']);
  }

  const { extras } = await partner.api.requestExtra({ taskId, amountMinor: 5000, reason: 'A long queue' });
  await payOnSecondTry(await customer.api.approveExtra({ taskId, extraId: extras[0].id }), 'extra', `/task/${taskId}`);
  await partner.api.completeTask({ taskId, code: forCustomer.completionCode });
  await payOnSecondTry(await customer.api.payTip({ taskId, amountMinor: 2000 }), 'tip', '/');
});
