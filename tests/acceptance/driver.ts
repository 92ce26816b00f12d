import type { LatLng } from '@errand/domain';
import type { Person } from '../../apps/server/test/support/people';
import type { World } from '../../apps/server/test/support/world';

type Control = 'button' | 'tab' | 'radio' | 'switch';
/** A string is the whole accessible name. */
type Name = string | RegExp;

/** One person's phone, as they use it. Pressing, typing and seeing wait until they can be done. */
export interface Phone {
  press(name: Name, role?: Control): Promise<void>;
  /** Waits for a control to be disabled, and taps it all the same. */
  pressDisabled(name: Name, role?: Control): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** A string may be part of a longer text. */
  see(text: string | RegExp): Promise<void>;
  seeNamed(role: Control | 'article' | 'group' | 'img', name: Name): Promise<void>;
  /** Whether the text is there now. */
  shows(text: string | RegExp): Promise<boolean>;
  isChosen(role: 'radio' | 'tab', name: Name): Promise<boolean>;
  path(): Promise<string>;
  /** How far up the map a pin is drawn, in the map's own units. */
  pinHeight(label: string): Promise<number>;
  clipboard(): Promise<string>;
  setOnline(isOnline: boolean): Promise<void>;
  /** Carries the phone there. A partner's app then reports it. */
  moveTo(position: LatLng): Promise<void>;
  /** Closes the app and opens it on the same screen. */
  restart(): Promise<void>;
}

/** Signed in as `person`, or signed out with null. Without `at`, location is refused. */
export type Open = (person: Person | null, path?: string, options?: { at?: LatLng }) => Promise<Phone>;

/** What a test runner hands to a check. The server's clock stands at Monday 11 January, 10:00, until it is moved. */
export interface Stage {
  world: Pick<
    World,
    'customer' | 'partner' | 'book' | 'bookUntil' | 'catchUp' | 'advance' | 'addArea' | 'books' | 'nextCodes'
  >;
  open: Open;
  expect: typeof import('vitest').expect;
  /** Reads again and again until the value is the expected one. */
  eventually(read: () => unknown, expected: unknown): Promise<void>;
}

export type Check = [title: string, run: (stage: Stage) => Promise<void>];
