export const analysis = {
  errors: {},
} as const;
