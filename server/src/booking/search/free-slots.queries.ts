import { and, eq, getTableColumns, gt, gte, isNull, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { holdsSlot } from '../appointments/appointments.queries.js';
import { appointments } from '../appointments/appointments.tables.js';
import { ALL_TIME, type InstantRange } from '../slots/slot-time.js';
import { type SlotRow, slots } from '../slots/slots.tables.js';

/** SQLite reads a negative limit as none. */
const NO_ROW_LIMIT = -1;

const getFreeSlotsQuery = definePreparedQuery((orm) =>
  orm
    .select(getTableColumns(slots))
    .from(slots)
    .leftJoin(appointments, holdsSlot(sql.placeholder('now')))
    .where(
      and(
        eq(slots.professionalId, sql.placeholder('professionalId')),
        gt(slots.startsAt, sql`max(${sql.placeholder('now')}, ${sql.placeholder('after')})`),
        gte(slots.startsAt, sql.placeholder('start')),
        lt(slots.startsAt, sql.placeholder('end')),
        not(slots.isBlocked),
        isNull(appointments.id),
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
  rowCount?: number;
}

/** The future slots that are neither held nor blocked, earliest first. */
export function listFreeSlots(
  database: Database,
  professionalId: string,
  { range = ALL_TIME, after = '', rowCount = NO_ROW_LIMIT }: FreeSlotFilter = {},
): SlotRow[] {
  const now = new Date().toISOString();
  return getFreeSlotsQuery(database).all({ professionalId, now, after, rowCount, ...range });
}
