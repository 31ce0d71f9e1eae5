import { randomUUID } from 'node:crypto';
import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { getProductRow } from '../../catalog/catalog.queries.js';
import { CatalogService } from '../../catalog/catalog.service.js';
import { findGroupIngredients } from '../../catalog/ingredients/classify-formula.js';
import { isMedicine } from '../../catalog/ingredients/medicines.js';
import { splitIngredients } from '../../catalog/ingredients/split-ingredients.js';
import { getSkinContext, type SkinContext } from '../../catalog/skin-context.js';
import { Database } from '../../database/database.js';
import { RoutineStore } from '../routine-store.service.js';
import { getViolatedExclusions } from '../rules/step-fit.js';
import { toCustomProduct, toFormula } from './owned-product.js';
import {
  deleteOwnedProduct,
  listOwnedProductRows,
  upsertOwnedProduct,
} from './owned-products.queries.js';
import type {
  OwnedProduct,
  OwnedProducts,
  ProductDescriptionInput,
} from './owned-products.schema.js';
import type { OwnedProductRow, ProductDescription } from './owned-products.tables.js';

const MAX_OWNED_PRODUCT_COUNT = 50;

type OwnedProductColumns = Pick<OwnedProductRow, 'id' | 'description'>;

function toDescription(input: ProductDescriptionInput): ProductDescription {
  const ingredients = splitIngredients(input.ingredients);
  return {
    ...input,
    actives: [...new Set(input.actives)],
    ingredients,
    isMedicine: input.isMedicine || [input.name, ...ingredients].some(isMedicine),
  };
}

/** Owning a product does not put it in a step; `POST /routine/steps` and the first build do. */
@Injectable()
export class OwnedProductsService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
    private readonly store: RoutineStore,
  ) {}

  listOwnedProducts(userId: string): OwnedProducts {
    const context = getSkinContext(this.database, userId);
    const rows = listOwnedProductRows(this.database, userId);
    return { products: rows.map((row) => this.describeOwnedProduct(row, context)) };
  }

  ownCatalogProduct(userId: string, productId: string): OwnedProduct {
    return this.saveOwnedProduct(userId, {
      id: this.catalog.getProduct(productId).id,
      description: null,
    });
  }

  createCustomProduct(userId: string, input: ProductDescriptionInput): OwnedProduct {
    return this.saveOwnedProduct(userId, { id: randomUUID(), description: toDescription(input) });
  }

  replaceCustomProduct(userId: string, id: string, input: ProductDescriptionInput): OwnedProduct {
    const rows = listOwnedProductRows(this.database, userId);
    if (!rows.some((row) => row.id === id && row.description)) {
      throw new NotFoundException('The user has no custom product with this id.');
    }
    return this.saveOwnedProduct(userId, { id, description: toDescription(input) });
  }

  /** A catalogue product stays in its step while it is eligible. */
  deleteOwnedProduct(userId: string, id: string): void {
    this.database.runTransaction(() => {
      deleteOwnedProduct(this.database, userId, id);
      this.store.refreshExistingRoutine(userId, 'owned_products');
    });
  }

  private saveOwnedProduct(userId: string, columns: OwnedProductColumns): OwnedProduct {
    return this.database.runTransaction(() => {
      const otherRows = listOwnedProductRows(this.database, userId).filter(
        ({ id }) => id !== columns.id,
      );
      if (otherRows.length >= MAX_OWNED_PRODUCT_COUNT) {
        throw new ConflictException(`A user owns at most ${MAX_OWNED_PRODUCT_COUNT} products.`, {
          errorCode: 'too_many_owned_products',
        });
      }
      upsertOwnedProduct(this.database, { ...columns, userId });
      this.store.refreshExistingRoutine(userId, 'owned_products');
      return this.describeOwnedProduct(columns, getSkinContext(this.database, userId));
    });
  }

  private describeOwnedProduct(
    { id, description }: OwnedProductColumns,
    context: SkinContext,
  ): OwnedProduct {
    const product = description ? toCustomProduct(id, description) : this.catalog.getProduct(id);
    const formula = description ? toFormula(description) : getProductRow(this.database, id);
    return {
      id,
      name: product.name,
      category: description?.category ?? product.category,
      product: description ? null : product,
      actives: description?.actives ?? product.keyActives,
      spf: product.spf,
      ingredients: description?.ingredients ?? [],
      hasFullIngredientList: product.hasFullIngredientList,
      isMedicine: description?.isMedicine ?? false,
      conflicts: getViolatedExclusions(product, context).map(({ cause, group }) => ({
        cause,
        group,
        ingredients: findGroupIngredients(formula, group),
      })),
    };
  }
}
