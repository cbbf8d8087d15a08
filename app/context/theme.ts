import type {Side} from '../types/conversation';

/** Every text colour has a contrast of at least 4.5 on the surfaces it is used on. */
export interface Colors {
  base: string;
  page: string;
  card: string;
  input: string;
  divider: string;
  backdrop: string;
  text: string;
  textSecondary: string;
  /** For outlines. Its contrast is too low for text on a tint. */
  outline: string;
  primary: string;
  success: string;
  error: string;
  warning: string;
  /** Text on `primary`, a status colour or a side's `accent`. */
  onAccent: string;
  /** Text on the gradient or a side's `fill`. */
  onFill: string;
  /** Secondary and disabled buttons. */
  neutral: string;
  /** Chips and round buttons on a half of the Conversation screen. */
  control: string;
  olderTurn: string;
  recording: string;
  /** Darkens a side's `fill` when used as a tint. */
  shade: string;
  bannerSurfaces: {warning: string; error: string};
  gradient: readonly [string, string];
}

export interface SideColors {
  accent: string;
  /** The recording half, and the newest turn on the listener's half. */
  fill: string;
  half: string;
  /** The newest turn on the speaker's half. */
  ownTurn: string;
  /** The side's tile on Home and its turns in a saved transcript. */
  tile: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  sides: Record<Side, SideColors>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    base: '#FFFFFF',
    page: '#F6F6F9',
    card: '#FFFFFF',
    input: '#F7F7FC',
    divider: '#E6E6F0',
    backdrop: '#00000059',
    text: '#2C2C47',
    textSecondary: '#64647D',
    outline: '#6D6F8D',
    primary: '#1F69C1',
    success: '#347837',
    error: '#C62C2C',
    warning: '#995B00',
    onAccent: '#FFFFFF',
    onFill: '#FFFFFF',
    neutral: '#DEDFEA',
    control: '#FFFFFF',
    olderTurn: '#FFFFFFB3',
    recording: '#DB3B00',
    shade: '#000000',
    bannerSurfaces: {warning: '#FBF0DC', error: '#FBEEEE'},
    gradient: ['#6B46C1', '#1E6FF5'],
  },
  sides: {
    A: {
      accent: '#1F69C1',
      fill: '#1F69C1',
      half: '#EDF3FA',
      ownTurn: '#FFFFFF',
      tile: '#EDF3FA',
    },
    B: {
      accent: '#6A3DE8',
      fill: '#6A3DE8',
      half: '#F3EFFD',
      ownTurn: '#FFFFFF',
      tile: '#F3EFFD',
    },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    base: '#1A1A2E',
    page: '#16213E',
    card: '#0F3460',
    input: '#1F1F35',
    divider: '#FFFFFF1F',
    backdrop: '#000000B3',
    text: '#FFFFFF',
    textSecondary: '#B0B3C7',
    outline: '#9A9AAD',
    primary: '#75ABE9',
    success: '#66BB6A',
    error: '#F48482',
    warning: '#FFA726',
    onAccent: '#1A1A2E',
    onFill: '#FFFFFF',
    neutral: '#FFFFFF12',
    control: '#FFFFFF1A',
    olderTurn: '#FFFFFF12',
    recording: '#DB3B00',
    shade: '#000000',
    bannerSurfaces: {warning: '#382D2D', error: '#3A273B'},
    gradient: ['#1E0071', '#007FAA'],
  },
  sides: {
    A: {
      accent: '#75ABE9',
      fill: '#1F69C1',
      half: '#16213E',
      ownTurn: '#0F3460',
      tile: '#0F3460',
    },
    B: {
      accent: '#B098F3',
      fill: '#6A3DE8',
      half: '#241E48',
      ownTurn: '#302462',
      tile: '#302462',
    },
  },
};

export const MIN_TOUCH_SIZE = 48;
export const PAGE_PADDING = 20;
/** Titles are large already. At 200% a long word would not fit a small phone. */
export const TITLE_MAX_FONT_SCALE = 1.3;

export const RADII = {
  inner: 12,
  input: 14,
  card: 18,
  sheet: 20,
  dialog: 22,
  pill: 999,
} as const;

export const SHADOWS = {
  card: '0 1px 4px #0000000D',
  raised: '0 2px 6px #0000001F',
  floating: '0 8px 16px #00000033',
} as const;

export const TYPOGRAPHY = {
  display: {fontSize: 42, lineHeight: 50, fontWeight: '700'},
  headline: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  turn: {fontSize: 24, lineHeight: 29, fontWeight: '700'},
  title: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  button: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 24, fontWeight: '400'},
  label: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  chip: {fontSize: 13, lineHeight: 17, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  small: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  tag: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
} as const;

/** Returns the six-digit `hexColor` at `opacity`; the default is the standard tint. */
export function createTint(hexColor: string, opacity = 0.08): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
