import type { home as source } from '../pt-BR/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  errors: {},
};
