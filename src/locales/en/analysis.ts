import type { analysis as source } from '../pt-BR/analysis';
import type { Translation } from '../translation';

export const analysis: Translation<typeof source> = {
  errors: {},
};
