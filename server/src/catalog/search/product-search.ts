import { z } from 'zod';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { normalizeText } from '../../text/normalize-text.js';
import type { CatalogProduct } from '../catalog-product.js';
import { createEligibilityFilter } from '../eligibility.js';
import type { ProductQuery } from '../product.schema.js';
import type { SkinContext } from '../skin-context.js';
import { TextIndex } from './text-index.js';

/** Results are ordered by ascending rank, then by id. */
const sortKeySchema = z.tuple([z.number(), z.string()]);

interface RankedProduct {
  product: CatalogProduct;
  rank: number;
}

type ProductFilter = (product: CatalogProduct) => boolean;

/** Each criterion outweighs all that follow it. */
const RELEVANCE_WEIGHTS = {
  textScore: 100_000,
  hasOffer: 10_000,
  topConcern: 1000,
  nameLength: -1,
};

function getRank(
  product: CatalogProduct,
  sort: ProductQuery['sort'],
  textScore: number,
  context?: SkinContext,
): number {
  const { lowestPriceCents } = product;
  if (sort !== 'relevance') {
    if (lowestPriceCents === null) return Number.MAX_SAFE_INTEGER;
    return sort === 'price_asc' ? lowestPriceCents : -lowestPriceCents;
  }
  let relevance = textScore * RELEVANCE_WEIGHTS.textScore;
  if (lowestPriceCents !== null) relevance += RELEVANCE_WEIGHTS.hasOffer;
  // Of two names that hold the same words, the shorter one is the closer match.
  if (textScore > 0) relevance += product.name.length * RELEVANCE_WEIGHTS.nameLength;
  for (const concern of context?.topConcerns ?? []) {
    if (product.concerns.includes(concern)) relevance += RELEVANCE_WEIGHTS.topConcern;
  }
  return -relevance;
}

/** Keeps the `capacity` lowest ranks, without sorting every match. A tie keeps the earlier entry first. */
function insertRanked(
  entries: RankedProduct[],
  capacity: number,
  product: CatalogProduct,
  rank: number,
): void {
  if (rank >= (entries[capacity - 1]?.rank ?? Infinity)) return;
  const index = entries.findLastIndex((entry) => entry.rank <= rank) + 1;
  entries.splice(index, 0, { product, rank });
  if (entries.length > capacity) entries.pop();
}

/** Searches one revision of the catalogue. `products` must be ordered by id. */
export class ProductSearch {
  private readonly textIndex: TextIndex;
  private readonly brandSpellings: string[];

  constructor(readonly products: readonly CatalogProduct[]) {
    this.textIndex = new TextIndex(products);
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
    const filters = this.createFilters(query, context);
    const entries: RankedProduct[] = [];
    let totalCount = 0;

    this.products.forEach((product, index) => {
      const textScore = textScores?.[index];
      if (textScore === 0 || !filters.every((filter) => filter(product))) return;
      totalCount += 1;
      const rank = getRank(product, query.sort, textScore ?? 0, context);
      const followsCursor = rank > cursorRank || (rank === cursorRank && product.id > cursorId);
      if (followsCursor) insertRanked(entries, query.limit + 1, product, rank);
    });

    const page = createPage(entries, query.limit, ({ product, rank }) => [rank, product.id]);
    return { ...page, items: page.items.map(({ product }) => product), totalCount };
  }

  private createFilters(query: ProductQuery, context?: SkinContext): ProductFilter[] {
    const { category, brand, skinType, minPriceCents, maxPriceCents } = query;
    const filters: ProductFilter[] = [];
    if (category) {
      const categories = [category].flat();
      filters.push((product) => categories.includes(product.category));
    }
    if (brand) {
      const keys = [brand].flat().map(normalizeText);
      const brands = new Set(
        this.brandSpellings.filter((name) => keys.includes(normalizeText(name))),
      );
      filters.push((product) => brands.has(product.brand));
    }
    if (skinType) filters.push((product) => product.skinTypes.includes(skinType));
    if (minPriceCents !== undefined || maxPriceCents !== undefined) {
      filters.push(
        ({ lowestPriceCents: price }) =>
          price !== null && price >= (minPriceCents ?? 0) && price <= (maxPriceCents ?? Infinity),
      );
    }
    if (context) filters.push(createEligibilityFilter(context));
    return filters;
  }
}
