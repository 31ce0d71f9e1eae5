import type { routine as source } from '../pt-BR/routine';
import type { Translation } from '../translation';

export const routine: Translation<typeof source> = {
  errors: {},
};
