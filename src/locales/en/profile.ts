import type { profile as source } from '../pt-BR/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
  errors: {},
};
