import { and, eq, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { CONCERN_KEYS, type ConcernKey, SKIN_TYPES } from '../../common/skin-options.js';
import { normalizeText } from '../../common/text/normalize-text.js';
import type { Database } from '../../database/database.js';
import { type CatalogProduct, toCatalogProduct } from '../catalog-product.js';
import type { ExcludedGroup } from '../eligibility.js';
import { INGREDIENT_GROUPS } from '../ingredients/ingredient-groups.js';
import { type ProductFilter, type TextMatch, toBitMask } from './product-filter.js';
import { productDocuments, productFilters } from './product-index.tables.js';

/** Above any price and any name length. */
const RANK_STEP = 100_000_000;

export interface ProductSelection {
  filters: ProductFilter[];
  match?: TextMatch;
}

/** Relevance is the text match, then each of `preferences` in turn. */
export interface ProductOrder {
  sort: 'relevance' | 'price_asc' | 'price_desc';
  preferences?: ProductFilter[];
}

/** Products are ordered by ascending rank, then by key. */
export type SortKey = [rank: number, key: number];

const hasAnyBit = (column: SQLiteColumn, mask: number) => sql`${column} & ${mask} != 0`;
const hasAllBits = (column: SQLiteColumn, mask: number) => sql`${column} & ${mask} = ${mask}`;
const hasNoBit = (column: SQLiteColumn, mask: number) => sql`${column} & ${mask} = 0`;

function passesExclusions(exclusions: readonly ExcludedGroup[]): SQL | undefined {
  if (exclusions.length === 0) return undefined;
  const getMask = (selected: readonly ExcludedGroup[]) =>
    toBitMask(
      INGREDIENT_GROUPS,
      selected.map(({ group }) => group),
    );
  return and(
    hasNoBit(productFilters.groupMask, getMask(exclusions.filter((item) => !item.isLeaveOnOnly))),
    hasNoBit(productFilters.leaveOnGroupMask, getMask(exclusions)),
    eq(productFilters.hasFullIngredientList, true),
  );
}

const hasConcern = (concerns: readonly ConcernKey[]) =>
  hasAnyBit(productFilters.concernMask, toBitMask(CONCERN_KEYS, concerns));

function passesFilter(filter: ProductFilter): SQL | undefined {
  const { categories, brands, concerns, skinTypes, toneRange, minPriceCents, maxPriceCents } =
    filter;
  const { lowestPriceCents, minTone, maxTone } = productFilters;
  return and(
    categories && inArray(productFilters.category, [...categories]),
    brands && inArray(productFilters.brandKey, brands.map(normalizeText)),
    concerns && hasConcern(concerns),
    minPriceCents === undefined ? undefined : gte(lowestPriceCents, minPriceCents),
    maxPriceCents === undefined ? undefined : lte(lowestPriceCents, maxPriceCents),
    passesExclusions(filter.exclusions ?? []),
    skinTypes && hasAllBits(productFilters.skinTypeMask, toBitMask(SKIN_TYPES, skinTypes)),
    toneRange && and(gte(maxTone, toneRange[0]), lte(minTone, toneRange[1])),
  );
}

/** A cross join keeps SQLite from running the text search once for each product. */
function selectFrom({ filters, match }: ProductSelection): SQL {
  const source = match?.any
    ? sql`product_search(${match.any}) cross join ${productFilters} on ${productFilters.key} = product_search.rowid`
    : productFilters;
  return sql`from ${source} where ${and(...filters.map(passesFilter)) ?? sql`true`}`;
}

function getRank({ match }: ProductSelection, { sort, preferences = [] }: ProductOrder): SQL {
  const { key, lowestPriceCents, nameLength } = productFilters;
  if (sort !== 'relevance') {
    const direction = sort === 'price_asc' ? 1 : -1;
    return sql`coalesce(${lowestPriceCents} * ${direction}, ${RANK_STEP})`;
  }
  const expressions = new Set([match?.best, match?.good]);
  expressions.delete(match?.any);
  const conditions = [
    ...[...expressions].map(
      (expression) =>
        expression && sql`${key} in (select rowid from product_search(${expression}))`,
    ),
    ...preferences.map(passesFilter),
  ].filter((condition) => !!condition);
  // Each condition outweighs all that follow it.
  const penalties = conditions.map(
    (condition, index) =>
      sql`iif(${condition}, 0, ${RANK_STEP * 2 ** (conditions.length - 1 - index)})`,
  );
  return sql.join([...penalties, match?.isName ? nameLength : sql`0`], sql` + `);
}

export function countProducts({ orm }: Database, selection: ProductSelection): number {
  return orm.get<{ count: number }>(sql`select count(*) as count ${selectFrom(selection)}`).count;
}

type SelectedRow = [number, number, string, number | null, number, string | null];

/** Retired products are never selected. Without `limit`, returns every match. */
export function selectProducts(
  { orm }: Database,
  selection: ProductSelection,
  order: ProductOrder,
  { limit = -1, after }: { limit?: number; after?: SortKey } = {},
): { product: CatalogProduct; sortKey: SortKey }[] {
  const afterCursor = after && sql`and (page_rank, page_key) > (${after[0]}, ${after[1]})`;
  const rows = orm.values<SelectedRow>(sql`
    select page_rank, page_key, ${productDocuments.document}, ${productFilters.lowestPriceCents},
      ${productFilters.offerCount}, ${productFilters.lowestPriceCheckedAt}
    from (
      select ${getRank(selection, order)} as page_rank, ${productFilters.key} as page_key
      ${selectFrom(selection)} ${afterCursor}
      order by page_rank, page_key limit ${limit})
    cross join ${productFilters} on ${productFilters.key} = page_key
    cross join ${productDocuments} on ${productDocuments.key} = page_key
    order by page_rank, page_key`);
  return rows.map(([rank, key, document, lowestPriceCents, offerCount, lowestPriceCheckedAt]) => ({
    product: toCatalogProduct(JSON.parse(document), {
      lowestPriceCents,
      offerCount,
      lowestPriceCheckedAt,
    }),
    sortKey: [rank, key],
  }));
}
