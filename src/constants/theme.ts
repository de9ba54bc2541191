export const LIGHT_COLORS = {
  header: '#006BDB',
  headerButton: '#FFFFFF',
  headerPill: '#FFFFFF',
  headerPillText: '#006BDB',
  primary: '#006BDB',
  onPrimary: '#FFFFFF',
  link: '#006BDB',
  linkTint: '#EAF3FF',
  background: '#F2F4F8',
  surface: '#FFFFFF',
  fill: '#E6EAF0',
  inactiveControl: '#C3CAD6',
  text: '#111827',
  secondaryText: '#5B6577',
  success: '#087F37',
  successTint: '#E6F7EC',
  warning: '#A85400',
  warningTint: '#FFF2DF',
  danger: '#CC2936',
  dangerTint: '#FDECEE',
  dangerFill: '#CC2936',
  accent: '#FFA500',
  scrim: 'rgba(10, 14, 24, 0.5)',
  highlight: 'rgba(255, 255, 255, 0.14)',
  viewerBackground: '#000000',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  header: '#23252F',
  headerButton: '#30333F',
  headerPill: '#006BDB',
  headerPillText: '#FFFFFF',
  link: '#6CB4FF',
  linkTint: '#17324F',
  background: '#15161D',
  surface: '#23252F',
  fill: '#30333F',
  inactiveControl: '#4A4F60',
  text: '#F2F4F8',
  secondaryText: '#A3ABBA',
  success: '#5BD68A',
  successTint: '#173424',
  warning: '#FFB95C',
  warningTint: '#3B2C14',
  danger: '#FF8A93',
  dangerTint: '#422026',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A text colour with the background on which it keeps a contrast of 4.5:1. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  info: { foreground: 'link', background: 'linkTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

/** Fills for tiles and avatars. They carry white text in both themes. */
export const TILE_COLORS = {
  blue: '#006BDB',
  navy: '#0B409C',
  green: '#087F37',
  indigo: '#5261BC',
  steel: '#396EB0',
  amber: '#B45F06',
  teal: '#0A7C86',
  magenta: '#A63D8F',
  red: '#CC2936',
};
export type TileColor = keyof typeof TILE_COLORS;

export const CHART_COLORS = {
  green: '#0BA241',
  orange: '#FFA500',
  blue: '#008CFF',
  red: '#E63946',
};
export const RED_PACKET_COLORS = { body: '#CF3A2C', footer: '#B23024', gold: '#FFD98A' };

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_STYLES = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  header: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { tag: 8, control: 12, card: 16, tile: 20, sheet: 24, pill: 999 };
export const SIZES = { control: 48, touchTarget: 44, floatingButton: 56 };
export const SHADOWS = {
  raised: '0 6px 16px rgba(10, 30, 70, 0.16)',
  bar: '0 -2px 12px rgba(10, 30, 70, 0.08)',
};
export const ANIMATION_DURATION_MS = 200;
/** Text in bars of fixed width, such as the tab bar, grows at most this much. */
export const MAX_BAR_FONT_SCALE = 1.3;
