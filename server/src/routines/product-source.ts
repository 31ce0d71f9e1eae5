import type { CatalogService } from '../catalog/catalog.service.js';
import { toCustomProduct, toOwnedProduct } from './owned-products/owned-product.js';
import type { OwnedProductRow } from './owned-products/owned-products.tables.js';
import type { ListProducts, RoutineProduct } from './rules/routine-plan.js';

/** One user's view of the catalogue and of their own products, for the length of one request. */
export class ProductSource {
  private readonly productsById = new Map<string, RoutineProduct | undefined>();
  private readonly listsByKey = new Map<string, RoutineProduct[]>();

  constructor(
    private readonly catalog: CatalogService,
    private readonly ownedRows: OwnedProductRow[],
  ) {}

  /** Returns the same object for the same id. Also finds a retired or a custom product. */
  readonly findProduct = (id: string): RoutineProduct | undefined => {
    if (!this.productsById.has(id)) this.productsById.set(id, this.loadProduct(id));
    return this.productsById.get(id);
  };

  readonly listProducts: ListProducts = (criteria, filter) => {
    const key = JSON.stringify([criteria, filter]);
    const products =
      this.listsByKey.get(key) ??
      this.catalog
        .listEligibleProducts(criteria, filter)
        .map((product) => (this.findOwnedRow(product.id) ? toOwnedProduct(product) : product));
    this.listsByKey.set(key, products);
    return products;
  };

  listOwnedProducts(): RoutineProduct[] {
    return this.ownedRows.flatMap(({ id }) => this.findProduct(id) ?? []);
  }

  hasMedicine(): boolean {
    return this.ownedRows.some(({ description }) => description?.isMedicine);
  }

  private findOwnedRow(id: string): OwnedProductRow | undefined {
    return this.ownedRows.find((row) => row.id === id);
  }

  private loadProduct(id: string): RoutineProduct | undefined {
    const ownedRow = this.findOwnedRow(id);
    if (ownedRow?.description) return toCustomProduct(id, ownedRow.description);
    const product = this.catalog.findProduct(id);
    return product && ownedRow ? toOwnedProduct(product) : product;
  }
}
