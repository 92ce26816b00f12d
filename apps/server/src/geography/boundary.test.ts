import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compileBoundary } from './boundary';

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const compile = (...coordinates) => compileBoundary({ type: 'MultiPolygon', coordinates });

describe('a boundary', () => {
  it('leaves out each of its holes', () => {
    const area = compile([box(0, 0, 10, 10), box(1, 1, 3, 3), box(6, 6, 8, 8)]);
    expect(area.contains({ lat: 2, lng: 2 })).toBe(false);
    expect(area.contains({ lat: 7, lng: 7 })).toBe(false);
    expect(area.contains({ lat: 7, lng: 2 })).toBe(true);
  });

  it('holds every part, where parts overlap too', () => {
    const area = compile([box(0, 0, 4, 4)], [box(2, 2, 6, 6)], [box(20, 0, 22, 2)]);
    expect(area.contains({ lat: 3, lng: 3 })).toBe(true);
    expect(area.contains({ lat: 1, lng: 21 })).toBe(true);
    expect(area.contains({ lat: 1, lng: 10 })).toBe(false);
  });

  it('holds nothing when it is empty', () => {
    expect(compile().contains({ lat: 0, lng: 0 })).toBe(false);
  });

  it('agrees with arithmetic on a diamond, at corners and edges and in either winding', () => {
    const ring = [
      [5, 0],
      [0, 5],
      [-5, 0],
      [0, -5],
      [5, 0],
    ];
    const areas = [compile([ring]), compile([ring.toReversed()])];
    const degrees = fc.integer({ min: -7, max: 7 });
    fc.assert(
      fc.property(degrees, degrees, (lat, lng) => {
        for (const area of areas) expect(area.contains({ lat, lng })).toBe(Math.abs(lat) + Math.abs(lng) <= 5);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
