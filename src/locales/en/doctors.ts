import type { doctors as source } from '../pt-BR/doctors';
import type { Translation } from '../translation';

export const doctors: Translation<typeof source> = {
  errors: {},
};
