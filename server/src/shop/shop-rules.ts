import type { CatalogProduct } from '../catalog/catalog-product.js';

const MIN_SAVING_CENTS = 300;
const MIN_UNIT_SAVING_RATIO = 0.1;

function getSimilarity(left: CatalogProduct, right: CatalogProduct): number {
  const hasSamePackage = left.category === right.category && left.texture === right.texture;
  return (
    (left.keyActives[0] === right.keyActives[0] ? 3 : 0) +
    (left.brand === right.brand ? 3 : 0) +
    (hasSamePackage ? 2 : 0)
  );
}

/** Up to `count` products, each the earliest of those least like the ones before it. */
export function pickVariedProducts(candidates: CatalogProduct[], count: number): CatalogProduct[] {
  const entries = candidates.map((product) => ({ product, similarity: 0 }));
  const chosenProducts: CatalogProduct[] = [];
  while (chosenProducts.length < Math.min(count, candidates.length)) {
    const chosen = entries.reduce((best, entry) =>
      entry.similarity < best.similarity ? entry : best,
    );
    chosenProducts.push(chosen.product);
    chosen.similarity = Infinity;
    for (const entry of entries) entry.similarity += getSimilarity(entry.product, chosen.product);
  }
  return chosenProducts;
}

export function getSavingCents(product: CatalogProduct, original: CatalogProduct): number {
  return (original.lowestPriceCents ?? 0) - (product.lowestPriceCents ?? Infinity);
}

/** A millilitre of these products weighs about a gram, so the units are compared as equal. */
function isCheaperPerUnit(product: CatalogProduct, original: CatalogProduct): boolean {
  if (!product.quantity || !original.quantity) return false;
  const unitCents = (product.lowestPriceCents ?? Infinity) / product.quantity.amount;
  const originalUnitCents = (original.lowestPriceCents ?? 0) / original.quantity.amount;
  return unitCents <= originalUnitCents * (1 - MIN_UNIT_SAVING_RATIO);
}

function addsStrongActive(product: CatalogProduct, original: CatalogProduct): boolean {
  return (['retinoids', 'exfoliating_acids'] as const).some(
    (group) =>
      product.ingredientGroups.includes(group) && !original.ingredientGroups.includes(group),
  );
}

/** Whether `product` does the job of `original` for less, both per package and per unit. */
export function isCheaperTwin(product: CatalogProduct, original: CatalogProduct): boolean {
  return (
    product.category === original.category &&
    product.keyActives[0] === original.keyActives[0] &&
    original.concerns.every((concern) => product.concerns.includes(concern)) &&
    product.isTinted === original.isTinted &&
    (product.spf ?? 0) >= (original.spf ?? 0) &&
    !addsStrongActive(product, original) &&
    getSavingCents(product, original) >= MIN_SAVING_CENTS &&
    isCheaperPerUnit(product, original)
  );
}
