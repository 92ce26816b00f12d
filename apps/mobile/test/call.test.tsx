import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createClient } from '@errand/client';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phone } from './support/phone';
import { renderRoutes } from './support/render';
import { installCallModules } from './support/webrtc';

const patiently = { timeout: 30_000 };
const server = fork(require.resolve('./support/heldTaskServer.mts'), { execArgv: ['--import', 'tsx'] });
const held = {};
const partner = () => held.partner.api;

beforeAll(async () => {
  Object.assign(held, (await once(server, 'message'))[0]);
  process.env.EXPO_PUBLIC_SERVER_URL = held.url;
  held.partner = createClient({ baseUrl: held.url, newId: randomUUID });
  held.partner.session.token = held.partnerToken;
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

/** A cold start. The app is required only now, since it reads the server's address as it loads. */
async function openApp(initialUrl) {
  // Updates come from a real server, at times that no act() can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  require('@/data/session').useSession.setState({ isStarting: true });
  await require('@/device').tokenStore.write(JSON.stringify(held.session));
  renderRoutes('./src/app', { initialUrl });
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, patiently));
const see = (text) => screen.findByText(text, {}, patiently);
const openTracks = () => [...phone.capturing].map(({ kind, enabled, facingMode }) => [kind, facingMode ?? enabled]);

test('a call rings over another screen, is answered, and gives the devices back when it ends', async () => {
  const { meetingRef } = await partner().startCall({ taskId: held.taskId });
  await partner().joinCall({ meetingRef });
  await openApp('/');
  await see('Incoming video call');
  await waitFor(() => expect(phone.isRinging).toBe(true), patiently);

  await press('Answer');
  await see('Connecting…');
  const [{ round }] = (await partner().listLiveCalls()).calls;
  await partner().sendCallSignals({ meetingRef, round, signals: [{ type: 'offer', sdp: 'v=0\r\n' }] });
  await screen.findByLabelText('Video of Ravi', {}, patiently);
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
  await waitFor(async () => expect((await partner().listLiveCalls()).calls).toEqual([]), patiently);
  expect(openTracks()).toEqual([]);
  expect(phone.isOnLoudspeaker).toBe(false);
});

test('a refused microphone leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.microphoneAllowed = false;
  await openApp(`/call/${held.taskId}`);
  await press('Start video call');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('Expo Go says that calls need a development build, and offers chat', async () => {
  installCallModules(false);
  await openApp(`/call/${held.taskId}`);
  await press('Start video call');
  await see(/need a development build/);
  expect(screen.getByRole('button', { name: 'Open chat' })).toBeTruthy();
  expect((await partner().listLiveCalls()).calls).toEqual([]);
});
