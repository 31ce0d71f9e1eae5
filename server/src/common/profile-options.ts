export const BUDGETS = ['low', 'mid', 'high'] as const;
export type Budget = (typeof BUDGETS)[number];

export const CLIMATES = ['humid', 'dry', 'temperate', 'cold'] as const;
export type Climate = (typeof CLIMATES)[number];

export const SEXES = ['female', 'male', 'other'] as const;

export const SENSITIVITIES = [
  'fragrance',
  'drying_alcohol',
  'essential_oils',
  'retinoids',
  'exfoliating_acids',
  'sulfates',
  'parabens',
  'lanolin',
] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];
