import { expect } from 'vitest';
import { checkout, confirm } from './errands';
import { refusal } from './use-world';

// Each race runs on one process in the server's tests, and across two in the fault tests.

/** A person who has a client on each process uses them in turn. */
export const via = (person, turn: number) => person.on?.[turn % 2] ?? person;

const atOnce = (times: number, act) => Promise.all(Array.from({ length: times }, (_, turn) => act(turn)));

export const payments = (task) =>
  task.forCustomer.payments.map(({ kind, status, amountMinor }) => `${kind} ${amountMinor} ${status}`);

/** Both partners hold an offer. */
export async function raceTwoPartners({ customer, partners, taskId }, triesEach: number) {
  const tries = partners.map((partner, side) =>
    atOnce(triesEach, (turn) => refusal(via(partner, side + turn).api.acceptOffer({ taskId }))),
  );
  const results = (await Promise.all(tries)).map((codes) => [...new Set(codes)].join());
  expect(results.sort()).toEqual(['accepted', 'offer_gone']);
  const { items } = await customer.api.listFeed();
  expect(items.filter((item) => item.taskId === taskId && item.event.type === 'assigned')).toHaveLength(1);
}

/** The partner holds an offer of both tasks. Gives the one that they did not get. */
export async function raceTwoTasks(partner, taskIds: string[]) {
  const results = await atOnce(2, (turn) => refusal(via(partner, turn).api.acceptOffer({ taskId: taskIds[turn] })));
  expect(results.filter((result) => result === 'accepted')).toHaveLength(1);
  return taskIds[1 - results.indexOf('accepted')];
}

/** Odd and even rounds differ in who starts first. Gives the status that the task ends in. */
export async function raceCancelAndAccept({ customer, partner, taskId }, round: number) {
  const moves = [
    () => via(customer, 0).api.cancelTask({ taskId, feeMinor: 0 }),
    () => via(partner, 1).api.acceptOffer({ taskId }),
  ];
  const results = await Promise.all((round % 2 ? moves : moves.toReversed()).map((move) => refusal(move())));
  const { status } = await customer.api.getTask({ taskId });
  const { totalMinor } = await customer.api.getReceipt({ taskId });
  expect([
    ['cancelled', 0, 'accepted', 'offer_gone'],
    ['assigned', 11700, 'accepted', 'cancellation_fee_changed'],
  ]).toContainEqual([status, totalMinor, ...results.sort()]);
  return status;
}

export async function racePayments(customer, draft) {
  const orders = await atOnce(4, (turn) => checkout(via(customer, turn), draft));
  await atOnce(4, (turn) => confirm(via(customer, turn), orders[turn]));
  const again = await checkout(customer, draft);
  expect(again).toMatchObject({ paymentId: null, task: { status: 'booked' } });
  expect(payments(again.task)).toEqual(['booking 11700 captured']);
}

export async function raceApprovals(customer, extra: { taskId: string; extraId: string }) {
  const orders = await atOnce(2, (turn) => via(customer, turn).api.approveExtra(extra));
  await atOnce(2, (turn) => confirm(via(customer, turn), orders[turn]));
  expect((await customer.api.approveExtra(extra)).paymentId).toBeNull();
}

/** Two cancellations, a rejection by staff and the search's deadline, of which at most one may count. */
export async function raceEndings({ customer, staff, taskId }, fireDeadline: () => Promise<unknown>) {
  const [, ...results] = await Promise.all([
    fireDeadline(),
    ...[0, 1].map((turn) => refusal(via(customer, turn).api.cancelTask({ taskId, feeMinor: 0 }))),
    refusal(staff.api.rejectBooking({ taskId, reason: 'Excluded work' })),
  ]);
  const { ending } = await customer.api.getTask({ taskId });
  const wins = results.filter((result) => result !== 'not_allowed_now' && result !== 'task_changed');
  expect(wins).toEqual(ending.cause === 'no_partner' ? [] : ['accepted']);
}
