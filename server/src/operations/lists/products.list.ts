import { saveProducts } from '../../catalog/catalog-writes.js';
import { findProductRow } from '../../catalog/catalog.queries.js';
import type { ProductRow } from '../../catalog/catalog.tables.js';
import type { ProductImportRow } from '../../catalog/import/product-row.schema.js';
import { productsImporter } from '../../catalog/import/products.import.js';
import { createIndexEntry } from '../../catalog/product-index/index-entry.js';
import { setProductRetired } from '../../catalog/retirement.js';
import {
  BOOLEAN_LABELS,
  CATEGORY_LABELS,
  CONCERN_LABELS,
  SKIN_TYPE_LABELS,
  TEXTURE_LABELS,
} from '../labels.js';
import { searchProducts } from './lists.queries.js';
import type { RecordList } from './record-list.js';

function formatBoolean(value: boolean | null): string {
  return value === null ? '' : BOOLEAN_LABELS[value ? 'yes' : 'no'];
}

function toCells(product: ProductRow): Record<keyof ProductImportRow, string> {
  return {
    sku: product.sku,
    name: product.name,
    brand: product.brand,
    category: CATEGORY_LABELS[product.category],
    skin_types: product.skinTypes.map((type) => SKIN_TYPE_LABELS[type]).join(', '),
    ingredients: product.ingredients.join(', '),
    ingredients_complete: formatBoolean(product.isIngredientListComplete),
    concerns: product.concerns.map((key) => CONCERN_LABELS[key]).join(', '),
    min_tone: `${product.minTone}`,
    max_tone: `${product.maxTone}`,
    key_ingredients: product.keyIngredients.join(', '),
    texture: product.texture ? TEXTURE_LABELS[product.texture] : '',
    spf: `${product.spf ?? ''}`,
    is_tinted: formatBoolean(product.isTinted),
    size: product.size ?? '',
    image_url: product.imageUrl ?? '',
  };
}

export const productsList: RecordList<ProductImportRow, ProductRow> = {
  name: 'products',
  importer: productsImporter,
  moneyColumns: [],
  findRecord: findProductRow,
  searchRecords: searchProducts,
  toSubject: (_database, { id, sku, name }) => ({ recordId: id, label: `${name} (${sku})` }),
  toCells: (_database, product) => toCells(product),
  isRetired: ({ retiredAt }) => retiredAt !== null,

  setRetired(database, product, isRetired) {
    setProductRetired(database, product, isRetired);
    return 0;
  },

  changeKey(database, stored, { sku }) {
    saveProducts(database, [createIndexEntry({ ...stored, sku })]);
  },
};
