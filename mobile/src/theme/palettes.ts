/** Tokens that are equal in both color schemes. */
const FIXED_COLORS = {
  accent: '#F0B429',
  'on-accent': '#171717',
  chrome: '#0E1512',
  'chrome-inset': '#252D29',
  'on-chrome': '#FFFFFF',
  'chrome-muted': '#A3B0AA',
  scrim: '#000000A6',
};

export const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: '#F6F8F7',
  surface: '#FFFFFF',
  inset: '#EEF2F0',
  border: '#DFE5E2',
  outline: '#84928B',
  text: '#101815',
  muted: '#55635D',
  primary: '#0B5C42',
  'on-primary': '#FFFFFF',
  'primary-tint': '#E3F3EC',
  'accent-text': '#8A5A00',
  'accent-tint': '#FFF3D1',
  danger: '#B42323',
  'danger-tint': '#FDECEC',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: '#080C0A',
  surface: '#151C19',
  inset: '#1E2723',
  border: '#2A3530',
  outline: '#66756E',
  text: '#F4F7F5',
  muted: '#A3B0AA',
  primary: '#4FD1A0',
  'on-primary': '#06251A',
  'primary-tint': '#12352A',
  'accent-text': '#F0B429',
  'accent-tint': '#33290F',
  danger: '#FF9B9B',
  'danger-tint': '#3A1A1A',
};

/** Fills for a crest without a logo. White initials reach a contrast of 4.5:1 on each. */
export const CREST_COLORS = [
  '#9A5510',
  '#13707F',
  '#A1326F',
  '#6B45B0',
  '#0E7A57',
  '#A63A3A',
  '#2F5BB7',
  '#4B5F1E',
];
