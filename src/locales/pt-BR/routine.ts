export const routine = {
  errors: {},
} as const;
