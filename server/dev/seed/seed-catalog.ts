import type { INestApplication } from '@nestjs/common';
import { insertFavorite } from '../../src/catalog/favorites/favorites.queries.js';
import { Database } from '../../src/database/database.js';
import { createSampleId } from '../sample-catalog/generate-sample-product.js';
import { insertSampleCatalog } from '../sample-catalog/insert-sample-catalog.js';
import type { TestUserIds } from '../test-logins.js';

const FAVORITE_SKUS = ['VC-00002', 'VC-00075', 'VC-00305', 'VC-00786'];

export function seedCatalog(app: INestApplication, userIds: TestUserIds): void {
  const database = app.get(Database);
  insertSampleCatalog(database);
  for (const sku of FAVORITE_SKUS) {
    insertFavorite(database, userIds.adultWithHistory, createSampleId(sku));
  }
}
