import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { type UserRow, users } from '../users/users.tables.js';

export function findUserByPhone({ orm }: Database, phone: string): UserRow | undefined {
  return orm.select().from(users).where(eq(users.phone, phone)).get();
}

export function updateUser({ orm }: Database, userId: string, columns: Partial<UserRow>): void {
  orm.update(users).set(columns).where(eq(users.id, userId)).run();
}
