import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { open } from './support/driver';
import { phone } from './support/phone';
import { installCallModules } from './support/webrtc';
import { useWorld } from './support/world';

const patiently = { timeout: 30_000 };
const world = useWorld();

async function taskUnderWay() {
  const [customer, partner] = [await world.customer(), await world.partner({ name: 'Test Partner' })];
  const { id: taskId } = await world.bookUntil('on_task', customer, partner);
  return { customer, partner, taskId };
}

const openTracks = () => [...phone.capturing].map(({ kind, enabled, facingMode }) => [kind, facingMode ?? enabled]);

test('a call rings over another screen, is answered, and gives the devices back when it ends', async () => {
  const { customer, partner, taskId } = await taskUnderWay();
  const { meetingRef } = await partner.api.startCall({ taskId });
  await partner.api.joinCall({ meetingRef });
  const { press, see } = await open(customer, '/');
  await see('Incoming video call');
  await waitFor(() => expect(phone.isRinging).toBe(true), patiently);

  await press('Answer');
  await see('Connecting…');
  const [{ round }] = (await partner.api.listLiveCalls()).calls;
  await partner.api.sendCallSignals({ meetingRef, round, signals: [{ type: 'offer', sdp: 'v=0\r\n' }] });
  await screen.findByLabelText('Video of Test Partner', {}, patiently);
  expect(phone).toMatchObject({ isRinging: false, isOnLoudspeaker: true });

  await press('Mute');
  await press('Flip camera');
  await waitFor(
    () =>
      expect(openTracks()).toEqual([
        ['audio', false],
        ['video', 'environment'],
      ]),
    patiently,
  );

  await press('End call');
  await waitFor(async () => expect((await partner.api.listLiveCalls()).calls).toEqual([]), patiently);
  expect(openTracks()).toEqual([]);
  expect(phone.isOnLoudspeaker).toBe(false);
});

test('a refused microphone leads to the settings', async () => {
  const { customer, taskId } = await taskUnderWay();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.microphoneAllowed = false;
  const { press } = await open(customer, `/call/${taskId}`);
  await press('Start video call');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the development stub shows a test stream with no camera or WebRTC', async () => {
  const { customer, partner, taskId } = await taskUnderWay();
  installCallModules(false);
  process.env.EXPO_PUBLIC_CALLS = 'stub';
  try {
    const { meetingRef } = await partner.api.startCall({ taskId });
    await partner.api.joinCall({ meetingRef });
    const { press, see } = await open(customer, '/');
    await press('Answer');
    await see('Test stream');
    await press('End call');
    await waitFor(async () => expect((await partner.api.listLiveCalls()).calls).toEqual([]), patiently);
  } finally {
    delete process.env.EXPO_PUBLIC_CALLS;
  }
});

test('Expo Go says that calls need a development build, and offers chat', async () => {
  const { customer, partner, taskId } = await taskUnderWay();
  installCallModules(false);
  const { press, see } = await open(customer, `/call/${taskId}`);
  await press('Start video call');
  await see(/need a development build/);
  expect(screen.getByRole('button', { name: 'Open chat' })).toBeTruthy();
  expect((await partner.api.listLiveCalls()).calls).toEqual([]);
});
