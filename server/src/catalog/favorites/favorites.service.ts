import { ConflictException, Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { CatalogService } from '../catalog.service.js';
import { toProductCard } from '../product-fit.js';
import type { Favorites } from '../product.schema.js';
import { getSkinContext } from '../skin-context.js';
import { deleteFavorite, insertFavorite, listFavorites } from './favorites.queries.js';

/** The app loads them all at once, to mark them in every list. */
export const MAX_FAVORITE_COUNT = 200;

@Injectable()
export class FavoritesService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  listFavorites(userId: string): Favorites {
    const context = getSkinContext(this.database, userId);
    const items = listFavorites(this.database, userId).map(({ productId }) => ({
      ...toProductCard(this.catalog.getProduct(productId), context),
      priceDrop: this.catalog.findPriceDrop(productId),
    }));
    return { items };
  }

  addFavorite(userId: string, productId: string): void {
    this.database.runTransaction(() => {
      const { id } = this.catalog.getProduct(productId);
      const favorites = listFavorites(this.database, userId);
      if (favorites.some((favorite) => favorite.productId === id)) return;
      if (favorites.length >= MAX_FAVORITE_COUNT) {
        throw new ConflictException(`A user can have at most ${MAX_FAVORITE_COUNT} favorites.`, {
          errorCode: 'favorite_limit_reached',
        });
      }
      insertFavorite(this.database, userId, id);
    });
  }

  removeFavorite(userId: string, productId: string): void {
    this.database.runTransaction(() => deleteFavorite(this.database, userId, productId));
  }
}
