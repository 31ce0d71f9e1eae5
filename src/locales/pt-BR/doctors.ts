export const doctors = {
  errors: {},
} as const;
