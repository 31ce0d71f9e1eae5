import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { getAge } from './age.js';
import { profiles, users } from './users.tables.js';

export function getAgeAndProfile({ orm }: Database, userId: string) {
  const row = orm
    .select({ birthDate: users.birthDate, profile: profiles })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, userId))
    .get();
  if (!row) throw new Error(`No user has the id ${userId}.`);
  return { age: getAge(row.birthDate), profile: row.profile };
}
