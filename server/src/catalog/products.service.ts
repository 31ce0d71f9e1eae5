import { Injectable, NotFoundException, type OnApplicationBootstrap } from '@nestjs/common';
import { addHours, isPast } from 'date-fns';
import { Database } from '../database/database.js';
import { listOffers } from './catalog.queries.js';
import { CatalogService } from './catalog.service.js';
import { matchIngredient } from './ingredients/match-ingredient.js';
import { getProductFit } from './product-fit.js';
import type { Product, ProductFacets, ProductPage, ProductQuery } from './product.schema.js';
import { ProductSearch } from './search/product-search.js';
import { getSkinContext } from './skin-context.js';

const STALE_OFFER_AGE_HOURS = 7 * 24;

@Injectable()
export class ProductsService implements OnApplicationBootstrap {
  private search: ProductSearch | undefined;

  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  /** Loads the catalogue before the server listens, so that no request waits for it. */
  onApplicationBootstrap(): void {
    this.getSearch();
  }

  listProducts(userId: string, query: ProductQuery): ProductPage {
    const context = query.forMySkin === 'true' ? getSkinContext(this.database, userId) : undefined;
    return this.getSearch().findPage(query, context);
  }

  getFacets(): ProductFacets {
    return { brands: this.getSearch().listBrands() };
  }

  getProduct(userId: string, productId: string): Product {
    const product = this.catalog.findProduct(productId);
    if (!product) throw new NotFoundException(`No product has the id ${productId}.`);

    const offers = product.isRetired ? [] : listOffers(this.database, productId);
    return {
      ...product,
      keyIngredients: product.keyIngredients.map((name) => ({
        name,
        active: matchIngredient(name).actives[0] ?? null,
      })),
      offers: offers.map((offer) => {
        const staleAt = addHours(offer.checkedAt, STALE_OFFER_AGE_HOURS).toISOString();
        return { ...offer, currency: 'BRL', staleAt, isStale: isPast(staleAt) };
      }),
      fit: getProductFit(product, getSkinContext(this.database, userId)),
    };
  }

  private getSearch(): ProductSearch {
    const { products } = this.catalog.getSnapshot();
    if (this.search?.products !== products) this.search = new ProductSearch(products);
    return this.search;
  }
}
