import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@errand/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { serverUrl } from './support/database';
import { draftInput, MARKET } from './support/errands';
import { signIn, testClient } from './support/people';
import { picture, uploadPicture } from './support/pictures';
import { openSocket, requestFor } from './support/raw-http';
import { spawnCli } from './support/serve';
import { refusal } from './support/use-world';

const MB = 1024 * 1024;
const HEAP_MB = 256;
const ROOM_TO_GROW_MB = 512;

const dataDir = mkdtempSync(join(tmpdir(), 'errand-test-'));
if (!serverUrl) cpSync(process.env.ERRAND_TEST_TEMPLATE, dataDir, { recursive: true });
const demo = spawnCli(['demo'], {
  PORT: '0',
  ERRAND_DATA_DIR: dataDir,
  NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`,
});
afterAll(() => demo.stop().then(() => rmSync(dataDir, { recursive: true })));
const started = await demo.printed;
const url = started.url.replace('localhost', '127.0.0.1');
const signInAs = (role) =>
  signIn(testClient(url), started.accounts.find((account) => account.role === role).identifier);
const [customer, staff] = [await signInAs('customer'), await signInAs('staff')];
await uploadPicture(customer);

// Buffers and pixels lie outside the heap, where only the kernel can cap them.
if (process.platform === 'linux') {
  const { pid } = demo.child;
  const usedKb = Number(/VmData:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1]);
  execFileSync('prlimit', [`--pid=${pid}`, `--data=${usedKb * 1024 + ROOM_TO_GROW_MB * MB}`]);
}
afterEach(async () => expect(await refusal(customer.api.getAccount()), demo.log()).toBe('accepted'));

const newArea = { fileName: 'a.geojson', areaName: 'New Town', timezone: 'Asia/Kolkata', currency: 'INR' };

function startUpload(name, input, token, headers = {}) {
  const head = requestFor(name, input, token);
  const sending = request(url, { ...head, headers: { ...head.headers, ...headers } }).on('error', () => {});
  sending.flushHeaders();
  const status = new Promise((resolve) =>
    sending.once('response', (response) => resolve(response.statusCode)).once('close', () => resolve('cut off')),
  );
  return { sending, status };
}

test('a small file that claims 3.6 billion pixels is refused for that', async () => {
  const bytes = await picture().png().toBuffer();
  for (const offset of [16, 20]) bytes.writeUInt32BE(60_000, offset);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  expect(await refusal(customer.api.uploadPhoto({ photoId: randomUUID(), bytes }))).toBe('photo_too_many_pixels');
});

test('an import that is too large is refused unread, and one that never ends is cut off', async () => {
  const announced = startUpload('createArea', newArea, staff.token, { 'content-length': 2000 * MB });
  expect(await announced.status).toBe(413);
  announced.sending.destroy();

  let sentMb = 0;
  const chunk = Buffer.alloc(MB, ' ');
  const endless = startUpload('createArea', newArea, staff.token);
  const source = new Readable({ read: () => source.push(++sentMb && chunk) });
  source.pipe(endless.sending);
  expect([413, 'cut off']).toContain(await endless.status);
  endless.sending.destroy();
  expect(sentMb).toBeLessThan(64);
});

test('an import within the size limit that would swell as it is read is refused', async () => {
  for (const text of ['['.repeat(24_000_000), `[${'{},'.repeat(8_000_000)}{}]`])
    expect(await refusal(staff.api.createArea({ ...newArea, bytes: Buffer.from(text) }))).toBe('command_refused');
});

test('one account cannot fill the memory with uploads that it never finishes', async () => {
  const start = () =>
    startUpload('uploadPhoto', { photoId: randomUUID() }, customer.token, { 'content-length': MAX_PHOTO_BYTES });
  const uploads = [start(), start(), start(), start()];
  expect(await Promise.race(uploads.map(({ status }) => status))).toBe(503);
  await uploadPicture(staff);

  for (const { sending } of uploads) sending.destroy();
  const bytes = Buffer.alloc(MAX_PHOTO_BYTES);
  await expect.poll(() => refusal(customer.api.uploadPhoto({ photoId: randomUUID(), bytes }))).toBe('photo_unreadable');
});

test('a socket that asks for much and reads nothing is cut off', async () => {
  const stop = { ...MARKET, address: 'ಅ'.repeat(300), note: 'ಅ'.repeat(300) };
  const { id } = await customer.api.saveDraft(
    draftInput({ description: 'ಅ'.repeat(1000), stops: Array(5).fill(stop) }),
  );
  const { socket, ask } = openSocket(url);
  await ask({ type: 'hello', token: customer.token });
  socket.pause();
  // Short of the limit on frames, which would close it for another reason.
  for (let frames = 0; frames < 950 && socket.readyState === socket.OPEN; frames++) {
    socket.send(JSON.stringify({ type: 'subscribe', channel: `task:${id}` }), () => {});
    await customer.api.getAccount();
  }
  expect(socket.readyState).not.toBe(socket.OPEN);
});
