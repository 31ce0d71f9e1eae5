import { randomUUID } from 'node:crypto';
import { CellError } from '../../csv/csv-errors.js';
import type { CsvImport } from '../../csv/run-csv-import.js';
import { findProductBySku, prepareProductUpsert } from '../catalog.queries.js';
import { saveProducts } from '../catalog-writes.js';
import { createIndexEntry } from '../product-index/index-entry.js';
import type { ProductRow } from '../catalog.tables.js';
import { type ProductImportRow, productRowSchema } from './product-row.schema.js';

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

function mergeProduct(row: ProductImportRow, stored: ProductRow | undefined): ProductRow {
  return {
    id: stored?.id ?? randomUUID(),
    sku: row.sku,
    name: row.name,
    brand: row.brand,
    category: row.category,
    skinTypes: row.skin_types,
    ingredients: row.ingredients ?? [],
    isIngredientListComplete: null,
    concerns: mergeCell(row.concerns, stored?.concerns, []),
    minTone: mergeCell(row.min_tone, stored?.minTone, 1),
    maxTone: mergeCell(row.max_tone, stored?.maxTone, 6),
    keyIngredients: mergeCell(row.key_ingredients, stored?.keyIngredients, []),
    texture: mergeCell(row.texture, stored?.texture, null),
    spf: mergeCell(row.spf, stored?.spf, findSpfInName(row.name)),
    isTinted: mergeCell(row.is_tinted, stored?.isTinted, false),
    size: mergeCell(row.size, stored?.size, null),
    imageUrl: mergeCell(row.image_url, stored?.imageUrl, null),
    retiredAt: stored?.retiredAt ?? null,
  };
}

export const productsImport: CsvImport<ProductImportRow> = {
  rowSchema: productRowSchema,
  keyColumn: 'sku',
  getRowKey: (row) => row.sku,

  createRowWriter(database) {
    const upsertProduct = prepareProductUpsert(database);

    return (row) => {
      const stored = findProductBySku(database, row.sku);
      const product = mergeProduct(row, stored);
      if (product.minTone > product.maxTone) {
        throw new CellError(
          'min_tone',
          `min_tone ${product.minTone} exceeds max_tone ${product.maxTone}.`,
        );
      }
      const outcome = upsertProduct(product, stored);
      saveProducts(database, [createIndexEntry(product)]);
      return outcome;
    };
  },
};
