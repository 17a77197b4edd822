const light = {
  text: '#000000',
  textSecondary: '#5F5F66',
  background: '#FFFFFF',
  backgroundElement: '#F2F2F7',
  backgroundSelected: '#E5E5EA',
  border: '#C6C6C8',
  /** For shapes and icons. Small text needs the `…Text` colours to reach 4.5:1. */
  accent: '#FF383C',
  accentText: '#C9161B',
  /** Behind `onFill` text. */
  accentFill: '#D91A20',
  onFill: '#FFFFFF',
  warning: '#FF8D28',
  warningText: '#9A4A00',
  green: '#34C759',
  greenText: '#19702F',
  yellow: '#FFCC00',
  blue: '#0088FF',
  blueText: '#005FC2',
  blueFill: '#0066D0',
  /** The street map is quiet, so that a track or a route stands out on it. */
  mapLand: '#F1F0EB',
  mapGreen: '#DCE9D3',
  mapWater: '#B3DAF2',
  mapRail: '#B4B4BA',
  mapStreet: '#FFFFFF',
  mapEdge: '#CDCBC3',
  mapMain: '#FFF8E3',
  mapMainEdge: '#C2B48A',
  mapMotorway: '#C3C9D6',
  mapMotorwayEdge: '#99A1B3',
  mapLabel: '#4A4A50',
};

export type Theme = typeof light;
export type ThemeColor = keyof Theme;

const dark: Theme = {
  ...light,
  text: '#FFFFFF',
  textSecondary: '#AEAEB5',
  background: '#000000',
  backgroundElement: '#1C1C1E',
  backgroundSelected: '#2C2C2E',
  border: '#38383A',
  accent: '#FF4245',
  accentText: '#FF6B6D',
  warning: '#FF9230',
  warningText: '#FF9230',
  green: '#30D158',
  greenText: '#30D158',
  yellow: '#FFD600',
  blue: '#0091FF',
  blueText: '#4DB2FF',
  mapLand: '#1F2126',
  mapGreen: '#1E2C26',
  mapWater: '#15324F',
  mapRail: '#4A4C54',
  mapStreet: '#4B505B',
  mapEdge: '#2E3138',
  mapMain: '#666C7A',
  mapMainEdge: '#191A1E',
  mapMotorway: '#7F899F',
  mapMotorwayEdge: '#191A1E',
  mapLabel: '#E2E4EA',
};

export const Colors = { light, dark };

/** What lies over video looks the same in both themes. */
export const Overlay = {
  text: '#FFFFFF',
  black: '#000000',
  /** Round a control, so that it shows against the night or the dimmed screen. */
  rim: 'rgba(255,255,255,0.25)',
  /** Behind text. */
  label: 'rgba(0,0,0,0.65)',
  /** Behind dialogs and sheets. */
  backdrop: 'rgba(0,0,0,0.5)',
  /** The speeding alert's wash. */
  alert: 'rgba(217,26,32,0.45)',
} as const;

export const Spacing = { half: 2, one: 4, two: 8, three: 16, four: 24, five: 32, six: 64 } as const;

export const Radius = { control: 12, button: 14, card: 16, sheet: 20, pill: 999 } as const;

export const Target = { min: 44, main: 52, driving: 56, record: 76 } as const;

export const Opacity = {
  pressedFill: 0.85,
  pressedControl: 0.7,
  pressedCard: 0.6,
  disabled: 0.4,
} as const;

export const RAISED_SHADOW = '0 6px 12px rgba(0,0,0,0.18)';

/** Lists and forms stay this narrow on wide screens. */
export const CONTENT_WIDTH = 720;

/** Readouts over video are large already, and grow no further than this with the system's text. */
export const OVERLAY_FONT_SCALE = 1.3;

export const TextStyles = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title1: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  title2: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  title3: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  callout: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  subheadline: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption1: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption2: { fontSize: 11, lineHeight: 13, fontWeight: '600' },
} as const;
