import { CONCERN_KEYS, type ConcernKey } from '../common/skin-options.js';
import { memoize } from '../common/text/memoize.js';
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

function deriveConcerns({ category }: ProductRow, keyActives: Active[]): ConcernKey[] {
  return CONCERN_KEYS.filter(
    (concern) =>
      (concern !== 'dark_circles' || category === 'eye') &&
      ACTIVES_BY_CONCERN[concern].some((active) => keyActives.includes(active)),
  );
}

/** Returns a function that gives equal lists one instance, so a scan stays in the CPU's cache. */
function createListInterner() {
  const listsByKey = new Map<string, string[]>();
  return <Item extends string>(list: Item[]): Item[] => {
    const key = list.join();
    if (!listsByKey.has(key)) listsByKey.set(key, list);
    return listsByKey.get(key) as Item[];
  };
}

/**
 * Returns a mapper that classifies each distinct ingredient name once. Where the operator gave no
 * key ingredients or no concerns, the mapper derives them from the recognised actives.
 */
export function createProductMapper() {
  const matchListed = memoize((name) => matchIngredient(name));
  const matchKey = memoize((name) => matchIngredient(name, { isKeyIngredient: true }));
  const internList = createListInterner();

  /** The ingredients that the product is named after, followed by its other actives. */
  function deriveKeyIngredients({ name, ingredients }: ProductRow): string[] {
    const namedActives = matchKey(name).actives;
    const findIngredients = (isSelected: (active: Active) => boolean) =>
      ingredients.filter((ingredient) => matchListed(ingredient).actives.some(isSelected));
    return getUniqueItems([
      ...findIngredients((active) => namedActives.includes(active)),
      ...findIngredients((active) => !AUXILIARY_ACTIVES.includes(active)),
    ]).slice(0, MAX_DERIVED_KEY_INGREDIENT_COUNT);
  }

  return (row: PricedProductRow): CatalogProduct => {
    const keyIngredients =
      row.keyIngredients.length > 0 ? row.keyIngredients : deriveKeyIngredients(row);
    const keyMatches = keyIngredients.map(matchKey);
    // With no list, only its name shows that "Sérum Retinol" is a night product.
    if (row.ingredients.length === 0) keyMatches.push(matchKey(row.name));
    const matches = [...keyMatches, ...row.ingredients.map(matchListed)];
    const keyActives = getUniqueItems(keyMatches.flatMap((match) => match.actives));
    const concerns = row.concerns.length > 0 ? row.concerns : deriveConcerns(row, keyActives);

    // `row` is not spread first: V8 would then give each product its own hidden class, which makes
    // every scan of the catalogue several times slower.
    return {
      isRetired: row.retiredAt !== null,
      isLeaveOn: row.category !== 'cleanser',
      ingredientGroups: internList(getUniqueItems(matches.flatMap((match) => match.groups))),
      actives: getUniqueItems(matches.flatMap((match) => match.actives)),
      keyActives,
      ...row,
      keyIngredients,
      concerns: internList(concerns),
      skinTypes: internList(row.skinTypes),
    };
  };
}
