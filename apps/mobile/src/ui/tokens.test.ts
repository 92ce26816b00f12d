import { describe, expect, it } from 'vitest';
import { themes } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => Number.parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function expectContrast(inks, grounds, least) {
  for (const ink of inks) {
    for (const ground of grounds) expect(contrast(ink, ground), `${ink} on ${ground}`).toBeGreaterThanOrEqual(least);
  }
}

describe.each(Object.entries(themes))('the %s theme', (_name, { colors, tints }) => {
  const grounds = [colors.background, colors.surface, colors.raised];

  it('keeps text at a contrast of 4.5', () => {
    expectContrast([colors.text, colors.muted, colors.accent, colors.danger, colors.warning], grounds, 4.5);
    expectContrast([colors.onAccent], [colors.accent, colors.danger], 4.5);
    for (const { ground, ink } of Object.values(tints)) expectContrast([ink, colors.text, colors.muted], [ground], 4.5);
  });

  it('keeps the edges of controls at a contrast of 3', () => {
    expectContrast([colors.outline], grounds, 3);
  });
});
