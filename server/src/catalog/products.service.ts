import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { getServerDate } from '../common/dates/server-date.js';
import { Database } from '../database/database.js';
import { createPage, decodeCursor } from '../http/pagination.js';
import { getProductRow } from './catalog.queries.js';
import { CatalogService } from './catalog.service.js';
import { classifyFormula } from './ingredients/classify-formula.js';
import { matchIngredient } from './ingredients/match-ingredient.js';
import { listPriceChanges } from './prices/price-changes.queries.js';
import { getPriceDrop, getPriceHistory } from './prices/price-history.js';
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
    const row = getProductRow(this.database, productId);
    const today = getServerDate();
    const priceChanges = product.isRetired ? [] : listPriceChanges(this.database, productId, today);
    return {
      ...product,
      ingredients: product.hasFullIngredientList ? row.ingredients : [],
      keyIngredients: classifyFormula(row).keyIngredients.map((name) => ({
        name,
        active: matchIngredient(name).actives[0] ?? null,
      })),
      offers: this.catalog.listOffers(productId, user.controls),
      priceHistory: getPriceHistory(priceChanges, today),
      priceDrop: getPriceDrop(priceChanges, today),
      fit: getProductFit(product, row, getSkinContext(this.database, user.id)),
    };
  }
}
