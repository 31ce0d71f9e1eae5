import type { products as source } from '../pt-BR/products';
import type { Translation } from '../translation';

export const products: Translation<typeof source> = {
  errors: {},
};
