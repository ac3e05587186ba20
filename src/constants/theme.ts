const LIGHT_PALETTE = {
  canvas: '#F3F6FC',
  card: '#FFFFFF',
  raised: '#E6EDF9',
  line: '#D3DBEA',
  /** The outline of a control, with a contrast of 3:1. */
  outline: '#7D8AA3',
  scrim: '#0A142873',
  ink: '#122039',
  quiet: '#56647C',
  accent: '#1559C9',
  onAccent: '#FFFFFF',
  gain: '#00734F',
  outflow: '#B2453D',
  pending: '#855600',
  danger: '#B0202F',
  // These three only distinguish asset kinds and spending categories.
  violet: '#6741C7',
  cyan: '#0A6C8A',
  pink: '#AD2F7C',
};

export type Palette = typeof LIGHT_PALETTE;

/** A palette colour for text and icons. */
export type Tone = Exclude<
  keyof Palette,
  'canvas' | 'card' | 'raised' | 'line' | 'outline' | 'scrim'
>;

const DARK_PALETTE: Palette = {
  canvas: '#0A1428',
  card: '#121F38',
  raised: '#1C2B49',
  line: '#2A3A5A',
  outline: '#60729A',
  scrim: '#020712B8',
  ink: '#E8EEFB',
  quiet: '#9AA8C2',
  accent: '#7DABFF',
  onAccent: '#07152B',
  gain: '#4ADBAE',
  outflow: '#FF9F94',
  pending: '#F0C46A',
  danger: '#FF6B78',
  violet: '#BFA3FF',
  cyan: '#67D3F0',
  pink: '#F79AD3',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { small: 8, control: 14, card: 18, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** The width of the centred column in a wide window. */
export const COLUMN_MAX_WIDTH = 520;

export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: COLUMN_MAX_WIDTH,
  alignSelf: 'center',
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const WEB_FONT_FAMILY =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, Helvetica, Arial, sans-serif';
