import { Refusal } from '@errand/contract';
import { HOUR_MS } from '@errand/domain';
import { readFlags } from '../../db/flags';
import { logAnalytics } from '../../events/analytics';
import { type Limit, spendShared } from '../../transport/limits';
import { networkOf } from '../../transport/network';
import { type Route, route } from '../../transport/route';
import { demoPosition } from './demo-position';

const CRASHES_PER_ADDRESS: Limit = { name: 'crashes-per-address', count: 60, windowMs: HOUR_MS };

export const platformRoutes: Route[] = [
  route('getConfig', async ({ db, areas, codes, settings }) => {
    return {
      flags: await readFlags(db),
      signInMethods: codes.kinds,
      defaultCountry: await areas.defaultCountry(db),
      supportContact: settings.supportContact,
      tiles: settings.tiles,
      demo: settings.demo,
    };
  }),

  route('reportCrash', async (services, { input, ip }) => {
    await spendShared(services, CRASHES_PER_ADDRESS, networkOf(ip));
    await logAnalytics(services.db, 'app_crashed', input, services.clock.now());
    return {};
  }),

  route('getDemoPosition', async (services, { actor }) => {
    if (!services.settings.demo) throw new Refusal('not_found');
    return demoPosition(services, actor.userId);
  }),
];
