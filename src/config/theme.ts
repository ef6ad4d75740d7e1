import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#1a237e',
  drawer: '#102a82',
  tint: '#eef2ff',
  background: '#f4f6fa',
  surface: '#ffffff',
  surfaceMuted: '#f8fafc',
  text: '#111827',
  label: '#475569',
  muted: '#5b6472',
  border: '#e5e7eb',
  inputBorder: '#d1d5db',
  rule: '#cbd5e1',
  focus: '#1d4ed8',
  danger: '#b91c1c',
  dangerMarker: '#dc2626',
  dangerBorder: '#fca5a5',
  dangerSurface: '#fef2f2',
  success: '#047857',
  warning: '#92400e',
  onPrimary: '#ffffff',
  onDrawerMuted: '#c7d2fe',
  drawerDivider: '#35499b',
  darkBackground: '#0f172a',
  darkSurface: '#2b3345',
  scrim: 'rgba(15, 23, 42, 0.5)',
  pageField: 'rgba(59, 130, 246, 0.14)',
  logoYellow: '#fde68a',
  logoPink: '#f9a8d4',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs for badges, banners and icon tiles. */
export const tones = {
  neutral: { foreground: '#475569', background: '#f1f5f9' },
  primary: { foreground: colors.primary, background: colors.tint },
  info: { foreground: colors.focus, background: '#dbeafe' },
  warning: { foreground: colors.warning, background: '#fef3c7' },
  danger: { foreground: colors.danger, background: '#fee2e2' },
  success: { foreground: colors.success, background: '#d1fae5' },
} as const;

export type Tone = keyof typeof tones;

export const radii = { sheet: 6, input: 10, button: 12, card: 14, dialog: 20, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = { touchTarget: 48, minTouchTarget: 44, drawer: 256, content: 820 } as const;

/** Window widths, in points, from which each layout applies. */
export const breakpoints = { tablet: 700, permanentDrawer: 1000 } as const;

export const shadows = {
  card: '0px 1px 3px rgba(15, 23, 42, 0.08)',
  sheet: '0px 2px 10px rgba(15, 23, 42, 0.12)',
  bottomPanel: '0px -4px 16px rgba(15, 23, 42, 0.2)',
  floating: '0px 6px 16px rgba(26, 35, 126, 0.3)',
} as const;

export const typography = {
  display: { fontSize: 30, fontWeight: '800' },
  screenTitle: { fontSize: 22, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '700' },
  cardTitle: { fontSize: 16, fontWeight: '700' },
  value: { fontSize: 16 },
  button: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 12, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17 },
  overline: { fontSize: 12, fontWeight: '700', letterSpacing: 0.4, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

/** The largest scale of text in bars that do not scroll, so that they leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.5;

export type TextVariant = keyof typeof typography;
