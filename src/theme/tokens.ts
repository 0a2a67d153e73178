export const colors = {
  background: '#F3FAF7',
  surface: '#FFFFFF',
  caringSurface: '#FFF3F6',
  border: '#DCE9E3',
  disabled: '#E5EDE9',
  text: '#1F2937',
  textSecondary: '#56656F',
  onPrimary: '#FFFFFF',
  primary: '#047857',
  primaryEdge: '#064E3B',
  decorative: '#10B981',
  decorativeLight: '#6EE7B7',
  reward: '#FBBF24',
  rewardEdge: '#D97706',
  danger: '#BE123C',
  dangerEdge: '#881337',
  accent: '#6D28D9',
  accentEdge: '#4C1D95',
  inactive: '#B3C4BC',
  scrim: 'rgba(31, 41, 55, 0.6)',
  highlight: 'rgba(255, 255, 255, 0.14)',
  shade: 'rgba(0, 0, 0, 0.25)',
  transparent: 'transparent',
} as const;

export const tints = {
  neutral: { fill: colors.surface, border: colors.border, text: colors.text },
  gray: { fill: colors.disabled, border: colors.border, text: colors.textSecondary },
  green: { fill: '#D1FAE5', border: '#A7F3D0', text: '#065F46' },
  amber: { fill: '#FEF3C7', border: '#FDE68A', text: '#92400E' },
  violet: { fill: '#EDE9FE', border: '#DDD6FE', text: '#5B21B6' },
  blue: { fill: '#DBEAFE', border: '#BFDBFE', text: '#1E40AF' },
  pink: { fill: '#FFE4EC', border: '#FECDD9', text: '#9F1239' },
  orange: { fill: '#FFEDD5', border: '#FED7AA', text: '#9A3412' },
} as const;

export type TintName = keyof typeof tints;

export type Gradient = readonly [string, string];

export const gradients = {
  welcome: ['#10B981', '#047857'],
  primary: ['#059669', '#065F46'],
  decorative: ['#10B981', '#10B981'],
  reward: ['#FBBF24', '#F97316'],
  adventure: ['#4338CA', '#7C3AED'],
} as const satisfies Record<string, Gradient>;

/** Colours of the child's bubbles and of share cards. White text has 4.5:1 contrast on each. */
export const bubbleThemes = {
  emerald: { fill: '#047857', dark: '#064E3B' },
  violet: { fill: '#6D28D9', dark: '#4338CA' },
  blue: { fill: '#1D4ED8', dark: '#1E3A8A' },
  pink: { fill: '#BE185D', dark: '#831843' },
  orange: { fill: '#C2410C', dark: '#7C2D12' },
  teal: { fill: '#0E7490', dark: '#164E63' },
  indigo: { fill: '#4338CA', dark: '#312E81' },
  brown: { fill: '#92400E', dark: '#5C2707' },
} as const;

export type ThemeId = keyof typeof bubbleThemes;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, button: 18, card: 20, sheet: 28, round: 999 } as const;

export const sizes = {
  border: 2,
  edge: 3,
  target: 48,
  iconStroke: 2.5,
  maxContentWidth: 640,
} as const;
