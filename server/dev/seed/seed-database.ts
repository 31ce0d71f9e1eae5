import type { INestApplication } from '@nestjs/common';
import { Database } from '../../src/database/database.js';
import { seedAccounts } from './seed-accounts.js';
import { seedCatalog } from './seed-catalog.js';
import { seedClinicCode } from './seed-clinic-code.js';
import { seedFamily } from './seed-family.js';
import { seedHistory } from './seed-history.js';
import { seedProfessionals } from './seed-professionals.js';
import { seedStaff } from './seed-staff.js';

/** Adds the sample data and test logins, but only to a database that holds no other data. */
export async function seedDatabase(app: INestApplication): Promise<void> {
  if (!app.get(Database).isEmpty()) return;
  const userIds = await seedAccounts(app);
  seedCatalog(app, userIds);
  await seedClinicCode(app);
  seedHistory(app, userIds);
  await seedProfessionals(app, userIds);
  seedFamily(app, userIds);
  await seedStaff(app);
}
