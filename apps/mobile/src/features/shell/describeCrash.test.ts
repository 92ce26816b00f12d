import { endpoints } from '@errand/contract';
import { expect, test } from 'vitest';
import { describeCrash } from './describeCrash';

const message = 'No stop at someone@example.com:12:3\n    at Home (http://Someone.example/flat:4:2)';

test.each([
  [
    'V8',
    `TypeError: ${message}\n    at Object.pay [as run] (http://localhost:3000/js/entry-1f.js?t=9:10:20)\n    at Array.map (<anonymous>)`,
    ['Object.pay as run@entry-1f.js:10:20'],
  ],
  [
    'Hermes',
    `TypeError: ${message}\n    at pay (address at index.android.bundle:1:52341)\n    at apply (native)\n    at go (address at /var/App.app/main.jsbundle:1:7)`,
    ['pay@index.android.bundle:1:52341', 'go@main.jsbundle:1:7'],
  ],
  [
    'Safari',
    'pay@https://errands.example/js/entry.js:3:14\nmap@[native code]\n@https://errands.example/js/entry.js:9:1',
    ['pay@entry.js:3:14', '<unknown>@entry.js:9:1'],
  ],
  ['Firefox', 'async*pay/<@https://errands.example/js/entry.js:3:14\n', ['asyncpay<@entry.js:3:14']],
])('a %s stack gives frames that the server takes, and nothing of the message', (_engine, stack, frames) => {
  const crash = describeCrash(Object.assign(new TypeError(message), { stack }));
  expect(crash).toEqual({ errorName: 'TypeError', frames });
  expect(endpoints.reportCrash.input.safeParse({ ...crash, platform: 'web', appVersion: '1' }).success).toBe(true);
});

test('a thrown string is reported without its text', () => {
  expect(describeCrash('Someone, 12 Market Rd')).toEqual({ errorName: 'NonError', frames: [] });
});
