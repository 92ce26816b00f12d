import { startWorld } from '../../../server/test/support/world';

// Run as a child process: the real server, with one task that a partner is on. It stops when its parent lets go.
const world = await startWorld({ isRealTime: true });
const [customer, partner] = [await world.customer(), await world.partner({ name: 'Ravi' })];
const task = await world.bookUntil('on_task', customer, partner);

process.once('disconnect', () => world.stop());
process.send({
  url: world.url,
  taskId: task.id,
  session: { token: customer.token, account: customer.account },
  partnerToken: partner.token,
});
