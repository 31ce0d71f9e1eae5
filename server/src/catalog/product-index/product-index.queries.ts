import { asc, eq, gt, inArray, min, sql } from 'drizzle-orm';
import type { BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import type { Database } from '../../database/database.js';
import { createPlaceholders } from '../../database/prepare-upsert.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { type CatalogProduct, toCatalogProduct } from '../catalog-product.js';
import { offers } from '../catalog.tables.js';
import type { IndexEntry } from './index-entry.js';
import { productDocuments, productFilters, searchWords } from './product-index.tables.js';

const selectJsonValues = (name: string) =>
  sql`(select value from json_each(${sql.placeholder(name)}))`;

function selectProductColumns(orm: BetterSQLite3Database) {
  return orm
    .select({
      key: productDocuments.key,
      document: productDocuments.document,
      lowestPriceCents: productFilters.lowestPriceCents,
      offerCount: productFilters.offerCount,
      lowestPriceCheckedAt: productFilters.lowestPriceCheckedAt,
    })
    .from(productDocuments)
    .leftJoin(productFilters, eq(productFilters.key, productDocuments.key));
}

const getProductQuery = definePreparedQuery((orm) =>
  selectProductColumns(orm)
    .where(eq(productDocuments.productId, sql.placeholder('productId')))
    .prepare(),
);

/** Also finds a retired product, which has no price. */
export function findCatalogProduct(
  database: Database,
  productId: string,
): CatalogProduct | undefined {
  const row = getProductQuery(database).get({ productId });
  return row && toCatalogProduct(row.document, row);
}

const getProductsByKeyQuery = definePreparedQuery((orm) =>
  selectProductColumns(orm)
    .where(inArray(productDocuments.key, selectJsonValues('keys')))
    .prepare(),
);

export function listProductsByKey(database: Database, keys: number[]) {
  return getProductsByKeyQuery(database)
    .all({ keys: JSON.stringify(keys) })
    .map((row) => ({ key: row.key, product: toCatalogProduct(row.document, row) }));
}

const getLaterKeysQuery = definePreparedQuery((orm) =>
  orm
    .select({ key: productFilters.key })
    .from(productFilters)
    .where(gt(productFilters.key, sql.placeholder('key')))
    .orderBy(productFilters.key)
    .limit(sql.placeholder('rowCount'))
    .prepare(),
);

/** The next keys of products that are not retired. */
export function listKeysAfter(database: Database, key: number, rowCount: number): number[] {
  return getLaterKeysQuery(database)
    .all({ key, rowCount })
    .map((row) => row.key);
}

const getBrandsQuery = definePreparedQuery((orm) => {
  const firstKeys = orm
    .select({ key: min(productFilters.key) })
    .from(productFilters)
    .groupBy(productFilters.brandKey);
  return orm
    .select({ brand: sql<string>`${productDocuments.document} ->> 'brand'` })
    .from(productDocuments)
    .where(inArray(productDocuments.key, firstKeys))
    .prepare();
});

/** Spellings that differ only in case or accents are one brand. */
export function listBrands(database: Database): string[] {
  return getBrandsQuery(database)
    .all()
    .map(({ brand }) => brand);
}

const getMatchQuery = definePreparedQuery((orm) =>
  orm
    .select({ key: sql`rowid` })
    .from(sql`product_search(${sql.placeholder('expression')})`)
    .prepare(),
);

export function hasSearchMatch(database: Database, expression: string): boolean {
  return getMatchQuery(database).get({ expression }) !== undefined;
}

const getWordsQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(searchWords)
    .where(inArray(searchWords.word, selectJsonValues('words')))
    .orderBy(asc(searchWords.word))
    .prepare(),
);

/** Those of `words` that some product has had. */
export function listIndexedWords(database: Database, words: string[]): string[] {
  return getWordsQuery(database)
    .all({ words: JSON.stringify(words) })
    .map(({ word }) => word);
}

/** By product id. */
export function getFingerprints({ orm }: Database): Map<string, string> {
  const { productId, fingerprint } = productDocuments;
  const rows = orm.select({ productId, fingerprint }).from(productDocuments).all();
  return new Map(rows.map((row) => [row.productId, row.fingerprint]));
}

/** Copies the lowest offer and the offer count of each product into the index. */
export function refreshIndexedPrices({ orm }: Database, productIds: string[]): void {
  // With min(), SQLite takes a bare column from the row that has the minimum.
  orm.run(sql`
    update ${productFilters} set (lowest_price_cents, lowest_price_checked_at, offer_count) = (
      select min(${offers.priceCents}), ${offers.checkedAt}, count(*) from ${offers}
      where ${offers.productId} = ${productDocuments.productId})
    from ${productDocuments}
    where ${productDocuments.key} = ${productFilters.key} and ${productDocuments.productId} in (
      select value from json_each(${JSON.stringify(productIds)}))`);
}

const getEntryStatements = definePreparedQuery((orm) => {
  const { fingerprint, document } = createPlaceholders(productDocuments);
  const key = sql.placeholder('key');
  return {
    upsertDocument: orm
      .insert(productDocuments)
      .values({ productId: sql.placeholder('productId'), fingerprint, document })
      .onConflictDoUpdate({
        target: productDocuments.productId,
        set: { fingerprint: sql`excluded.fingerprint`, document: sql`excluded.document` },
      })
      .returning({ key: productDocuments.key })
      .prepare(),
    deleteFilter: orm.delete(productFilters).where(eq(productFilters.key, key)).prepare(),
    insertFilter: orm.insert(productFilters).values(createPlaceholders(productFilters)).prepare(),
  };
});

const NO_PRICE_COLUMNS = { lowestPriceCents: null, lowestPriceCheckedAt: null, offerCount: 0 };

function saveSearchRows({ connection }: Database, entries: (IndexEntry & { key: number })[]): void {
  const deleteRow = connection.prepare('delete from product_search where rowid = ?');
  const insertRow = connection.prepare(
    'insert into product_search (rowid, name, tags, ingredients) values (?, ?, ?, ?)',
  );
  const words = new Set<string>();
  // FTS5 buffers rows only while their rowids ascend, and writes a segment whenever one does not.
  for (const { key, document, searchColumns } of entries.toSorted((a, b) => a.key - b.key)) {
    deleteRow.run(key);
    if (document.isRetired) continue;
    const { name, tags, ingredients } = searchColumns;
    insertRow.run(key, name, tags, ingredients);
    for (const word of `${name} ${ingredients}`.split(' ')) words.add(word);
  }
  connection
    .prepare('insert or ignore into search_words select value from json_each(?)')
    .run(JSON.stringify([...words]));
}

/** Replaces all that is derived from the products of `entries`. */
export function saveIndexEntries(database: Database, entries: IndexEntry[]): void {
  const { upsertDocument, deleteFilter, insertFilter } = getEntryStatements(database);
  // Equal ranks are listed by key. Keys in the order of the random ids mix brands and categories.
  const keyedEntries = entries
    .toSorted((left, right) => (left.row.id < right.row.id ? -1 : 1))
    .map((entry) => {
      const { row, document, fingerprint, filterColumns } = entry;
      const { key } = upsertDocument.get({ productId: row.id, fingerprint, document });
      deleteFilter.run({ key });
      if (!document.isRetired) insertFilter.run({ key, ...filterColumns, ...NO_PRICE_COLUMNS });
      return { ...entry, key };
    });
  saveSearchRows(database, keyedEntries);
  refreshIndexedPrices(
    database,
    entries.map(({ row }) => row.id),
  );
}
