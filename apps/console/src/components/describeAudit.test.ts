import { type AuditEntry, endpoints } from '@errand/contract';
import { tc } from '@errand/messages/console';
import { expect, test } from 'vitest';
import { describeAudit } from './describeAudit';

const say = (action: string, details = {}, more = {}) =>
  describeAudit({ action, details, currency: 'INR', partnerId: null, ...more } as AuditEntry);

test('every staff command has words of its own', () => {
  const commands = Object.entries(endpoints).filter(
    ([, { kind, path }]) => kind === 'command' && path.startsWith('/v1/staff/'),
  );
  expect(Object.keys(tc('audit.actions', { returnObjects: true }))).toEqual(
    expect.arrayContaining(commands.map(([name]) => name)),
  );
});

test('the words follow what was asked', () => {
  expect(say('cancelByStaff', { refundMinor: 8000, payoutMinor: 0 }).facts).toEqual(['₹80 refunded']);
  expect(say('reassignTask').sentence).toContain('returned it to the search');
  expect(say('reassignTask', {}, { partnerId: 'someone' }).sentence).toBe('Moved a task to another partner');
  expect(say('setAreaPaused', { areaName: '{{flag}}', isPaused: true }).sentence).toBe('Paused bookings in {{flag}}');
  expect(say('setAreaHours', { areaName: 'Town', openMinute: 0, closeMinute: 0 }).sentence).toContain('always open');
  expect(say('setAreaHours', { areaName: 'Town', openMinute: 420, closeMinute: 1320 }).sentence).toMatch(
    /7:00.am – 10:00.pm/,
  );
});

test('an action with no words still reads, and shows no id', () => {
  expect(say('setAreaColour', { areaId: 'x', areaName: 'Town', revision: 3 })).toEqual({
    sentence: 'Set area colour',
    facts: ['Area name: Town'],
  });
});
