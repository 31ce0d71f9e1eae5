import { Injectable } from '@nestjs/common';
import { eq, isNull } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type CatalogProduct, createProductMapper } from './catalog-product.js';
import { getCatalogRevision, listPricedProducts } from './catalog.queries.js';
import { products } from './catalog.tables.js';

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
      const rows = listPricedProducts(this.database, isNull(products.retiredAt));
      const activeProducts = rows.map(createProductMapper());
      const productsById = new Map(activeProducts.map((product) => [product.id, product]));
      this.snapshot = { revision, products: activeProducts, productsById };
    }
    return this.snapshot;
  }

  /** Also finds a retired product. */
  findProduct(productId: string): CatalogProduct | undefined {
    return (
      this.getSnapshot().productsById.get(productId) ??
      listPricedProducts(this.database, eq(products.id, productId)).map(createProductMapper())[0]
    );
  }
}
