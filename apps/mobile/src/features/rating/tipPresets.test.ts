import { expect, test } from 'vitest';
import { tipPresetsMinor } from './tipPresets';

test.each([
  ['₹117', 11_700, [1000, 2000, 5000]],
  ['₹51', 5100, [500, 1000, 2000]],
  ['€8.40', 840, [50, 100, 200]],
  ['¥1,500', 1500, [100, 200, 500]],
  ['nothing', 0, []],
])('a booking of %s gets round tips', (_, totalMinor, presets) => {
  expect(tipPresetsMinor(totalMinor)).toEqual(presets);
});
