import { z } from 'zod';
import { normalizeText } from '../../common/text/normalize-text.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { CatalogProduct } from '../catalog-product.js';
import type { ProductQuery } from '../product.schema.js';
import type { SkinContext } from '../skin-context.js';
import { ProductColumns } from './product-columns.js';
import { defineFilters } from './product-filters.js';
import { defineBaseRank, getTextScoreWeight } from './product-ranks.js';
import { TextIndex } from './text-index.js';

/** Results are ordered by ascending rank, then by id. */
const sortKeySchema = z.tuple([z.number(), z.string()]);

interface RankedProduct {
  product: CatalogProduct;
  rank: number;
}

/** Keeps the `capacity` lowest ranks in order. Equal ranks stay in their order of insertion. */
function insertRanked(entries: RankedProduct[], capacity: number, entry: RankedProduct): void {
  entries.splice(entries.findLastIndex(({ rank }) => rank <= entry.rank) + 1, 0, entry);
  if (entries.length > capacity) entries.pop();
}

interface ColumnFilter {
  column: Int32Array;
  min: number;
  max: number;
}

function passesFilters(filters: ColumnFilter[], productIndex: number): boolean {
  for (const { column, min, max } of filters) {
    const value = column[productIndex] ?? 0;
    if (value < min || value > max) return false;
  }
  return true;
}

/** Searches one revision of the catalogue. `products` must be ordered by id. */
export class ProductSearch {
  private readonly textIndex: TextIndex;
  private readonly columns: ProductColumns;
  private readonly brandSpellings: string[];

  constructor(readonly products: readonly CatalogProduct[]) {
    this.textIndex = new TextIndex(products);
    this.columns = new ProductColumns(products);
    this.brandSpellings = [...new Set(products.map((product) => product.brand))];
  }

  /** In alphabetical order. Spellings that differ only in case or accents are one brand. */
  listBrands(): string[] {
    const brandsByKey = new Map(this.brandSpellings.map((brand) => [normalizeText(brand), brand]));
    return [...brandsByKey.values()].sort((left, right) => left.localeCompare(right, 'pt-BR'));
  }

  /** With `context`, finds only eligible products and ranks those for its top concerns first. */
  findPage(
    query: ProductQuery,
    context?: SkinContext,
  ): Page<CatalogProduct> & { totalCount: number } {
    const [cursorRank, cursorId] = decodeCursor(query.cursor, sortKeySchema) ?? [-Infinity, ''];
    const textScores = query.query ? this.textIndex.scoreProducts(query.query) : undefined;
    const textScoreWeight = getTextScoreWeight(query);
    const baseRanks = this.columns.getColumn(defineBaseRank(query, context?.topConcerns ?? []));
    const filters = defineFilters(query, this.brandSpellings, context).map((filter) => ({
      column: this.columns.getColumn(filter),
      min: filter.range?.min ?? 1,
      max: filter.range?.max ?? 1,
    }));

    const capacity = query.limit + 1;
    const entries: RankedProduct[] = [];
    let totalCount = 0;
    for (let index = 0; index < this.products.length; index++) {
      const textScore = textScores?.[index];
      if (textScore === 0 || !passesFilters(filters, index)) continue;
      totalCount += 1;

      const rank = (baseRanks[index] ?? 0) + (textScore ?? 0) * textScoreWeight;
      if (rank < cursorRank || rank >= (entries[capacity - 1]?.rank ?? Infinity)) continue;
      const product = this.products[index] as CatalogProduct;
      if (rank > cursorRank || product.id > cursorId)
        insertRanked(entries, capacity, { product, rank });
    }

    const page = createPage(entries, query.limit, ({ product, rank }) => [rank, product.id]);
    return { ...page, items: page.items.map(({ product }) => product), totalCount };
  }
}
