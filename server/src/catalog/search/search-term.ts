import type { ProductFilter } from '../product-index/product-filter.js';
import type { SearchTag } from './search-tags.js';

/** A shorter prefix finds unrelated names in a label, as "barba" does in "Aloe Barbadensis". */
const MIN_INGREDIENT_PREFIX_LENGTH = 6;

/**
 * One idea of a query. `best`, `good` and `any` are FTS5 expressions from the closest match to the
 * widest, and each defaults to the next. A product must match `any` and pass `filter`.
 */
export interface SearchTerm {
  best?: string;
  good?: string;
  any?: string;
  filter?: ProductFilter;
  /** Set for a word that has no meaning of its own. */
  stem?: string;
}

const joinExpressions = (operator: string, expressions: string[]) =>
  `(${[...new Set(expressions)].join(` ${operator} `)})`;

export const matchAny = (...expressions: string[]) => joinExpressions('OR', expressions);
export const matchAll = (...expressions: string[]) => joinExpressions('AND', expressions);

export const matchTags = (...tags: SearchTag[]) => matchAny(...tags.map((tag) => `tags:${tag}`));

/** A stem holds only letters and digits, so quotes suffice to keep it from being an operator. */
export const matchName = (stems: string[]) => matchAll(...stems.map((stem) => `name:"${stem}"`));

/** A number matches only whole, so that "FPS 5" does not find "FPS 50". */
export const matchNamePrefix = (stem: string) => `name:"${stem}"${/\d/.test(stem) ? '' : '*'}`;

const matchIngredientWord = (stem: string) =>
  `ingredients:"${stem}"${stem.length >= MIN_INGREDIENT_PREFIX_LENGTH ? '*' : ''}`;

/** A word of a name, a brand or an ingredient list. */
export function createWordTerm(stem: string): SearchTerm & { any: string } {
  return {
    stem,
    best: matchName([stem]),
    good: matchNamePrefix(stem),
    any: matchAny(matchNamePrefix(stem), matchIngredientWord(stem)),
  };
}
