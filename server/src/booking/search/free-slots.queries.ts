import { and, eq, getTableColumns, gt, gte, isNull, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { holdsSlot } from '../appointments/current-status.queries.js';
import { appointments } from '../appointments/appointments.tables.js';
import { ALL_TIME, type InstantRange } from '../slots/slot-time.js';
import { type SlotRow, slots } from '../slots/slots.tables.js';

const now = sql.placeholder('now');

/** For `slots` joined with the appointment that holds each. */
const isFreeSlot = and(
  eq(slots.professionalId, sql.placeholder('professionalId')),
  not(slots.isBlocked),
  isNull(appointments.id),
);

const getFreeSlotsQuery = definePreparedQuery((orm) =>
  orm
    .select(getTableColumns(slots))
    .from(slots)
    .leftJoin(appointments, holdsSlot(now))
    .where(
      and(
        isFreeSlot,
        gt(slots.startsAt, sql`max(${now}, ${sql.placeholder('after')})`),
        gte(slots.startsAt, sql.placeholder('start')),
        lt(slots.startsAt, sql.placeholder('end')),
      ),
    )
    .orderBy(slots.startsAt)
    .limit(sql.placeholder('rowCount'))
    .prepare(),
);

interface FreeSlotFilter {
  range?: InstantRange;
  /** The start of the last slot of the previous page. */
  after?: string;
  rowCount: number;
}

/** The future slots that are neither held nor blocked, earliest first. */
export function listFreeSlots(
  database: Database,
  professionalId: string,
  { range = ALL_TIME, after = '', rowCount }: FreeSlotFilter,
): SlotRow[] {
  const parameters = { professionalId, now: new Date().toISOString(), after, rowCount, ...range };
  return getFreeSlotsQuery(database).all(parameters);
}

const getFreeStartsQuery = definePreparedQuery((orm) =>
  orm
    .select({ startsAt: slots.startsAt })
    .from(slots)
    .leftJoin(appointments, holdsSlot(now))
    .where(and(isFreeSlot, gt(slots.startsAt, now)))
    .orderBy(slots.startsAt)
    .prepare(),
);

/** The start of every free slot, earliest first. An agenda can have thousands. */
export function listFreeStarts(database: Database, professionalId: string) {
  return getFreeStartsQuery(database).all({ professionalId, now: new Date().toISOString() });
}
