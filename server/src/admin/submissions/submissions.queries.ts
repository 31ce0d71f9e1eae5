import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { formSubmissions } from './submissions.tables.js';

export function findSubmission({ orm }: Database, key: string) {
  return orm.select().from(formSubmissions).where(eq(formSubmissions.key, key)).get();
}

export function insertSubmission(
  { orm }: Database,
  row: typeof formSubmissions.$inferInsert,
): void {
  orm.insert(formSubmissions).values(row).run();
}
