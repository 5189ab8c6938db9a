const FIXED_COLORS = {
  cover: '#123B36',
  onCover: '#F3E6C4',
  coverAccent: '#D2B06A',
  coverBorder: '#727650',
  snackbar: '#2A312E',
  onSnackbar: '#ECE6D8',
  snackbarAccent: '#D8B976',
  onAccent: '#1B160C',
  switchThumb: '#FFFFFF',
};

const DAY_COLORS = {
  ...FIXED_COLORS,
  background: '#FAF6EE',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#F0EADC',
  divider: '#E6DECC',
  text: '#1F1B14',
  textMuted: '#51493B',
  textSubtle: '#6E6553',
  accent: '#C29B4E',
  accentText: '#7A5C1E',
  accentIcon: '#A67C2B',
  highlight: '#F3E7C9',
  selection: '#DFEDE4',
  track: '#DDD3BC',
  success: '#2A7357',
  danger: '#B3382C',
  onDanger: '#FFFFFF',
};

export type Colors = typeof DAY_COLORS;
export type ColorName = keyof Colors;

const NIGHT_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#111413',
  surface: '#1A1F1D',
  surfaceRaised: '#222826',
  surfaceMuted: '#2A312E',
  divider: '#2C3330',
  text: '#ECE6D8',
  textMuted: '#BDB7A8',
  textSubtle: '#9C988B',
  accent: '#C9A75F',
  accentText: '#D8B976',
  accentIcon: '#C9A75F',
  highlight: '#322E1F',
  selection: '#17302A',
  track: '#434C48',
  success: '#6FBF9B',
  danger: '#F08A7E',
  onDanger: '#1B160C',
};

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<'day' | 'night', Theme> = {
  day: { colorScheme: 'light', colors: DAY_COLORS },
  night: { colorScheme: 'dark', colors: NIGHT_COLORS },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { card: 14, cover: 20, sheet: 32, pill: 999 } as const;
export const SIZE = {
  header: 56,
  button: 48,
  touchTarget: 44,
  maxContentWidth: 720,
  /** Limits the offset between two stacked hemistichs on a tablet. */
  maxStackedWidth: 500,
} as const;
export const OPACITY = { pressed: 0.7, disabled: 0.4, backdrop: 0.45 } as const;
export const MOTION_DURATION_MS = 300;
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.22)';

/** The limit on the system font scale inside bars and badges, whose height is fixed. */
export const COMPACT_FONT_SCALE = 1.3;

/** Fills a phone's width, and is centered on a tablet. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
} as const;
