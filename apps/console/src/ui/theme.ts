import {
  type CSSVariablesResolver,
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type MantineThemeOverride,
  type VariantColorsResolver,
} from '@mantine/core';

/** The only colours that components take. Each follows light and dark through theme.css. */
const tones = ['accent', 'danger', 'warning', 'info', 'neutral'] as const;
export type Tone = (typeof tones)[number];

const variantColorResolver: VariantColorsResolver = (input) => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: 'var(--on-accent)' } : colors;
};

export const theme: MantineThemeOverride = createTheme({
  colors: Object.fromEntries(tones.map((tone) => [tone, colorsTuple(`var(--${tone})`)])),
  primaryColor: 'accent',
  variantColorResolver,
  defaultRadius: 'md',
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: 'system-ui, sans-serif',
  headings: {
    fontFamily: 'inherit',
    fontWeight: '600',
    sizes: { h1: { fontSize: '1.375rem' }, h2: { fontSize: '1rem' }, h3: { fontSize: '0.875rem' } },
  },
  components: {
    Anchor: { defaultProps: { size: 'sm' } },
    Badge: { defaultProps: { variant: 'light', radius: 'sm', tt: 'none', fz: 'xs', fw: 600, lts: 0, px: 8 } },
    Checkbox: { defaultProps: { iconColor: 'var(--on-accent)' } },
    Modal: { defaultProps: { centered: true, radius: 12, padding: 'lg' }, styles: { title: { fontWeight: 600 } } },
    Paper: { defaultProps: { radius: 12 } },
    Radio: { defaultProps: { iconColor: 'var(--on-accent)' } },
    Table: { defaultProps: { verticalSpacing: 7, horizontalSpacing: 'sm' } },
    Text: { defaultProps: { size: 'sm' } },
  },
});

function toneVariables(tone: Tone): [string, string][] {
  const ink = `var(--${tone})`;
  const soft = `var(--${tone}-soft)`;
  const uses = {
    text: ink,
    filled: ink,
    'filled-hover': `color-mix(in srgb, ${ink} 85%, var(--text))`,
    light: soft,
    'light-hover': `color-mix(in srgb, ${soft} 95%, ${ink})`,
    'light-color': ink,
    outline: ink,
    'outline-hover': soft,
  };
  return Object.entries(uses).map(([use, value]) => [`--mantine-color-${tone}-${use}`, value]);
}

const schemeVariables = {
  ...Object.fromEntries(tones.flatMap(toneVariables)),
  '--mantine-color-body': 'var(--background)',
  '--mantine-color-text': 'var(--text)',
  '--mantine-color-dimmed': 'var(--muted)',
  '--mantine-color-placeholder': 'var(--muted)',
  '--mantine-color-anchor': 'var(--accent)',
  '--mantine-color-error': 'var(--danger)',
  '--mantine-color-default': 'var(--raised)',
  '--mantine-color-default-hover': 'var(--surface)',
  '--mantine-color-default-color': 'var(--text)',
  '--mantine-color-default-border': 'color-mix(in srgb, var(--outline) 50%, var(--line))',
  '--mantine-primary-color-contrast': 'var(--on-accent)',
};

export const themeVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: schemeVariables,
  dark: schemeVariables,
});
