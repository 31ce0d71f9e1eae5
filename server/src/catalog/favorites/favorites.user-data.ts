import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../../accounts/users/user-data-source.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { CatalogService } from '../catalog.service.js';
import { listFavorites } from './favorites.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['favorites'] })
export class FavoritesUserData implements UserDataSource {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  exportRecords(user: UserRow) {
    const favorites = listFavorites(this.database, user.id).map((favorite) => {
      const { name, brand } = this.catalog.getProduct(favorite.productId);
      return { ...favorite, productName: name, brand };
    });
    return { favorites };
  }
}
