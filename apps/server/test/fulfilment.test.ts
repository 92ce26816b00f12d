import { DAY_MS, MINUTE_MS } from '@errand/domain';
import { describe, expect, test } from 'vitest';
import { checkout, confirm, draftInput } from './support/errands';
import { uploadPicture } from './support/pictures';
import { refusal, useWorld } from './support/use-world';

const world = await useWorld();

async function errand(status, code = '0042') {
  const [customer, partner] = [await world.customer(), await world.partner()];
  world.nextCodes.push(code);
  const task = await world.bookUntil(status, customer, partner, { onSiteContactName: 'Test Contact' });
  const taskId = task.id;
  const enter = (typed, options?) => refusal(partner.api.completeTask({ taskId, code: typed }, options));
  async function enterWrong(times) {
    const results = [];
    while (results.length < times) results.push(await enter('9999'));
    return results;
  }
  return { customer, partner, task, taskId, enter, enterWrong };
}

test('steps go in order, each stop records its arrival, and the partner keeps no details afterwards', async () => {
  const { customer, partner, task, taskId, enter } = await errand('assigned');
  const arrive = (stopIndex) => refusal(partner.api.arriveAtStop({ taskId, stopIndex }));
  expect(task.forCustomer.completionCode).toBeNull();
  expect([await arrive(0), await enter('0042')]).toEqual(['not_allowed_now', 'not_allowed_now']);
  expect((await partner.api.setOff({ taskId })).onSiteContact.name).toBe('Test Contact');
  expect([await arrive(1), await arrive(0), await arrive(2)]).toEqual(['not_allowed_now', 'accepted', 'not_found']);
  await world.advance(20 * MINUTE_MS);
  await arrive(1);
  await enter('0042');

  const done = await customer.api.getTask({ taskId });
  expect(done.timeline.map(({ move }) => move)).toEqual(['book', 'assign', 'set_off', 'arrive', 'complete']);
  expect(done.stops.map(({ arrivedAt }) => arrivedAt.slice(11, 16))).toEqual(['10:00', '10:20']);
  const kept = JSON.stringify([await partner.api.getTask({ taskId }), await partner.api.listTasks({ list: 'past' })]);
  expect(kept).not.toMatch(/Test Contact|Test Customer|12 Market|mangoes|77\.59/);

  const logged = await world.db.selectFrom('analytics_events').selectAll().orderBy('name').execute();
  expect(logged.map(({ name }) => name)).toEqual(['task_booked', 'task_completed']);
  expect(logged[0].properties).toEqual({
    category: 'shopping',
    mode: 'asap',
    areaId: task.areaId,
    currency: 'INR',
    totalMinor: 11700,
  });
});

describe('the completion code', () => {
  test.each(['0042', '0000'])('%s is shown and accepted whole, and never reaches the partner', async (code) => {
    const { partner, task, taskId, enter } = await errand('on_task', code);
    expect(task.forCustomer.completionCode).toBe(code);
    expect(JSON.stringify([await partner.api.getTask({ taskId }), await partner.api.listFeed()])).not.toContain(
      `"${code}"`,
    );
    expect([await enter(String(Number(code))), await enter(code)]).toEqual(['invalid_request', 'accepted']);
  });

  test('completes on a right fifth try', async () => {
    const { enter, enterWrong } = await errand('on_task');
    await enterWrong(4);
    expect(await enter('0042')).toBe('accepted');
  });

  test('locks for 10 minutes after five wrong tries, even against the right one', async () => {
    const { enter, enterWrong } = await errand('on_task');
    expect((await enterWrong(5)).slice(3)).toEqual(['completion_code_wrong', 'completion_code_locked']);
    await world.advance(10 * MINUTE_MS - 1);
    expect(await enter('0042')).toBe('completion_code_locked');
    await world.advance(1);
    expect(await enter('0042')).toBe('accepted');
  });

  test('stays locked after a third lock', async () => {
    const { enter, enterWrong } = await errand('on_task');
    for (let lock = 0; lock < 3; lock++) {
      await enterWrong(5);
      await world.advance(DAY_MS);
    }
    expect(await enter('0042')).toBe('completion_code_needs_staff');
  });

  test('counts a retried request once, and guesses made at once one by one', async () => {
    const { partner, taskId, enter } = await errand('on_task');
    const retry = { idempotencyKey: 'the-same-intent' };
    expect(await Promise.all([1, 2, 3].map(() => enter('9999', retry)))).toEqual(
      Array(3).fill('completion_code_wrong'),
    );
    expect(await enter('0042', retry)).toBe('idempotency_key_reused');
    expect((await partner.api.getTask({ taskId })).forPartner.codeEntry.triesLeft).toBe(4);

    const guesses = await Promise.all(Array.from({ length: 20 }, (_, guess) => enter(String(1000 + guess))));
    expect(guesses.filter((result) => result === 'completion_code_wrong')).toHaveLength(3);
  });
});

