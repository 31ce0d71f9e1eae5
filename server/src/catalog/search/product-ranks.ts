import type { ConcernKey } from '../../common/skin-options.js';
import type { ProductQuery } from '../product.schema.js';
import type { ColumnDefinition } from './product-columns.js';

const LAST_RANK = 2 ** 31 - 1;

/** A lower rank comes first. Each criterion outweighs all that follow it. */
const RELEVANCE_WEIGHTS = {
  textScore: -100_000,
  hasOffer: -10_000,
  topConcern: -1000,
  nameLength: 1,
};

/** The part of a product's rank that does not depend on its text score. */
export function defineBaseRank(
  { sort, query }: ProductQuery,
  topConcerns: ConcernKey[],
): ColumnDefinition {
  if (sort !== 'relevance') {
    const direction = sort === 'price_asc' ? 1 : -1;
    return {
      key: [sort],
      getValue: ({ lowestPriceCents }) =>
        lowestPriceCents === null ? LAST_RANK : direction * lowestPriceCents,
    };
  }
  // Of two names that hold the typed words, the shorter one is the closer match.
  const nameLengthWeight = query ? RELEVANCE_WEIGHTS.nameLength : 0;
  return {
    key: [sort, nameLengthWeight, topConcerns],
    getValue: ({ offerCount, concerns, name }) =>
      (offerCount > 0 ? RELEVANCE_WEIGHTS.hasOffer : 0) +
      topConcerns.filter((concern) => concerns.includes(concern)).length *
        RELEVANCE_WEIGHTS.topConcern +
      name.length * nameLengthWeight,
  };
}

export function getTextScoreWeight({ sort }: ProductQuery): number {
  return sort === 'relevance' ? RELEVANCE_WEIGHTS.textScore : 0;
}
