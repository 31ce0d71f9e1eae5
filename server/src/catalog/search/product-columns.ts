import type { CatalogProduct } from '../catalog-product.js';

const MAX_COLUMN_COUNT = 256;

/** An integer or a boolean that depends only on the product. Equal keys must mean equal values. */
export interface ColumnDefinition {
  key: unknown[];
  getValue(product: CatalogProduct): number | boolean;
}

/**
 * Caches a value per product in a typed array, which is about ten times faster to scan than the
 * products themselves. Typing and paging repeat the same filters, so most requests reuse columns.
 */
export class ProductColumns {
  /** From the least to the most recently used. */
  private readonly columnsByKey = new Map<string, Int32Array>();

  constructor(private readonly products: readonly CatalogProduct[]) {}

  getColumn({ key, getValue }: ColumnDefinition): Int32Array {
    const keyText = JSON.stringify(key);
    const column =
      this.columnsByKey.get(keyText) ??
      new Int32Array(this.products.map((product) => Number(getValue(product))));
    this.columnsByKey.delete(keyText);
    this.columnsByKey.set(keyText, column);

    const [oldestKey = ''] = this.columnsByKey.keys();
    if (this.columnsByKey.size > MAX_COLUMN_COUNT) this.columnsByKey.delete(oldestKey);
    return column;
  }
}
