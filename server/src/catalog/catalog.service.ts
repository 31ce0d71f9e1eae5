import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { type CatalogProduct, createProductMapper } from './catalog-product.js';
import { findPricedProduct, getCatalogRevision, listActiveProducts } from './catalog.queries.js';

interface CatalogSnapshot {
  revision: number;
  /** The products that are not retired, ordered by id. */
  products: readonly CatalogProduct[];
  productsById: ReadonlyMap<string, CatalogProduct>;
}

/** Holds the catalogue in memory, and reloads it when its revision in the database changes. */
@Injectable()
export class CatalogService {
  private snapshot: CatalogSnapshot | undefined;

  constructor(private readonly database: Database) {}

  getSnapshot(): CatalogSnapshot {
    // Read before the products: a write between the two reads then causes one more reload.
    const revision = getCatalogRevision(this.database);
    if (this.snapshot?.revision !== revision) {
      const activeProducts = listActiveProducts(this.database).map(createProductMapper());
      const productsById = new Map(activeProducts.map((product) => [product.id, product]));
      this.snapshot = { revision, products: activeProducts, productsById };
    }
    return this.snapshot;
  }

  /** Also finds a retired product. */
  findProduct(productId: string): CatalogProduct | undefined {
    const activeProduct = this.getSnapshot().productsById.get(productId);
    if (activeProduct) return activeProduct;
    const row = findPricedProduct(this.database, productId);
    return row && createProductMapper()(row);
  }
}
