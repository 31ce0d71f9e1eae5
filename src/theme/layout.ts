export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 16, card: 24, pill: 999 } as const;

export const sizes = { gutter: 20, touchTarget: 44, button: 54, tabBar: 66 } as const;

export const shadows = {
  card: '0 6px 16px rgba(10, 26, 47, 0.06)',
  floating: '0 10px 28px rgba(10, 26, 47, 0.14)',
} as const;

export const motion = {
  /** `explanatory` is for a movement that the user should follow, such as a chart being drawn. */
  durationMs: { fast: 180, normal: 260, slow: 340, explanatory: 640 },
  pressScale: 0.97,
} as const;
