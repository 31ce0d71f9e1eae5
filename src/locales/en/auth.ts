import type { auth as source } from '../pt-BR/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof source> = {
  errors: {},
};
