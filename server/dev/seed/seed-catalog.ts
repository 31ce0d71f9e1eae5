import type { INestApplication } from '@nestjs/common';
import { Database } from '../../src/database/database.js';
import { insertSampleCatalog } from '../sample-catalog/insert-sample-catalog.js';

export async function seedCatalog(app: INestApplication): Promise<void> {
  insertSampleCatalog(app.get(Database));
}
