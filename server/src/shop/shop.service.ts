import { Injectable } from '@nestjs/common';
import type { CatalogProduct } from '../catalog/catalog-product.js';
import { CatalogService } from '../catalog/catalog.service.js';
import { createEligibilityFilter } from '../catalog/eligibility.js';
import { toProductCard } from '../catalog/product-fit.js';
import { toEligibilityFilter } from '../catalog/product-index/product-filter.js';
import { getSkinContext, type SkinContext } from '../catalog/skin-context.js';
import { Database } from '../database/database.js';
import { RoutinesService } from '../routines/routines.service.js';
import { countCatalogProducts, listCheaperTwins, listRowCandidates } from './shop-candidates.js';
import { getSavingCents, pickVariedProducts } from './shop-rules.js';
import type { Shop } from './shop.schema.js';

const MAX_CONCERN_ROW_COUNT = 3;
const ROW_PRODUCT_COUNT = 8;
const MIN_SPF = 30;

@Injectable()
export class ShopService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
    private readonly routines: RoutinesService,
  ) {}

  getShop(userId: string): Shop {
    const context = getSkinContext(this.database, userId);
    const filter = toEligibilityFilter(context);
    const routineProducts = this.routines.listRoutineProducts(userId);
    const shownIds = new Set(routineProducts.map((product) => product.id));
    const createRow = (candidates: CatalogProduct[]) => {
      const newCandidates = candidates.filter((product) => !shownIds.has(product.id));
      const products = pickVariedProducts(newCandidates, ROW_PRODUCT_COUNT);
      for (const product of products) shownIds.add(product.id);
      return products.map((product) => toProductCard(product, context));
    };

    const concernRows = context.topConcerns.slice(0, MAX_CONCERN_ROW_COUNT).map((concern) => ({
      concern,
      isGoal: context.goals.includes(concern),
      items: createRow(listRowCandidates(this.database, `care_${concern}`, filter)),
    }));
    // A tint suits only some tones.
    const sunscreens = listRowCandidates(this.database, 'category_sunscreen', filter).filter(
      ({ spf, isTinted }) => (spf ?? 0) >= MIN_SPF && (!isTinted || context.tone !== null),
    );
    return {
      concernRows: concernRows.filter((row) => row.items.length > 0),
      sunscreens: createRow(sunscreens),
      twins: routineProducts
        .flatMap((product) => this.findTwin(context, product) ?? [])
        .sort((left, right) => right.savingCents - left.savingCents),
      routinePriceDrops: routineProducts.flatMap((product) => {
        const priceDrop = this.catalog.findPriceDrop(product.id);
        return priceDrop ? { ...toProductCard(product, context), priceDrop } : [];
      }),
      productCount: countCatalogProducts(this.database),
    };
  }

  private findTwin(context: SkinContext, routineProduct: CatalogProduct) {
    const isEligible = createEligibilityFilter(context);
    const twin = listCheaperTwins(this.database, routineProduct.id).find(isEligible);
    if (!twin) return undefined;
    const savingCents = getSavingCents(twin, routineProduct);
    return { product: toProductCard(twin, context), routineProduct, savingCents };
  }
}
