import fc from 'fast-check';
import { rawJson } from '../support/raw-http';

const LENGTH_LIMITS = [32, 40, 60, 80, 100, 120, 200, 300, 500, 1000, 2000];

const TEXTS = [
  ...['', ' ', '\0', 'abc\0def', '\ud800', 'abc\udfffdef', '\u200b\u200b\u200b', '\u202eabc', '\u0301\u0301\u0301'],
  ...[
    '%',
    '%%%_\\',
    "'); --",
    '"\\"',
    '{{amount}} $t(errors.internal)',
    '{a} {',
    '=1+1',
    '../../x',
    'a\r\nb: c',
    '(*+?[',
  ],
  ...['__proto__', 'constructor', 'toString', 'null', '9'.repeat(30), '#99999999999', '+9999999999999', '१२३४५६'],
  ...['a\0b', '\ud800ab', '😀a', 'ZZ', 'XXX', 'İ@errand.example', 'ﷺ'.repeat(60), 'a b '.repeat(50)],
  ...['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
  // At each limit whole, and with the limit falling inside a pair.
  ...LENGTH_LIMITS.flatMap((limit) => ['😀'.repeat(limit / 2), `a${'😀'.repeat(limit / 2)}`, '😀'.repeat(limit)]),
  'x'.repeat(70_000),
].flatMap((text) => (text.length > 0 && text.length < 20 ? [text, text.padEnd(24, '.')] : [text]));

const DATES = [
  ...['0000-01-01', '9999-12-31', '2027-02-30'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '1970-01-01T00:00:00Z'],
  `2027-01-12T10:00:00.${'9'.repeat(40)}+05:30`,
];

const NUMBERS = [
  ...[0, 1, -1, 0.5, 5e-324, 1e-200, 90, -90, 180, -180, 89.99999999999999, 366, 480, 1439, 86_400, 100_000],
  ...[1e6, 1e8, 2e9, 2 ** 31, 2 ** 32, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e308],
  ...['-0', '1e999'].map(rawJson),
];

const SHAPES = [
  ...[null, undefined, true, false, [], {}, [null], { length: 1e9 }, { toString: 1, valueOf: 1 }],
  ...['{"__proto__":{"role":"staff"}}', '{"constructor":{"prototype":{}}}'].map(rawJson),
  ...['['.repeat(20_000) + ']'.repeat(20_000), `${'{"a":'.repeat(300)}1${'}'.repeat(300)}`].map(rawJson),
];

const FILES = ['', '\0', '{', '[[[[', '<svg/>', 'GIF89a', 'null', '"a\n', '\0\0\0\x18ftypheic', 'a\0b,12.97,77.6'];

function* placesIn(value, path = []) {
  if (path.length > 0) yield { path, value };
  if (value && typeof value === 'object' && !(value instanceof Uint8Array))
    for (const [key, inner] of Object.entries(value)) yield* placesIn(inner, [...path, key]);
}

function withValue(whole, [key, ...rest], value) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = rest.length > 0 ? withValue(whole[key], rest, value) : value;
  return copy;
}

function oddValuesFor(value, seed: number) {
  if (value instanceof Uint8Array)
    return [value.subarray(0, value.length / 2), ...FILES.map((text) => Buffer.from(text))];
  const repeats = Array.isArray(value) ? [2, 5, 1000].map((count) => Array(count).fill(value[0])) : [];
  const random = fc.oneof(fc.string({ unit: 'binary' }), fc.double({ noNaN: true }), fc.jsonValue({ maxDepth: 2 }));
  return [...TEXTS, ...DATES, ...NUMBERS, ...SHAPES, ...repeats, ...fc.sample(random, { seed, numRuns: 6 })];
}

/**
 * The sample with one part at a time replaced by each odd value. They are sorted by whether the schema takes them,
 * since most that are picked at random would never reach a handler.
 */
export function mutationsOf(sample, schema, seed: number) {
  const sorted = { wellFormed: [], malformed: [] };
  for (const place of placesIn(sample)) {
    for (const value of oddValuesFor(place.value, seed)) {
      const input = withValue(sample, place.path, value);
      sorted[schema.safeParse(input).success ? 'wellFormed' : 'malformed'].push(input);
    }
  }
  return sorted;
}
