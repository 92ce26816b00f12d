import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import type { Open } from '../../../../tests/acceptance/driver';
import { movePhone, phone, setOnline } from './phone';
import { renderRoutes } from './render';

/** The phone whose app is running, and that app. */
let front = null;

afterEach(() => {
  front = null;
});

const until = (attempt) => waitFor(attempt, { timeout: 30_000, interval: 50 });

function first(found, description) {
  if (found.length === 0) throw new Error(`Not on the screen: ${description}`);
  return found[0];
}

/** Every control here has a label, and searching by that first is far quicker than by role. */
function byRole(role, name) {
  const found = screen.queryAllByLabelText(name).filter(({ props }) => props.role === role);
  return first(found, `${role} ${name}`);
}

function control(role, name, isDisabled) {
  const found = byRole(role, name);
  expect(Boolean(found.props.accessibilityState?.disabled)).toBe(isDisabled);
  return found;
}

function field(label) {
  const found = screen
    .queryAllByLabelText(label)
    .filter(({ type, props }) => type === 'TextInput' && props.editable !== false);
  return first(found, `field ${label}`);
}

/** A cold start. The app is required only now, since it reads the server's address as it loads. */
function start(device) {
  if (front) front.device.path = front.app.getPathnameWithParams();
  front?.app.unmount();
  // Updates come from a real server, at times that no act() can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // An Android build draws a map only when it has a key.
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };
  Object.assign(phone, device.state);
  require('@/data/session').useSession.setState({ isStarting: true });
  front = { device, app: renderRoutes('./src/app', { initialUrl: device.path }) };
}

/** Only one app runs at a time, so using another phone closes the one in front and starts this one where it was left. */
export const open: Open = async (person, path = '/', { at } = {}) => {
  const session = person && JSON.stringify({ token: person.token, account: person.account });
  const keychain = new Map(session ? [['errand.token', session]] : []);
  const device = { path, state: { keychain, locationAllowed: Boolean(at), position: at } };
  const isInFront = () => front?.device === device;

  const inFront =
    (action) =>
    async (...args) => {
      if (!isInFront()) start(device);
      return action(...args);
    };

  return {
    press: inFront(async (name, role = 'button') => fireEvent.press(await until(() => control(role, name, false)))),
    pressDisabled: inFront(async (name, role = 'button') =>
      fireEvent.press(await until(() => control(role, name, true))),
    ),
    type: inFront(async (label, text) => fireEvent.changeText(await until(() => field(label)), text)),
    see: inFront(async (text) => void (await until(() => first(screen.queryAllByText(text, { exact: false }), text)))),
    seeNamed: inFront(async (role, name) => void (await until(() => byRole(role, name)))),
    shows: inFront((text) => screen.queryAllByText(text, { exact: false }).length > 0),
    isChosen: inFront((role, name) => {
      const { checked, selected } = byRole(role, name).props.accessibilityState;
      return Boolean(checked || selected);
    }),
    path: inFront(() => front.app.getPathname()),
    pinHeight: inFront((label) => {
      const markers = screen.root.findAll(({ type, props }) => type === 'View' && props.coordinate);
      const named = markers.filter((marker) => marker.findAll(({ props }) => props['aria-label'] === label).length > 0);
      return first(named, `pin ${label}`).props.coordinate.latitude;
    }),
    clipboard: inFront(() => phone.clipboard),
    setOnline: inFront(setOnline),
    restart: async () => start(device),
    async moveTo(position) {
      device.state.position = position;
      if (isInFront()) movePhone(position);
      // A partner's app that had kept running would report this.
      else if (person.account.role === 'partner') await person.reportPosition(position);
    },
  };
};

export const eventually = (read, expected) => until(async () => expect(await read()).toEqual(expected));
