export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { field: 14, tile: 18, card: 24, sheet: 30, capsule: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, field: 52 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  control: '0 2px 8px rgba(10, 26, 47, 0.05)',
  card: '0 6px 16px rgba(10, 26, 47, 0.07)',
  floating: '0 10px 24px rgba(10, 26, 47, 0.14)',
  accentGlow: '0 8px 18px rgba(20, 124, 255, 0.32)',
} as const;
