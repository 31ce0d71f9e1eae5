import { CONCERN_KEYS, SKIN_TYPES } from '../../common/skin-options.js';
import { hashText } from '../../common/text/hash-text.js';
import { memoize } from '../../common/text/memoize.js';
import { normalizeText } from '../../common/text/normalize-text.js';
import { type ProductDocument, toProductDocument } from '../catalog-product.js';
import type { ProductRow } from '../catalog.tables.js';
import { INGREDIENT_GROUPS } from '../ingredients/ingredient-groups.js';
import { normalizeIngredient } from '../ingredients/ingredient-patterns.js';
import { getNameEvidence } from '../ingredients/is-full-list.js';
import { getSearchTags } from '../search/search-tags.js';
import { splitStems } from '../search/search-words.js';
import { toBitMask } from './product-filter.js';

/** A product, and everything that the index stores about it apart from its price. */
export type IndexEntry = ReturnType<typeof createIndexEntry>;

const getIngredientStems = memoize((name) => splitStems(normalizeIngredient(name)));

function getFilterColumns(document: ProductDocument) {
  const groupMask = toBitMask(INGREDIENT_GROUPS, document.ingredientGroups);
  return {
    skinTypeMask: toBitMask(SKIN_TYPES, document.skinTypes),
    concernMask: toBitMask(CONCERN_KEYS, document.concerns),
    groupMask,
    leaveOnGroupMask: document.isLeaveOn ? groupMask : 0,
    hasFullIngredientList: document.hasFullIngredientList,
    minTone: document.minTone,
    maxTone: document.maxTone,
    nameLength: document.name.length,
    category: document.category,
    brandKey: normalizeText(document.brand),
  };
}

function getSearchColumns(row: ProductRow, document: ProductDocument) {
  const ingredients = row.ingredients.filter(
    (name) => document.hasFullIngredientList || getNameEvidence(name).isRecognized,
  );
  const spfText = row.spf && `FPS ${row.spf}, ${row.spf}`;
  return {
    name: splitStems([row.name, row.brand, row.size, spfText].join(', ')).join(' '),
    tags: getSearchTags(document).join(' '),
    ingredients: [...row.keyIngredients, ...ingredients].flatMap(getIngredientStems).join(' '),
  };
}

/** Does all the computation of a write, so that the write lock is held only to store the result. */
export function createIndexEntry(row: ProductRow) {
  const document = toProductDocument(row);
  const columns = {
    document,
    filterColumns: getFilterColumns(document),
    searchColumns: getSearchColumns(row, document),
  };
  return { row, ...columns, fingerprint: hashText(JSON.stringify(columns)) };
}
