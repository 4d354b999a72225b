export const LIGHT_COLORS = {
  topBar: '#1f3a89',
  onTopBar: '#ffffff',
  onTopBarMuted: '#c9d5fa',
  topBarHighlight: '#ffffff1f',
  primary: '#1f3a89',
  onPrimary: '#ffffff',
  accent: '#f1c74b',
  onAccent: '#0e172b',
  contextRow: '#e6ecfd',
  background: '#fafafd',
  surface: '#ffffff',
  text: '#0e172b',
  secondaryText: '#545e64',
  divider: '#d3dbf0',
  outline: '#7f8aa8',
  switchTrack: '#5f7bd0',
  darkButton: '#0e172b',
  tableHeader: '#dcdee4',
  stockRow: '#fdf4d7',
  neutralSurface: '#eceef3',
  success: '#1b7f52',
  successSurface: '#ecf9f2',
  warning: '#755300',
  warningSurface: '#fdf4d7',
  error: '#c81e1e',
  errorSurface: '#fdeeee',
  pressed: '#7f8aa840',
  backdrop: '#0e172b80',
  transparent: '#00000000',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  topBar: '#182b63',
  primary: '#a9bdff',
  onPrimary: '#0e1424',
  contextRow: '#1d2a4d',
  background: '#0e1424',
  surface: '#161e33',
  text: '#e8ecf6',
  secondaryText: '#a3adc2',
  divider: '#2e3a5c',
  darkButton: '#39456b',
  tableHeader: '#2a3350',
  stockRow: '#2b2a22',
  neutralSurface: '#252d44',
  success: '#5fd39b',
  successSurface: '#143329',
  warning: '#f1c74b',
  warningSurface: '#352e17',
  error: '#ff8a80',
  errorSurface: '#3b1e25',
  backdrop: '#000000a6',
};

export const TONES = {
  neutral: {foreground: 'secondaryText', background: 'neutralSurface'},
  info: {foreground: 'primary', background: 'contextRow'},
  success: {foreground: 'success', background: 'successSurface'},
  warning: {foreground: 'warning', background: 'warningSurface'},
  error: {foreground: 'error', background: 'errorSurface'},
} satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof TONES;
