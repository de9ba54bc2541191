const WHITE = '#ffffff';
const BLACK = '#000000';
const DARK_BACKGROUND = '#15161d';
const MIN_TEXT_CONTRAST = 4.5;
const MIXING_STEP = 0.02;

/** The colours of one colour scheme, as `#rrggbb`. Each becomes a CSS custom property. */
interface Palette {
  background: string;
  /** A faint accent, for the background of a band or card. */
  tint: string;
  accent: string;
  /** Text on `accent` and on `accentShade`. */
  onAccent: string;
  accentShade: string;
  /** The accent as text on `background` and on `tint`. */
  link: string;
}

function parseChannels(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** `weight` is the share of `otherColor`, from 0 to 1. */
function mixColors(color: string, otherColor: string, weight: number): string {
  const otherChannels = parseChannels(otherColor);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel * (1 - weight) + (otherChannels[index] ?? 0) * weight),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

function getRelativeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio of WCAG 2, from 1 to 21. */
export function getContrastRatio(color: string, otherColor: string): number {
  const luminances = [color, otherColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Black reaches the minimum contrast on every background on which white does not. */
function pickTextColor(background: string): string {
  return getContrastRatio(WHITE, background) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Darkens or lightens `color` just enough for text on `background`. */
function ensureContrast(color: string, background: string): string {
  const limitColor = pickTextColor(background);
  for (let weight = 0; weight < 1; weight += MIXING_STEP) {
    const candidate = mixColors(color, limitColor, weight);
    if (getContrastRatio(candidate, background) >= MIN_TEXT_CONTRAST) return candidate;
  }
  return limitColor;
}

export function buildPalette(accent: string, scheme: 'light' | 'dark'): Palette {
  const background = scheme === 'light' ? WHITE : DARK_BACKGROUND;
  const schemeAccent = scheme === 'light' ? accent : mixColors(accent, WHITE, 0.4);
  const tint = mixColors(background, schemeAccent, 0.08);
  const onAccent = pickTextColor(accent);
  return {
    background,
    tint,
    accent,
    onAccent,
    // Mixed away from `onAccent`, so that the contrast can only grow.
    accentShade: mixColors(accent, onAccent === WHITE ? BLACK : WHITE, 0.24),
    link: ensureContrast(schemeAccent, tint),
  };
}

function buildRootRule(palette: Palette): string {
  const declarations = Object.entries(palette).map(([name, color]) => `--${name}:${color}`);
  return `:root{${declarations.join(';')}}`;
}

export function buildPaletteCss(accent: string): string {
  const lightRule = buildRootRule(buildPalette(accent, 'light'));
  const darkRule = buildRootRule(buildPalette(accent, 'dark'));
  return `${lightRule}@media (prefers-color-scheme:dark){${darkRule}}`;
}
