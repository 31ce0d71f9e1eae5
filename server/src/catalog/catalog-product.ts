import { CONCERN_KEYS } from '../skin-model/skin-model.js';
import { memoize } from '../text/memoize.js';
import type { ProductRow } from './catalog.tables.js';
import { type Active, ACTIVES_BY_CONCERN } from './ingredients/actives.js';
import type { IngredientGroup } from './ingredients/ingredient-groups.js';
import { matchIngredient } from './ingredients/match-ingredient.js';

const MAX_DERIVED_KEY_INGREDIENT_COUNT = 4;

/** Nearly every formula has these as a solvent, preservative or pH adjuster. */
const AUXILIARY_ACTIVES: Active[] = ['glycerin', 'vitamin_e', 'lactic_acid'];

export interface PricedProductRow extends ProductRow {
  /** `null` when no store sells the product. */
  lowestPriceCents: number | null;
  offerCount: number;
}

/** A product with everything that the rules derive from its row. */
export interface CatalogProduct extends PricedProductRow {
  isRetired: boolean;
  /** Everything but a cleanser stays on the skin. */
  isLeaveOn: boolean;
  /** The groups found in the full list or among the key ingredients. */
  ingredientGroups: IngredientGroup[];
  /** The actives found in the full list or among the key ingredients. */
  actives: Active[];
  /** The actives that the product is sold for: those of `keyIngredients`. */
  keyActives: Active[];
}

const getUniqueItems = <Item>(items: Item[]) => [...new Set(items)];

/**
 * Returns a mapper that classifies each distinct ingredient name once. Where the operator gave no
 * key ingredients or no concerns, the mapper derives them from the recognised actives.
 */
export function createProductMapper() {
  const matchListed = memoize((name) => matchIngredient(name));
  const matchKey = memoize((name) => matchIngredient(name, { isKeyIngredient: true }));
  const isMainActive = (name: string) =>
    matchListed(name).actives.some((active) => !AUXILIARY_ACTIVES.includes(active));

  return (row: PricedProductRow): CatalogProduct => {
    const keyIngredients =
      row.keyIngredients.length > 0
        ? row.keyIngredients
        : row.ingredients.filter(isMainActive).slice(0, MAX_DERIVED_KEY_INGREDIENT_COUNT);
    const keyMatches = keyIngredients.map(matchKey);
    const matches = [...keyMatches, ...row.ingredients.map(matchListed)];
    const keyActives = getUniqueItems(keyMatches.flatMap((match) => match.actives));
    const concerns =
      row.concerns.length > 0
        ? row.concerns
        : CONCERN_KEYS.filter((concern) =>
            ACTIVES_BY_CONCERN[concern].some((active) => keyActives.includes(active)),
          );

    return {
      ...row,
      keyIngredients,
      concerns,
      isRetired: row.retiredAt !== null,
      isLeaveOn: row.category !== 'cleanser',
      ingredientGroups: getUniqueItems(matches.flatMap((match) => match.groups)),
      actives: getUniqueItems(matches.flatMap((match) => match.actives)),
      keyActives,
    };
  };
}
