import { and, eq, gt, gte, lt, type Placeholder, sql } from 'drizzle-orm';
import { addDaysToDate } from '../../common/dates/add-days-to-date.js';
import { toInstant } from '../../common/dates/local-time.js';
import type { Database } from '../../database/database.js';
import { appointments, holdsSlot } from '../appointments/appointments.tables.js';
import { slots } from '../professionals/professionals.tables.js';

/** Joins a slot to the appointment that holds it. */
export const holdsThisSlot = and(eq(appointments.slotId, slots.id), holdsSlot);

export const isSlotFree = sql`not exists (select 1 from ${appointments} where ${holdsThisSlot})`;

export function isSlotBookable(professionalId: string | Placeholder, now: string | Placeholder) {
  return and(eq(slots.professionalId, professionalId), gt(slots.startsAt, now), isSlotFree);
}

export function isSlotOnDate(localDate: string, timeZone: string) {
  return and(
    gte(slots.startsAt, toInstant(localDate, 0, timeZone)),
    lt(slots.startsAt, toInstant(addDaysToDate(localDate, 1), 0, timeZone)),
  );
}

/** A statement for inserting many slots: building the SQL costs more than running it. */
export function prepareSlotInsert({ orm }: Database) {
  return orm
    .insert(slots)
    .values({
      id: sql.placeholder('id'),
      professionalId: sql.placeholder('professionalId'),
      startsAt: sql.placeholder('startsAt'),
      minutes: sql.placeholder('minutes'),
    })
    .prepare();
}
