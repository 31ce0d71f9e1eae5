import { and, between, eq, gt, gte, inArray, lt, type SQLWrapper, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { iteratePages } from '../../database/iterate-pages.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import type { DateRange, InstantRange } from './slot-time.js';
import { blockedDays, type NewSlotRow, type SlotRow, slots } from './slots.tables.js';

/** Earliest first. */
export function iterateProfessionalSlots({ orm }: Database, professionalId: string) {
  return iteratePages<SlotRow>((lastRow, rowCount) =>
    orm
      .select()
      .from(slots)
      .where(
        and(eq(slots.professionalId, professionalId), gt(slots.startsAt, lastRow?.startsAt ?? '')),
      )
      .orderBy(slots.startsAt)
      .limit(rowCount)
      .all(),
  );
}

/** Deletes `rowCount` of the professional's slots if there are more, and returns whether it did. */
export function deleteSlotBatch(
  { orm }: Database,
  professionalId: string,
  rowCount: number,
): boolean {
  const isOwn = eq(slots.professionalId, professionalId);
  const starts = orm.select({ startsAt: slots.startsAt }).from(slots).where(isOwn);
  if (!starts.limit(1).offset(rowCount).get()) return false;
  orm.delete(slots).where(isOwn).limit(rowCount).run();
  return true;
}

const getSlotInsert = definePreparedQuery((orm) =>
  orm
    .insert(slots)
    .values({
      id: sql.placeholder('id'),
      professionalId: sql.placeholder('professionalId'),
      startsAt: sql.placeholder('startsAt'),
      minutes: sql.placeholder('minutes'),
    })
    .prepare(),
);

export function insertSlot(database: Database, row: NewSlotRow): void {
  getSlotInsert(database).run(row);
}

/** `slotIds` is a list or a subquery. Returns the number of deleted rows. */
export function deleteSlots({ orm }: Database, slotIds: string[] | SQLWrapper): number {
  return orm.delete(slots).where(inArray(slots.id, slotIds)).run().changes;
}

export function deleteFutureSlots({ orm }: Database, professionalId: string): void {
  const now = new Date().toISOString();
  orm
    .delete(slots)
    .where(and(eq(slots.professionalId, professionalId), gt(slots.startsAt, now)))
    .run();
}

export function startsWithin({ start, end }: InstantRange) {
  return and(gte(slots.startsAt, start), lt(slots.startsAt, end));
}

export function updateSlotBlocking(
  { orm }: Database,
  professionalId: string,
  { range, isBlocked }: { range: InstantRange; isBlocked: boolean },
): void {
  orm
    .update(slots)
    .set({ isBlocked })
    .where(and(eq(slots.professionalId, professionalId), startsWithin(range)))
    .run();
}

function matchBlockedDays(professionalId: string, { from, to }: DateRange) {
  return and(eq(blockedDays.professionalId, professionalId), between(blockedDays.date, from, to));
}

/** Earliest first. */
export function listBlockedDates(
  { orm }: Database,
  professionalId: string,
  range: DateRange,
): string[] {
  return orm
    .select({ date: blockedDays.date })
    .from(blockedDays)
    .where(matchBlockedDays(professionalId, range))
    .orderBy(blockedDays.date)
    .all()
    .map(({ date }) => date);
}

export function insertBlockedDays({ orm }: Database, professionalId: string, dates: string[]) {
  orm
    .insert(blockedDays)
    .values(dates.map((date) => ({ professionalId, date })))
    .onConflictDoNothing()
    .run();
}

export function deleteBlockedDays({ orm }: Database, professionalId: string, range: DateRange) {
  orm.delete(blockedDays).where(matchBlockedDays(professionalId, range)).run();
}
