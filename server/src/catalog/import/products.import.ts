import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { SKIN_TYPES } from '../../common/skin-options.js';
import { CellError, type CellProblem } from '../../csv/import-problems.js';
import type { Importer } from '../../csv/importer.js';
import { saveProducts } from '../catalog-writes.js';
import { findProductBySku, getCatalogRevision } from '../catalog.queries.js';
import type { ProductRow } from '../catalog.tables.js';
import { isFullList } from '../ingredients/is-full-list.js';
import { createIndexEntry } from '../product-index/index-entry.js';
import { parseQuantity } from '../quantity.js';
import {
  PRODUCT_COLUMN_ALIASES,
  type ProductImportRow,
  productRowSchema,
} from './product-row.schema.js';
import { SimilarSkus } from './similar-skus.js';

/** In a column named "quantidade", a number without a unit is as likely to be the stock. */
const BARE_NUMBER = /^[\d.,]+$/;

/** A column that the file lacks keeps the stored value; an empty cell resets it. */
function mergeCell<Value>(
  cell: Value | null | undefined,
  stored: Value | undefined,
  defaultValue: Value,
): Value {
  return (cell === undefined ? stored : cell) ?? defaultValue;
}

/** A sunscreen often has its SPF in the name, as in "Fluido FPS 60". */
function findSpfInName(name: string): number | null {
  const digits = /\b(?:FPS|SPF) ?(\d{1,3})\b/i.exec(name)?.[1];
  return digits ? Number(digits) : null;
}

function mergeSkinColumns(row: ProductImportRow, stored: ProductRow | undefined) {
  const namedTypes = row.skin_types.flatMap((wording) => wording.skinTypes);
  const concerns = [
    ...mergeCell(row.concerns && row.concerns.flat(), stored?.concerns, []),
    ...[row.category, ...row.skin_types].flatMap((wording) => wording.concerns),
  ];
  // "Pele madura" names no type, and so excludes none.
  const skinTypes = SKIN_TYPES.filter((type) => !namedTypes.length || namedTypes.includes(type));
  // Another order of the same types is no change.
  const isSameSet = isDeepStrictEqual(new Set(skinTypes), new Set(stored?.skinTypes));
  return {
    skinTypes: stored && isSameSet ? stored.skinTypes : skinTypes,
    concerns: [...new Set(concerns)],
  };
}

function mergeProduct(row: ProductImportRow, stored: ProductRow | undefined): ProductRow {
  const ingredients = row.ingredients ?? [];
  // The mark was given to one list, and does not pass to the next.
  const isSameList = isDeepStrictEqual(ingredients, stored?.ingredients);
  const storedMark = isSameList ? stored?.isIngredientListComplete : null;
  const size = BARE_NUMBER.test(row.size ?? '') ? undefined : row.size;
  return {
    id: stored?.id ?? randomUUID(),
    sku: row.sku,
    name: row.name,
    brand: row.brand,
    category: row.category.category,
    ...mergeSkinColumns(row, stored),
    ingredients,
    isIngredientListComplete: mergeCell(row.ingredients_complete, storedMark, null),
    minTone: mergeCell(row.min_tone, stored?.minTone, 1),
    maxTone: mergeCell(row.max_tone, stored?.maxTone, 6),
    keyIngredients: mergeCell(row.key_ingredients, stored?.keyIngredients, []),
    texture: mergeCell(row.texture, stored?.texture, null),
    spf: mergeCell(row.spf, stored?.spf, findSpfInName(row.name)),
    isTinted: mergeCell(row.is_tinted, stored?.isTinted, false),
    size: mergeCell(size, stored?.size, null),
    imageUrl: mergeCell(row.image_url, stored?.imageUrl, null),
    imageId: stored?.imageId ?? null,
    retiredAt: stored?.retiredAt ?? null,
  };
}

function checkToneRange({ minTone, maxTone }: ProductRow): void {
  if (minTone <= maxTone) return;
  throw new CellError({
    code: 'inverted_tone_range',
    column: 'min_tone',
    message: `min_tone ${minTone} exceeds max_tone ${maxTone}.`,
    parameters: { minTone, maxTone },
  });
}

function listNotices(row: ProductImportRow, product: ProductRow): CellProblem[] {
  const { sku } = product;
  const notices: CellProblem[] = [];
  const addNotice = (code: CellProblem['code'], column: string, message: string) =>
    notices.push({ code, column, message: `${sku} ${message}`, parameters: { sku } });

  if (!isFullList(product.ingredients, product.isIngredientListComplete)) {
    const message =
      'has no full ingredient list, so it fits no user who must avoid an ingredient. If the label lists no more, set ingredients_complete to yes.';
    addNotice('no_full_ingredient_list', 'ingredients', message);
  }
  if (row.size && !parseQuantity(row.size)) {
    addNotice('unreadable_size', 'size', 'has no size in ml or g, so it shows no unit price.');
  }
  if (product.retiredAt !== null) {
    addNotice('stays_retired', 'sku', 'stays retired until you run restore-product.');
  }
  return notices;
}

function describeSimilarSku(similarSku: string): CellProblem {
  return {
    code: 'sku_leading_zeros',
    column: 'sku',
    message: `This differs from the sku ${similarSku} only by leading zeros, which spreadsheets drop. Confirm the row only if it is another product.`,
    parameters: { similarSku },
  };
}

export const productsImporter: Importer<ProductImportRow, ProductRow> = {
  rowSchema: productRowSchema,
  columnAliases: PRODUCT_COLUMN_ALIASES,
  keyColumn: 'sku',
  getRowKey: (row) => row.sku,
  getRevision: getCatalogRevision,

  createRowPlanner(database) {
    const similarSkus = new SimilarSkus(database);

    return (row) => {
      const stored = findProductBySku(database, row.sku);
      const record = mergeProduct(row, stored);
      checkToneRange(record);
      const similarSku = stored ? undefined : similarSkus.find(row.sku);
      if (!stored) similarSkus.add(row.sku);
      const confirmations = similarSku ? [describeSimilarSku(similarSku)] : [];
      return { record, stored, confirmations, notices: listNotices(row, record) };
    };
  },

  prepareSave(database, changes) {
    const entries = changes.map(({ record }) => createIndexEntry(record));
    return () => saveProducts(database, entries);
  },
};
