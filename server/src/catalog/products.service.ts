import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { getServerDate } from '../common/dates/server-date.js';
import { Database } from '../database/database.js';
import { createPage, decodeCursor } from '../http/pagination.js';
import { CatalogService } from './catalog.service.js';
import { loadFormula, loadPriceTrend } from './product-details.js';
import { getProductFit, toProductCard } from './product-fit.js';
import { type ProductFilter, toEligibilityFilter } from './product-index/product-filter.js';
import { listBrands } from './product-index/product-index.queries.js';
import { countProducts, selectProducts } from './product-index/product-selection.queries.js';
import { CARE_CATEGORIES } from './product-options.js';
import type { Product, ProductFacets, ProductPage, ProductQuery } from './product.schema.js';
import { interpretQuery } from './search/interpret-query.js';
import { getSkinContext, type SkinContext } from './skin-context.js';

const sortKeySchema = z.tuple([z.int(), z.int()]);

const HAS_OFFER: ProductFilter = { minPriceCents: 0 };

function toQueryFilter(query: ProductQuery): ProductFilter {
  const { category, brand, concern, skinType, minPriceCents, maxPriceCents } = query;
  return {
    categories: category && [category].flat(),
    brands: brand ? [brand].flat() : undefined,
    concerns: concern && [concern].flat(),
    skinTypes: skinType && [skinType],
    minPriceCents,
    maxPriceCents,
  };
}

/** What makes one product more relevant than another that matches the text equally well. */
function listPreferences(query: ProductQuery, context: SkinContext): ProductFilter[] {
  const preferences: ProductFilter[] =
    query.forMySkin === 'true' ? [] : [HAS_OFFER, toEligibilityFilter(context)];
  if (query.concern) preferences.push({ categories: CARE_CATEGORIES });
  else if (query.forMySkin === 'true') preferences.push({ concerns: context.topConcerns });
  return preferences;
}

@Injectable()
export class ProductsService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  listProducts(userId: string, query: ProductQuery): ProductPage {
    const context = getSkinContext(this.database, userId);
    const search = query.query ? interpretQuery(this.database, query.query) : undefined;
    const filters = [toQueryFilter(query), ...(search?.filters ?? [])];
    if (query.forMySkin === 'true') filters.push(toEligibilityFilter(context));
    const selection = { filters, match: search?.match };
    const order = { sort: query.sort, preferences: listPreferences(query, context) };

    const after = decodeCursor(query.cursor, sortKeySchema);
    const rows = selectProducts(this.database, selection, order, { after, limit: query.limit + 1 });
    const { items, nextCursor } = createPage(rows, query.limit, (row) => row.sortKey);
    const isOnlyPage = !after && !nextCursor;
    return {
      items: items.map(({ product }) => toProductCard(product, context)),
      nextCursor,
      totalCount: isOnlyPage ? items.length : countProducts(this.database, selection),
      searchedText: search?.searchedText ?? null,
      ignoredWords: search?.ignoredWords ?? [],
    };
  }

  getFacets(): ProductFacets {
    const brands = listBrands(this.database);
    return { brands: brands.sort((left, right) => left.localeCompare(right, 'pt-BR')) };
  }

  getProduct(user: AuthenticatedUser, productId: string): Product {
    const product = this.catalog.getProduct(productId);
    const { formula, keyIngredients } = loadFormula(this.database, productId);
    const { priceHistory, priceDrop } = product.isRetired
      ? { priceHistory: null, priceDrop: null }
      : loadPriceTrend(this.database, productId, getServerDate());
    return {
      ingredients: product.hasFullIngredientList ? formula.ingredients : [],
      keyIngredients,
      offers: this.catalog.listOffers(productId, user.controls),
      priceHistory,
      priceDrop,
      fit: getProductFit(product, formula, getSkinContext(this.database, user.id)),
      ...product,
    };
  }
}
