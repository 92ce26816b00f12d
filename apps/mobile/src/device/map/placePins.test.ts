import { expect, test } from 'vitest';
import { placePins } from './placePins';

const SCALE = 2 ** -13;
/** So many points to the right of and below a spot on the equator. */
const at = (x, y) => ({ lat: -y * SCALE, lng: x * SCALE, label: 'Russell Market, Shivajinagar' });
const sides = (stops, partner = null) => placePins(stops, partner, SCALE).stops.map(({ side }) => side);

test('pins that are far apart stay where they are', () => {
  const placed = placePins([at(0, 0), at(200, 0)], at(0, 200), SCALE);
  expect(placed.stops).toMatchObject([
    { at: { lng: 0 }, side: 'below' },
    { at: { lng: 200 * SCALE }, side: 'below' },
  ]);
  expect(placed.partner).toEqual({ lat: -200 * SCALE, lng: 0 });
});

test('a label takes the free side, and is left out when there is none', () => {
  expect(sides([at(0, 0), at(40, 0), at(80, 0)])).toEqual(['below', 'above', null]);
  expect(sides([at(0, 0)], at(0, 40))).toEqual(['above']);
});

test('a second visit to a place, and the partner who is there, stand beside its pin', () => {
  const { stops, partner } = placePins([at(0, 0), at(0, 0)], at(-1, 0), SCALE);
  expect([...stops.map((stop) => stop.at.lng), partner.lng].map((lng) => lng / SCALE)).toEqual([0, 28, -29]);
  expect(sides([at(0, 0)], at(0, 0))).toEqual(['below']);
});
