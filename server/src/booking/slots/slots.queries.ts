import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { type SlotRow, slots } from './slots.tables.js';

export function listProfessionalSlots({ orm }: Database, professionalId: string): SlotRow[] {
  return orm.select().from(slots).where(eq(slots.professionalId, professionalId)).all();
}

const getSlotsBetweenQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(slots)
    .where(
      and(
        eq(slots.professionalId, sql.placeholder('professionalId')),
        gt(slots.startsAt, sql.placeholder('after')),
        lt(slots.startsAt, sql.placeholder('before')),
      ),
    )
    .prepare(),
);

/** The slots that start strictly between the instants `after` and `before`. */
export function listSlotsBetween(
  database: Database,
  range: { professionalId: string; after: string; before: string },
): SlotRow[] {
  return getSlotsBetweenQuery(database).all(range);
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

export function insertSlot(database: Database, row: SlotRow): void {
  getSlotInsert(database).run(row);
}

export function deleteSlot({ orm }: Database, slotId: string): void {
  orm.delete(slots).where(eq(slots.id, slotId)).run();
}

export function deleteFutureSlots({ orm }: Database, professionalId: string): void {
  const now = new Date().toISOString();
  orm
    .delete(slots)
    .where(and(eq(slots.professionalId, professionalId), gt(slots.startsAt, now)))
    .run();
}
