import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { answerCalls } from '../../apps/server/src/demo/answer-calls';
import { twoOnATask } from '../../apps/server/test/support/messages';
import { refusal } from '../../apps/server/test/support/use-world';
import { cuttablePath } from '../support/call-path';
import { press, see, useStage } from '../support/stage';

const { world, open } = await useStage();
const BOTH = ['camera', 'microphone'];

/** Keeps the page's latest connection where the test can read its statistics, and spares the CPU with a small picture. */
function watchConnections() {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peer = this;
    }
  };
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = ({ audio, video }) =>
    capture({ audio, video: video && { ...video, width: 320, height: 240, frameRate: 10 } });
}

const received = (page: Page, kind: 'audio' | 'video') =>
  page.evaluate(async (wanted) => {
    const stats = [...((await window.peer?.getStats())?.values() ?? [])];
    return stats.find(({ type, kind }) => type === 'inbound-rtp' && kind === wanted) ?? {};
  }, kind);

/** Frames go on being decoded, and the screen plays them. */
async function expectVideo(page: Page, name: string) {
  const video = page.getByLabel(`Video of ${name}`);
  await expect.poll(() => video.evaluate((player) => player.videoWidth)).toBeGreaterThan(0);
  const { framesDecoded = 0 } = await received(page, 'video');
  await expect.poll(async () => (await received(page, 'video')).framesDecoded).toBeGreaterThan(framesDecoded + 3);
}

/** The energy of the next 1.5 seconds of received sound. The fake microphone beeps at least once in that time. */
async function loudness(page: Page) {
  const { totalSamplesDuration = 0, totalAudioEnergy = 0 } = await received(page, 'audio');
  await expect
    .poll(async () => (await received(page, 'audio')).totalSamplesDuration)
    .toBeGreaterThan(totalSamplesDuration + 1.5);
  return (await received(page, 'audio')).totalAudioEnergy - totalAudioEnergy;
}

async function twoPhones({ customerAllows = BOTH, partnerAllows = BOTH } = {}) {
  const [customer, partner] = [await world.customer({ name: 'Meera' }), await world.partner({ name: 'Ravi' })];
  const task = await world.bookUntil('on_task', customer, partner);
  const path = cuttablePath();
  const prepare = (page: Page) => Promise.all([page.addInitScript(watchConnections), path.carry(page)]);
  const [meera, ravi] = await Promise.all([
    open(customer, `/task/${task.id}`, { permissions: customerAllows, prepare }),
    open(partner, `/chat/${task.id}`, { permissions: partnerAllows, prepare }),
  ]);
  return { customer, partner, task, path, meera, ravi };
}

test('two browsers hold a call that can be muted, survives a drop, admits nobody else and ends with the task', async () => {
  const { customer, partner, task, path, meera, ravi } = await twoPhones();
  await press(meera, 'Video call');
  await see(meera, 'Calling…');
  await see(ravi, 'Incoming video call');
  await ravi.reload();
  await press(ravi, 'Answer');
  const expectVideoBothWays = () => Promise.all([expectVideo(meera, 'Ravi'), expectVideo(ravi, 'Meera')]);
  await expectVideoBothWays();

  await expect.poll(() => loudness(ravi)).toBeGreaterThan(1e-3);
  await press(meera, 'Mute');
  await see(ravi, 'Muted');
  await expect.poll(() => loudness(ravi)).toBeLessThan(1e-6);
  await press(meera, 'Unmute');
  await expect.poll(() => loudness(ravi)).toBeGreaterThan(1e-3);

  const stranger = await world.customer();
  const [{ meetingRef, round }] = (await customer.api.listLiveCalls()).calls;
  expect(await refusal(stranger.api.joinCall({ meetingRef }))).toBe('not_found');
  const strangersPhone = await open(stranger, `/call/${task.id}`, { permissions: BOTH });
  await see(strangersPhone, 'You can call while a partner is on the task.');
  await strangersPhone.close();

  path.cut();
  await ravi.context().setOffline(true);
  await see(meera, 'Reconnecting…');
  await ravi.context().setOffline(false);
  await expectVideoBothWays();
  await meera.getByRole('timer').waitFor();
  expect((await customer.api.listLiveCalls()).calls).toMatchObject([{ meetingRef, round }]);

  await press(ravi, 'Turn camera off');
  await see(meera, 'Camera off');
  await press(ravi, 'Turn camera on');
  await press(meera, 'Flip camera');
  await expectVideoBothWays();

  await partner.api.completeTask({ taskId: task.id, code: task.forCustomer.completionCode });
  await see(ravi, 'The task is no longer under way.');
  await expect.poll(() => meera.evaluate(() => window.peer.connectionState)).toBe('closed');
});

test('with the camera refused, a caller is heard and still sees the other side, also after a reload', async () => {
  const { meera, ravi } = await twoPhones({ customerAllows: ['microphone'] });
  await press(meera, 'Video call');
  await press(ravi, 'Answer');
  await see(meera, 'You’re on audio only');
  await see(ravi, 'Camera off');
  await expectVideo(meera, 'Ravi');

  await meera.reload();
  await expectVideo(meera, 'Ravi');
  await expect.poll(() => loudness(ravi)).toBeGreaterThan(1e-3);

  await press(meera, 'End call');
  await see(ravi, 'Call ended');
});

test('with the microphone refused, nobody is rung and the way to allow it is explained', async () => {
  const { customer, taskId } = await twoOnATask(world);
  const meera = await open(customer, `/task/${taskId}`, { permissions: ['camera'] });
  await press(meera, 'Video call');
  await see(meera, 'allow the microphone, then try again');
  expect(await world.db.selectFrom('call_sessions').selectAll().execute()).toEqual([]);
  await press(meera, 'Open chat');
  await meera.waitForURL('**/chat/*');
});

test('a declined call says so, and one that cannot connect is retried with audio only', async () => {
  const { path, meera, ravi } = await twoPhones({ partnerAllows: ['microphone'] });
  await meera.clock.install();
  await press(meera, 'Video call');
  await see(ravi, 'Incoming video call');
  await ravi.keyboard.press('Enter');
  await press(ravi, 'Decline');
  await see(meera, 'Call declined');
  await press(meera, 'Close');

  path.block();
  await press(meera, 'Video call');
  await press(ravi, 'Answer');
  await see(meera, 'Connecting…');
  await meera.clock.fastForward(20_000);
  await see(ravi, 'The connection failed');

  path.unblock();
  await press(meera, 'Try with audio only');
  await press(ravi, 'Answer');
  await expect.poll(() => loudness(meera)).toBeGreaterThan(1e-3);
  await press(meera, 'Turn camera on');
  await expectVideo(ravi, 'Meera');
});

test('a simulated partner answers with a moving picture that is labelled as a test stream', async () => {
  const { customer, partner, taskId } = await twoOnATask(world);
  const page = await open(customer, `/task/${taskId}`, { permissions: BOTH, reducedMotion: 'no-preference' });
  await press(page, 'Video call');
  await see(page, 'Calling…');
  await world.advance(5000);
  await answerCalls(partner);
  const dial = page.getByRole('heading', { name: 'Test stream' }).locator('..');
  const firstFrame = await dial.screenshot();
  await expect.poll(async () => firstFrame.equals(await dial.screenshot())).toBe(false);
});
