import { roles } from '@errand/domain';
import { z } from 'zod';
import { type Endpoint, PARTNER } from '../endpoint';
import { Country, Nothing, Point, text } from '../fields';

export const Flags = z.object({ video_calls_enabled: z.boolean() });
export type Flags = z.infer<typeof Flags>;

export const AppConfig = z.object({
  flags: Flags,
  signInMethods: z.array(z.enum(['phone', 'email'])),
  /** The service area's, for phone numbers typed without one. */
  defaultCountry: Country.nullable(),
  supportContact: z.string().nullable(),
  /** Map tiles for the web build. Phones use their own maps. */
  tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
  /** Null on a real service. */
  demo: z.object({ accounts: z.array(z.object({ role: z.enum(roles), identifier: z.string() })) }).nullable(),
});
export type AppConfig = z.infer<typeof AppConfig>;

/** What the app goes by while the server cannot be reached. */
export const defaultAppConfig: AppConfig = {
  flags: { video_calls_enabled: true },
  signInMethods: ['phone', 'email'],
  defaultCountry: null,
  supportContact: null,
  tiles: null,
  demo: null,
};

export const platformEndpoints = {
  getConfig: {
    kind: 'query',
    method: 'GET',
    path: '/v1/config',
    summary: 'Feature gates and settings for the app',
    access: 'anyone',
    input: Nothing,
    output: AppConfig,
  },
  reportCrash: {
    kind: 'action',
    method: 'POST',
    path: '/v1/crashes',
    summary: 'Log an app crash. An error’s message can quote what a user typed, so none is taken',
    access: 'anyone',
    input: z.object({
      platform: z.enum(['ios', 'android', 'web']),
      appVersion: text(1, 40),
      errorName: z.string().regex(/^\w{1,60}$/),
      /** Each as `function@file:line:column`. */
      frames: z.array(z.string().regex(/^[\w$.<> ]{0,100}@[\w.-]{0,120}:\d{1,9}:\d{1,9}$/)).max(30),
    }),
    output: Nothing,
  },
  getDemoPosition: {
    kind: 'query',
    method: 'GET',
    path: '/v1/demo/position',
    summary: 'In the demo only: a position inside the area, close to the partner’s task or to one that waits',
    access: PARTNER,
    input: Nothing,
    output: Point,
  },
} as const satisfies Record<string, Endpoint>;
