import { setImmediate } from 'node:timers/promises';
import { Injectable, NotFoundException, type OnModuleInit } from '@nestjs/common';
import { isPast } from 'date-fns/isPast';
import type { Controls } from '../accounts/users/controls.js';
import { getServerDate } from '../common/dates/server-date.js';
import type { ConcernKey } from '../common/skin-options.js';
import { Database } from '../database/database.js';
import { Job } from '../database/job.decorator.js';
import { memoizeCatalogRead } from './catalog-cache.js';
import type { CatalogProduct } from './catalog-product.js';
import { reindexProducts } from './catalog-writes.js';
import { createEligibilityFilter, type EligibilityCriteria } from './eligibility.js';
import type { Offer, PriceDrop } from './prices/price.schema.js';
import { loadOffers, loadPriceTrend } from './product-details.js';
import { toEligibilityFilter } from './product-index/product-filter.js';
import { loadProduct, preloadProducts } from './product-index/product-cache.js';
import {
  countProducts,
  type ProductSelection,
  selectProducts,
} from './product-index/product-selection.queries.js';
import { PRODUCT_CATEGORIES, type ProductCategory } from './product-options.js';
import { interpretQuery } from './search/interpret-query.js';

const PRELOAD_BATCH_SIZE = 100;

export interface EligibleProductFilter {
  category: ProductCategory;
  /** Any of these. */
  concerns?: readonly ConcernKey[];
  maxPriceCents?: number;
  /** Search text, as in `GET /products`. */
  query?: string;
}

const listCategoryProducts = memoizeCatalogRead((database: Database, category: ProductCategory) => {
  const selection = { filters: [{ categories: [category] }] };
  return selectProducts(database, selection, { sort: 'relevance' }).map(({ product }) => product);
}, PRODUCT_CATEGORIES.length);

/** The catalogue as other features read it. Every call checks its revision, so none is outdated. */
@Injectable()
export class CatalogService implements OnModuleInit {
  constructor(private readonly database: Database) {}

  /** A release can change how ingredients are read, so no request may precede this. */
  async onModuleInit(): Promise<void> {
    await this.database.runWhenWritable(() => reindexProducts(this.database));
  }

  /** Refills the cache after an import in batches, so that no single request has to. */
  @Job({ intervalMs: 250 })
  async preloadProducts(): Promise<void> {
    const preloadBatch = () => preloadProducts(this.database, PRELOAD_BATCH_SIZE);
    if (!preloadBatch()) return;
    while (preloadBatch()) await setImmediate();
    for (const category of PRODUCT_CATEGORIES) {
      await setImmediate();
      listCategoryProducts(this.database, category);
    }
  }

  /** Also finds a retired product. */
  findProduct(productId: string): CatalogProduct | undefined {
    return loadProduct(this.database, productId);
  }

  getProduct(productId: string): CatalogProduct {
    const product = this.findProduct(productId);
    if (!product) throw new NotFoundException(`No product has the id ${productId}.`);
    return product;
  }

  /** In a stable order, with the closest matches of `filter.query` first. */
  listEligibleProducts(
    criteria: EligibilityCriteria,
    filter: EligibleProductFilter,
  ): CatalogProduct[] {
    const { category, concerns, maxPriceCents = Infinity, query } = filter;
    if (query) {
      const selection = this.createSelection(criteria, filter);
      const rows = selectProducts(this.database, selection, { sort: 'relevance' });
      return rows.map(({ product }) => product);
    }
    // Planning one routine lists each category several times, which is faster in memory.
    const isEligible = createEligibilityFilter(criteria);
    return listCategoryProducts(this.database, category).filter(
      (product) =>
        (concerns?.some((concern) => product.concerns.includes(concern)) ?? true) &&
        (product.lowestPriceCents ?? Infinity) <= maxPriceCents &&
        isEligible(product),
    );
  }

  hasEligibleProduct(criteria: EligibilityCriteria, filter: EligibleProductFilter): boolean {
    return countProducts(this.database, this.createSelection(criteria, filter)) > 0;
  }

  /** Cheapest first. No response gets a store link from anywhere else. */
  listOffers(productId: string, { areStoreLinksAllowed }: Controls): Offer[] {
    return loadOffers(this.database, productId).map(({ url, ...offer }) => ({
      url: areStoreLinksAllowed ? url : null,
      currency: 'BRL',
      isStale: isPast(offer.staleAt),
      ...offer,
    }));
  }

  findPriceDrop(productId: string): PriceDrop | null {
    if (!this.findProduct(productId)?.offerCount) return null;
    return loadPriceTrend(this.database, productId, getServerDate()).priceDrop;
  }

  private createSelection(
    criteria: EligibilityCriteria,
    { category, query, ...filter }: EligibleProductFilter,
  ): ProductSelection {
    const search = query ? interpretQuery(this.database, query) : undefined;
    return {
      match: search?.match,
      filters: [
        { categories: [category], ...filter },
        toEligibilityFilter(criteria),
        ...(search?.filters ?? []),
      ],
    };
  }
}
