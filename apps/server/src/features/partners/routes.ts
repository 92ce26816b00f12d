import { command, type Route, route } from '../../transport/route';
import { apply, approve, readApplication, reject } from './applications';
import { readPartnerFile, searchPartners, setPayTo, setStanding } from './roster';

export const partnerRoutes: Route[] = [
  route('getApplication', readApplication),
  command('applyAsPartner', {
    run: (work, { actor, input }) => apply(work, actor.userId, input),
    reply: readApplication,
  }),

  route('searchPartners', ({ db }, { input }) => searchPartners(db, input)),
  route('getPartnerFile', readPartnerFile),
  command('approvePartner', { run: (work, { input }) => approve(work, input), reply: readPartnerFile }),
  command('rejectPartner', { run: (work, { input }) => reject(work, input), reply: readPartnerFile }),
  command('suspendPartner', {
    run: (work, { input }) => setStanding(work, input.partnerId, 'suspended'),
    reply: readPartnerFile,
  }),
  command('reinstatePartner', {
    run: (work, { input }) => setStanding(work, input.partnerId, 'approved'),
    reply: readPartnerFile,
  }),
  command('setPartnerPayTo', { run: (work, { input }) => setPayTo(work, input), reply: readPartnerFile }),
];
