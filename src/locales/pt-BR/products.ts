export const products = {
  errors: {},
} as const;
