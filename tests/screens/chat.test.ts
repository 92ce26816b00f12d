import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES } from '@errand/contract';
import { expect, test } from 'vitest';
import { fillChat, say, twoOnATask } from '../../apps/server/test/support/messages';
import { HEIC, phonePhoto } from '../../apps/server/test/support/pictures';
import { press, see, useStage } from '../support/stage';

const { world, open } = await useStage();

const field = (page) => page.getByRole('textbox', { name: 'Message' });
const messages = (page, name) => page.getByRole('article', { name });

async function send(page, text) {
  await field(page).fill(text);
  await press(page, /^Send$/);
}

const openPicker = async (page) =>
  (await Promise.all([page.waitForEvent('filechooser'), press(page, /Choose photos/)]))[0];

async function choose(page, files) {
  const chooser = await openPicker(page);
  await chooser.setFiles(Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })));
}

/** Closes the socket and fails requests, while the page itself can still be loaded afresh. */
function cuttableLink() {
  const link = { isUp: true, losesReplies: false, sockets: [] };
  return Object.assign(link, {
    async prepare(page) {
      await page.routeWebSocket('**/v1/live', (socket) => {
        link.sockets.push(socket);
        return link.isUp ? socket.connectToServer() : socket.close();
      });
      await page.route('**/v1/**', async (route) => {
        if (link.isUp && !link.losesReplies) return route.continue();
        if (link.isUp) await route.fetch().catch(() => {});
        return route.abort();
      });
    },
    closeSockets: () => Promise.all(link.sockets.splice(0).map((socket) => socket.close())),
  });
}

test('a message whose reply is lost shows once through three reconnections, and twice when sent twice', async () => {
  const { customer, partner, taskId, delivered } = await twoOnATask(world);
  const link = cuttableLink();
  const page = await open(customer, `/chat/${taskId}`, link);
  await see(page, 'No messages yet');
  link.losesReplies = true;
  await send(page, 'hi');
  for (const times of [1, 2, 3]) {
    await link.closeSockets();
    await say(partner, taskId, `Reconnection ${times}`);
    await see(page, `Reconnection ${times}`);
  }
  await messages(page, /You: hi\..*Sent/).waitFor();
  expect(await messages(page, /You: hi/).count()).toBe(1);

  link.losesReplies = false;
  await send(page, 'hi');
  await expect.poll(() => messages(page, /You: hi\..*Sent/).count()).toBe(2);
  expect((await delivered()).filter((body) => body === 'hi')).toHaveLength(2);
});

test('messages and a photo queued with the socket closed outlive a restart, and go from another screen', async () => {
  const { customer, partner, taskId, delivered } = await twoOnATask(world);
  const link = cuttableLink();
  const page = await open(customer, `/chat/${taskId}`, link);
  await see(page, 'No messages yet');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('hasOlder');
  link.isUp = false;
  await link.closeSockets();
  await send(page, '1');
  await choose(page, { 'door.jpg': await phonePhoto() });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await send(page, '2');
  await send(page, '3');
  await expect.poll(() => messages(page, /sending…/).count()).toBe(3);
  await page.reload();
  await expect.poll(() => messages(page, /sending…/).count()).toBe(3);

  await page.goto(`/task/${taskId}`);
  await see(page, /^Offline/);
  await say(partner, taskId, 'Only the large box is left');
  await partner.api.requestExtra({ taskId, amountMinor: 5000, reason: 'A longer queue' });
  link.isUp = true;
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect.poll(delivered).toEqual(['Only the large box is left', '1', '2', '3']);
  await see(page, 'A longer queue');
  await press(page, 'Chat, 1 new');
  await see(page, 'Only the large box is left');
  expect((await partner.api.getChat({ taskId })).messages[2].photo).toMatchObject({ width: 1200, height: 1600 });
});

test('a message that comes too late keeps its text and says why, and the chat turns read-only', async () => {
  const { customer, taskId } = await twoOnATask(world, 'assigned');
  const page = await open(customer, `/chat/${taskId}`);
  await see(page, 'No messages yet');
  await page.context().setOffline(true);
  await send(page, 'Wait, one more thing');
  await customer.api.cancelTask({ taskId, feeMinor: 4900 });
  await page.context().setOffline(false);
  await messages(page, /Wait, one more thing.*Not sent/).waitFor();
  await see(page, 'A chat message wasn’t sent');
  await see(page, 'Messages can be sent only while a partner has the task.');
  await see(page, 'This task has ended. You can still read the chat.');
  expect(await field(page).count()).toBe(0);
});

test('a file that is no photo or too large is refused and the text kept; a HEIC photo arrives and opens', async () => {
  const { customer, taskId } = await twoOnATask(world);
  const page = await open(customer, `/chat/${taskId}`);
  await field(page).fill('This one');
  await choose(page, { 'bill.jpg': Buffer.from('%PDF-1.7') });
  await see(page, 'That file isn’t a photo we can open.');
  const film = join(world.dataDir, 'film.jpg');
  writeFileSync(film, Buffer.alloc(MAX_PHOTO_BYTES + 1));
  await (await openPicker(page)).setFiles(film);
  await see(page, 'A photo can be up to 20 MB.');

  await choose(page, { 'IMG_1.HEIC': HEIC });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await press(page, /^Send$/);
  await messages(page, /You: This one\..*Sent/).waitFor();
  await press(page, /^Photo$/);
  await expect
    .poll(() =>
      page
        .getByRole('dialog')
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(320);
});

test('a chat of 2,000 messages opens at its end, draws few of them, and keeps its place as older ones load', async () => {
  const both = await twoOnATask(world);
  await fillChat(world, both, 2000);
  const page = await open(both.customer, `/chat/${both.taskId}`);
  const isInView = async (text) => {
    const [box] = await page
      .getByText(text, { exact: true })
      .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
    return box !== undefined && box.top > 56 && box.bottom < 720;
  };
  await expect.poll(() => isInView('Message 2000')).toBe(true);

  const heldRequests = [];
  await page.route(/messages\?before/, (route) => heldRequests.push(route));
  await page.mouse.move(200, 300);
  await expect.poll(() => page.mouse.wheel(0, -2000).then(() => isInView('Message 1951'))).toBe(true);
  await expect.poll(() => heldRequests.length).toBe(1);
  await heldRequests[0].continue();
  await page.getByText('Message 1950', { exact: true }).waitFor();
  await expect.poll(() => isInView('Message 1952')).toBe(true);
  expect(await page.getByRole('article').count()).toBeLessThan(60);

  await say(both.partner, both.taskId, 'Something new');
  await press(page, 'Go to the latest message, 1 new');
  await expect.poll(() => isInView('Something new')).toBe(true);
});
