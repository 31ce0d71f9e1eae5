import type { progress as source } from '../pt-BR/progress';
import type { Translation } from '../translation';

export const progress: Translation<typeof source> = {
  errors: {},
};
