/** The design tokens. LOOK.md explains them. */

export const colours = {
  sea: '#06424A',
  lagoon: '#1B8A8F',
  shallows: '#DCEEEB',
  sand: '#FAF4E8',
  dune: '#EADFC6',
  surface: '#FFFFFF',
  accent: '#FFB627',
  accentEdge: '#8A5A00',
  ink: '#10282C',
  inkMuted: '#374C50',
  outline: '#6B8184',
  scrim: 'rgba(6, 34, 38, 0.6)',
} as const;

export const tones = {
  neutral: { foreground: colours.inkMuted, background: '#F1EBDD' },
  info: { foreground: colours.sea, background: colours.shallows },
  success: { foreground: '#0F4D2E', background: '#DFF2E3' },
  warning: { foreground: '#5C3B00', background: '#FFEFC6' },
  danger: { foreground: '#861A12', background: '#FDE9E4' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const sizes = {
  target: 56,
  key: 64,
  picture: 56,
  icon: 24,
  radius: 10,
  border: 1.5,
} as const;

/** Maximum content widths: `narrow` for forms and questions, `wide` for tables and charts. */
export const contentWidths = { narrow: 720, wide: 1200 } as const;
export const WIDE_LAYOUT_MIN_WIDTH = 760;

export const typography = {
  number: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  prompt: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 18, lineHeight: 25, fontWeight: '400' },
  label: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  small: { fontSize: 13, lineHeight: 16, fontWeight: '700' },
} as const;
export type TextVariant = keyof typeof typography;

export const OUTLINED_STYLE = {
  backgroundColor: colours.surface,
  borderColor: colours.outline,
  borderWidth: sizes.border,
  borderRadius: sizes.radius,
} as const;
