import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { themes } from '../../apps/mobile/src/ui/tokens';

const css = readFileSync(new URL('../../apps/console/src/ui/theme.css', import.meta.url), 'utf8');
const [light, dark] = css.split('@media (prefers-color-scheme: dark)');

test.each(Object.entries({ light, dark }))('the %s colours are the app’s, whose contrast is tested', (name, rules) => {
  const { colors, tints } = themes[name];
  const { repair_visit: info, other: neutral } = tints;
  const used = [...rules.matchAll(/--([\w-]+): (#\w+);/g)].map(([, variable, value]) => [
    variable.replace(/-(\w)/g, (_, letter) => letter.toUpperCase()),
    value.toUpperCase(),
  ]);

  expect(used.length).toBeGreaterThan(15);
  expect({
    ...colors,
    info: info.ink,
    infoSoft: info.ground,
    neutral: neutral.ink,
    neutralSoft: neutral.ground,
  }).toMatchObject(Object.fromEntries(used));
});
