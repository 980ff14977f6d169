export const colors = {
  brand: '#442BD2',
  brandPressed: '#3730A3',
  brandLight: '#6D5DF6',
  brandTint: '#F0EFFF',
  brandTrack: '#E0DEFF',
  brandEdge: '#C2BCFF',
  white: '#FFFFFF',
  page: '#F9FAFB',
  hairline: '#F3F4F6',
  rule: '#E5E7EB',
  outline: '#D1D5DB',
  muted: '#6B7280',
  body: '#374151',
  strong: '#111827',
  title: '#0F172A',
  scrim: 'rgba(15, 23, 42, 0.55)',
} as const;

/** A colour with a meaning: a fill for shapes, a tint for grounds, and an ink dark enough for text. */
export const tones = {
  brand: { fill: colors.brand, tint: colors.brandTint, ink: colors.brand },
  success: { fill: '#22C55E', tint: '#ECFDF5', ink: '#15803D' },
  warning: { fill: '#F59E0B', tint: '#FFFBEB', ink: '#B45309' },
  danger: { fill: '#EF4444', tint: '#FEF2F2', ink: '#B91C1C' },
  neutral: { fill: colors.muted, tint: colors.hairline, ink: colors.body },
} as const;

export type Tone = keyof typeof tones;
