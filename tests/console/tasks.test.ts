import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusal } from '../../apps/server/test/support/use-world';
import { draftInput, LAKE, MARKET, pathOf, press, see, useStage } from '../support/stage';

const { world, openConsole } = await useStage();

const MARKUP = '<img src=x class=injected><b>bold</b>';

async function errandAt(status, overrides = {}, name = 'Test Customer') {
  const [customer, partner, staff] = [await world.customer({ name }), await world.partner(), await world.staff()];
  const task = await world.bookUntil(status, customer, partner, overrides);
  return { customer, partner, staff, task, file: () => staff.api.getTaskFile({ taskId: task.id }) };
}

const reasonOf = (page) => page.getByLabel('Reason');
const moneyOf = async (page) =>
  (await page.getByRole('status', { name: /with the money/ }).innerText()).replace(/\s+/g, ' ');

test('of two staff acting on one task only the first wins, and the second is asked again', async () => {
  const { staff, task, file } = await errandAt('on_task');
  const path = `/tasks/${task.id}`;
  const [first, second] = await Promise.all([openConsole(staff, path), openConsole(await world.staff(), path)]);
  await press(second, 'Cancel task');
  await reasonOf(second).fill('The shop is shut');
  expect(await moneyOf(second)).toBe('Customer gets back ₹117 Partner gets ₹49 Platform pays ₹49');

  await press(first, 'Complete');
  await reasonOf(first).fill('Confirmed by phone');
  expect(await moneyOf(first)).toBe('Customer gets back ₹0 Partner gets ₹111 Platform keeps ₹6');
  await press(first, 'Complete the task');
  await see(first, 'Task completed');

  await press(second, 'Cancel the task');
  await see(second, /It is now “Completed”.*can’t be done any more/);
  expect(await reasonOf(second).inputValue()).toBe('The shop is shut');
  expect(await second.getByRole('button', { name: 'Cancel the task' }).isDisabled()).toBe(true);
  expect(await file()).toMatchObject({ task: { status: 'completed' }, money: { refundableMinor: 11700 } });
});

test('a bad amount names its field and keeps the rest, as does a task that changed meanwhile', async () => {
  const { customer, staff, task, file } = await errandAt('completed');
  const page = await openConsole(staff, `/tasks/${task.id}`);
  await press(page, 'Refund in part');
  const amount = page.getByLabel('Refund to the customer');
  await page.getByLabel('Of that, from the partner').fill('10');
  await reasonOf(page).fill('Half the fruit was bruised');

  for (const [typed, problem] of [
    ['thirty', 'Enter an amount, such as 20.'],
    ['117.01', 'The most you can enter is ₹117.'],
  ]) {
    await amount.fill(typed);
    await press(page, 'Send the refund');
    await see(page, problem);
    expect(await page.locator('[aria-invalid=true]').inputValue()).toBe(typed);
  }

  await amount.fill('30.50');
  await customer.api.reportProblem({ taskId: task.id, reason: 'payment' });
  await press(page, 'Send the refund');
  await see(page, /Latest: Problem reported.*confirm again/);
  expect(await moneyOf(page)).toBe('Customer gets back ₹30.50 Partner gives back ₹10 Platform pays ₹20.50');
  expect((await file()).money.refundableMinor).toBe(11700);

  await press(page, 'Send the refund');
  await page.getByRole('region', { name: 'Staff actions' }).getByText('Half the fruit was bruised').waitFor();
  expect((await file()).money).toMatchObject({ refundableMinor: 8650, partnerShareMinor: 10100 });
});

