import { readFlags } from '../../db/flags';
import { command, type Route, route } from '../../transport/route';
import { listAuditLog } from './audit-log';
import { readDashboard } from './dashboard';

export const oversightRoutes: Route[] = [
  route('getDashboard', (services, { input }) => readDashboard(services, input.areaId, input.days)),
  route('listAuditLog', ({ db }, { input }) => listAuditLog(db, input)),

  command('setFlag', {
    async run({ tx }, { input }) {
      await tx
        .insertInto('flags')
        .values({ name: input.flag, is_on: input.isOn })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ is_on: input.isOn }))
        .execute();
    },
    reply: ({ db }) => readFlags(db),
  }),
];
