export const radius = {
  button: 12,
  card: 16,
  panel: 20,
  sheet: 32,
  pill: 999,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(17, 24, 39, 0.05)' },
  floating: { boxShadow: '0 6px 20px rgba(17, 24, 39, 0.18)' },
} as const;

export const feedback = {
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
} as const;