test('a problem reaches the open board, search finds it, and what users wrote stays text', async () => {
  const stops = [{ ...MARKET, address: MARKUP, placeId: undefined }, LAKE];
  const { partner, staff, task, file } = await errandAt('on_task', { description: MARKUP, stops }, MARKUP);
  const other = await world.partner({ name: 'Second Partner', at: null });
  const page = await openConsole(staff);
  const injected = () => page.locator('.injected').count();
  await see(page, 'Nothing needs a person');
  const row = page.getByRole('link', { name: `#${task.reference}` });
  await row.focus();

  await partner.api.sendMessage({ taskId: task.id, messageId: randomUUID(), body: MARKUP });
  await partner.api.reportProblem({ taskId: task.id, reason: 'place_closed', note: MARKUP });
  await page.getByRole('table', { name: 'Needs a person' }).getByText('A problem was reported').waitFor();
  expect(await page.locator(':focus').innerText()).toContain(`#${task.reference}`);
  expect(await injected()).toBe(0);

  await page.keyboard.press('/');
  await page.keyboard.type(`${task.reference}\n`);
  await see(page, `Results for “${task.reference}”`);
  await row.click();
  await page.getByRole('region', { name: 'Chat' }).getByText(MARKUP).first().waitFor();
  expect(pathOf(page)).toBe(`/console/tasks/${task.id}`);
  await page.getByRole('img', { name: MARKUP }).hover();
  expect(await page.getByRole('tooltip').innerText()).toBe(MARKUP);
  expect(await injected()).toBe(0);

  await press(page, 'Reassign');
  await press(page, 'Second Partner', 'radio');
  await reasonOf(page).fill('He knows another shop');
  await press(page, 'Reassign the task');
  await see(page, 'Task reassigned');
  expect(await file()).toMatchObject({ partner: { id: other.id }, problems: [{ isOpen: false }] });
});

test('staff approve a request, then reject a keyword match with its refund shown', async () => {
  const [customer, staff] = [await world.customer(), await world.staff()];
  const request = await customer.api.saveDraft(draftInput({ category: 'other' }));
  await customer.api.submitForReview({ taskId: request.id });
  const description = `Be the Plumber for my sink ${MARKUP}`;
  const booking = await world.book(customer, { description, exclusionAcknowledged: true });
  const page = await openConsole(staff, '/reviews');

  await press(page, 'Approve');
  expect(await page.locator('mark').innerText()).toBe('Plumber');
  expect(await page.locator('.injected').count()).toBe(0);
  await press(page, /^Reject$/);
  await reasonOf(page).fill('Partners don’t do plumbing');
  await press(page, 'Reject and refund ₹117');
  await see(page, `Rejected #${booking.reference}`);

  expect(await customer.api.getTask({ taskId: request.id })).toMatchObject({ forCustomer: { needsReview: false } });
  expect(await customer.api.getTask({ taskId: booking.id })).toMatchObject({
    status: 'cancelled',
    ending: { reason: 'Partners don’t do plumbing' },
  });
});

test('staff assign a task that nobody took, and later lift its code lock', async () => {
  const [customer, partner, staff] = [await world.customer(), await world.partner({ at: null }), await world.staff()];
  world.nextCodes.push('0407');
  const { id: taskId } = await world.book(customer);
  const page = await openConsole(staff, `/tasks/${taskId}`);
  await press(page, 'Assign a partner');
  await reasonOf(page).fill('Agreed by phone');
  await press(page, 'Assign the task');
  await see(page, 'Choose a partner.');
  await press(page, 'Test Partner', 'radio');
  await press(page, 'Assign the task');
  await see(page, 'Task assigned');

  await partner.api.setOff({ taskId });
  await partner.api.arriveAtStop({ taskId, stopIndex: 0 });
  for (let tries = 0; tries < 5; tries++) await refusal(partner.api.completeTask({ taskId, code: '1000' }));
  expect(await refusal(partner.api.completeTask({ taskId, code: '0407' }))).toBe('completion_code_locked');
  await press(page, 'Lift the code lock');
  await reasonOf(page).fill('The customer misread it');
  await press(page, 'Lift the lock');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  expect((await partner.api.completeTask({ taskId, code: '0407' })).status).toBe('completed');
});
