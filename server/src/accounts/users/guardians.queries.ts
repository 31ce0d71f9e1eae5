import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { type GuardianRow, guardians } from './guardians.tables.js';

export function upsertGuardian({ orm }: Database, row: GuardianRow): void {
  orm
    .insert(guardians)
    .values(row)
    .onConflictDoUpdate({ target: guardians.userId, set: row })
    .run();
}

export function updateGuardian(
  { orm }: Database,
  userId: string,
  columns: Partial<GuardianRow>,
): void {
  orm.update(guardians).set(columns).where(eq(guardians.userId, userId)).run();
}
