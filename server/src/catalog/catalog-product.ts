import { CONCERN_KEYS, type ConcernKey } from '../common/skin-options.js';
import type { ProductRow } from './catalog.tables.js';
import { getImagePath } from './images/image-path.js';
import { type Active, ACTIVES_BY_CONCERN } from './ingredients/actives.js';
import { classifyFormula } from './ingredients/classify-formula.js';
import { getStaleAt } from './prices/offer-staleness.js';
import { parseQuantity } from './quantity.js';

/** What the rules derive from a product's row, without its ingredient lists. */
export type ProductDocument = ReturnType<typeof toProductDocument>;

export interface CatalogProduct extends ProductDocument {
  /** `null` when no store sells the product. */
  lowestPriceCents: number | null;
  lowestPriceStaleAt: string | null;
  offerCount: number;
}

interface PriceColumns {
  lowestPriceCents: number | null;
  lowestPriceCheckedAt: string | null;
  offerCount: number | null;
}

function deriveConcerns({ category }: ProductRow, keyActives: Active[]): ConcernKey[] {
  return CONCERN_KEYS.filter(
    (concern) =>
      (concern !== 'dark_circles' || category === 'eye') &&
      ACTIVES_BY_CONCERN[concern].some((active) => keyActives.includes(active)),
  );
}

/** Where the operator gave no concerns, they follow from the key actives. */
export function toProductDocument(row: ProductRow) {
  const { hasFullIngredientList, ingredientGroups, actives, keyActives } = classifyFormula(row);
  return {
    id: row.id,
    name: row.name,
    brand: row.brand,
    category: row.category,
    skinTypes: row.skinTypes,
    concerns: row.concerns.length > 0 ? row.concerns : deriveConcerns(row, keyActives),
    minTone: row.minTone,
    maxTone: row.maxTone,
    texture: row.texture,
    spf: row.spf,
    isTinted: row.isTinted,
    size: row.size,
    quantity: parseQuantity(row.size ?? row.name),
    imageUrl: row.imageId ? getImagePath(row.imageId) : row.imageUrl,
    isRetired: row.retiredAt !== null,
    /** Everything but a cleanser stays on the skin. */
    isLeaveOn: row.category !== 'cleanser',
    hasFullIngredientList,
    ingredientGroups,
    actives,
    keyActives,
  };
}

export function toCatalogProduct(document: ProductDocument, price: PriceColumns): CatalogProduct {
  return {
    lowestPriceCents: price.lowestPriceCents,
    lowestPriceStaleAt: price.lowestPriceCheckedAt && getStaleAt(price.lowestPriceCheckedAt),
    offerCount: price.offerCount ?? 0,
    ...document,
  };
}