test('a step repeated with its key succeeds again and happens once', async () => {
  const { partner, taskId } = await errand('assigned');
  const setOff = () => partner.api.setOff({ taskId }, { idempotencyKey: 'one-tap-on-set-off' });
  expect(await setOff()).toEqual(await setOff());
  expect(await refusal(partner.api.setOff({ taskId }))).toBe('not_allowed_now');
});

describe('a "something else" request', () => {
  async function submitted() {
    const [customer, staff] = [await world.customer(), await world.staff()];
    const input = draftInput({ category: 'other' });
    expect(await refusal(checkout(customer, await customer.api.saveDraft(input)))).toBe('review_required');
    const task = await customer.api.submitForReview(input);
    const lastEvent = async () => (await customer.api.listFeed()).items[0].event;
    return { customer, staff, input, task, taskId: task.id, lastEvent };
  }

  test('returns to draft with a fresh quote when approved, and can then be paid', async () => {
    const { customer, staff, task, taskId, lastEvent } = await submitted();
    expect((await staff.api.listReviews()).tasks).toMatchObject([{ id: taskId, status: 'pending_review' }]);
    await world.advance(60 * MINUTE_MS);
    const approved = await staff.api.approveRequest({ taskId, version: task.version });
    expect(approved).toMatchObject({
      status: 'draft',
      forCustomer: { quote: { validUntil: '2027-01-11T11:10:00.000+05:30' } },
    });
    expect(await lastEvent()).toEqual({ type: 'review_result', isApproved: true });
    expect((await confirm(customer, await checkout(customer, approved))).status).toBe('booked');
  });

  test('is approved only as staff read it, and goes back to review when its words change', async () => {
    const { customer, staff, input, task, taskId } = await submitted();
    const reworded = { ...input, description: 'Water the plants on my balcony, please.' };
    const { version } = await customer.api.saveDraft(reworded);
    expect(await refusal(staff.api.approveRequest({ taskId, version: task.version }))).toBe('task_changed');
    await staff.api.approveRequest({ taskId, version });
    expect((await customer.api.saveDraft({ ...reworded, estimatedMinutes: 60 })).forCustomer.needsReview).toBe(false);
    expect((await customer.api.saveDraft(input)).status).toBe('pending_review');
  });

  test.each([
    ['stops', async () => ({ stops: draftInput().stops.toReversed() })],
    ['photos', async (customer) => ({ photoIds: [await uploadPicture(customer)] })],
  ])('goes back to review when its %s change', async (_, edit) => {
    const { customer, staff, input, task, taskId } = await submitted();
    await staff.api.approveRequest({ taskId, version: task.version });
    expect((await customer.api.saveDraft({ ...input, ...(await edit(customer)) })).status).toBe('pending_review');
  });

  test('is rejected with a reason, or by itself after 24 hours', async () => {
    const [refused, forgotten] = [await submitted(), await submitted()];
    await refused.staff.api.rejectRequest({ taskId: refused.taskId, reason: 'That is electrical work.' });
    await world.advance(DAY_MS);
    expect((await refused.customer.api.getTask({ taskId: refused.taskId })).ending).toEqual({
      cause: 'staff',
      reason: 'That is electrical work.',
    });
    expect(await forgotten.customer.api.getTask({ taskId: forgotten.taskId })).toMatchObject({
      status: 'rejected',
      ending: { cause: 'not_reviewed' },
    });
    expect(await forgotten.lastEvent()).toEqual({ type: 'review_result', isApproved: false });
  });
});
