import { expect, test } from 'vitest';
import { reasonsFor } from './reasons';

test('each condition stated at booking is a reason on the tasks it applies to', () => {
  const hands = reasonsFor({ category: 'extra_hands', status: 'on_task' });
  const counter = reasonsFor({ category: 'documents_queue', status: 'on_task' });
  expect(hands).toEqual(['cannot_reach', 'late', 'unsafe_handling', 'excluded_work', 'code', 'payment', 'other']);
  expect(counter).toEqual(expect.arrayContaining(['organisation_rules', 'customer_needed', 'excluded_work']));
  expect(counter).not.toContain('unsafe_handling');
});

test('with no partner at work, only waiting and money can be wrong', () => {
  expect(reasonsFor({ category: 'shopping', status: 'booked' })).toEqual(['late', 'payment', 'other']);
  expect(reasonsFor({ category: 'shopping', status: 'cancelled' })).toEqual(['payment', 'other']);
});
