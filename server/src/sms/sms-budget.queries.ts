import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { smsCounts, type SmsPool } from './sms-budget.tables.js';

export function getMessageCount({ orm }: Database, date: string, pool: SmsPool): number {
  const row = orm
    .select()
    .from(smsCounts)
    .where(and(eq(smsCounts.date, date), eq(smsCounts.pool, pool)))
    .get();
  return row?.messageCount ?? 0;
}

export function addToMessageCount(
  { orm }: Database,
  date: string,
  pool: SmsPool,
  difference: number,
): void {
  orm
    .insert(smsCounts)
    .values({ date, pool, messageCount: difference })
    .onConflictDoUpdate({
      target: [smsCounts.date, smsCounts.pool],
      set: { messageCount: sql`${smsCounts.messageCount} + ${difference}` },
    })
    .run();
}
