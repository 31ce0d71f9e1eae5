import type { INestApplication } from '@nestjs/common';
import { Database } from '../../src/database/database.js';
import { seedAccounts } from './seed-accounts.js';
import { seedCatalog } from './seed-catalog.js';
import { seedClinicCode } from './seed-clinic-code.js';
import { seedHistory } from './seed-history.js';
import { seedProfessionals } from './seed-professionals.js';

function isDatabaseEmpty({ connection }: Database): boolean {
  const tableNames = connection
    .prepare<[], string>(
      `select name from pragma_table_list
       where type = 'table' and name not glob 'sqlite_*' and name not glob '__drizzle*'`,
    )
    .pluck()
    .all();
  return tableNames.every((name) => !connection.prepare(`select 1 from "${name}"`).get());
}

/** Adds the sample data and test logins, but only to a database that holds no other data. */
export async function seedDatabase(app: INestApplication): Promise<void> {
  if (!isDatabaseEmpty(app.get(Database))) return;
  const userIds = await seedAccounts(app);
  await seedCatalog(app);
  await seedClinicCode(app);
  await seedHistory(app, userIds);
  await seedProfessionals(app, userIds);
}
