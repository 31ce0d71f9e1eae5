import { randomUUID } from 'node:crypto';
import {
  ConflictException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { getEndsAt, type Period, toInstant, toMinuteOfDay } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { getActiveListing, getOwnedListing } from '../professionals/professionals.queries.js';
import { type SlotRow, slots } from '../professionals/professionals.tables.js';
import { expandSlotPattern } from '../slots/slot-pattern.js';
import {
  isSlotBookable,
  isSlotFree,
  isSlotOnDate,
  prepareSlotInsert,
} from '../slots/slots.queries.js';
import {
  MAX_SLOT_MINUTES,
  type NewSlot,
  type Slot,
  type SlotPattern,
  type SlotPatternResult,
  type SlotQuery,
  toSlot,
} from '../slots/slots.schema.js';

export const MAX_DAYS_AHEAD = 180;
const MAX_PATTERN_SLOT_COUNT = 1500;

function isInFuture({ startsAt }: Period): boolean {
  return startsAt > new Date().toISOString();
}

function assertWithinHorizon({ startsAt }: Period): void {
  if (startsAt <= addDays(new Date(), MAX_DAYS_AHEAD).toISOString()) return;
  throw new UnprocessableEntityException(`A slot must start within ${MAX_DAYS_AHEAD} days.`, {
    errorCode: 'slot_too_far_ahead',
  });
}

@Injectable()
export class SlotsService {
  // Prepared once, because a weekly pattern runs them for each of its slots.
  private readonly neighborsQuery;
  private readonly insertQuery;

  constructor(private readonly database: Database) {
    this.neighborsQuery = database.orm
      .select()
      .from(slots)
      .where(
        and(
          eq(slots.professionalId, sql.placeholder('professionalId')),
          gt(slots.startsAt, sql.placeholder('after')),
          lt(slots.startsAt, sql.placeholder('before')),
        ),
      )
      .prepare();
    this.insertQuery = prepareSlotInsert(database);
  }

  listFreeSlots(professionalId: string, { date, cursor, limit }: SlotQuery): Page<Slot> {
    const { timeZone } = getActiveListing(this.database, professionalId);
    const [after] = decodeCursor(cursor, z.tuple([z.string()])) ?? [''];
    const rows = this.database.orm
      .select()
      .from(slots)
      .where(
        and(
          date === undefined ? undefined : isSlotOnDate(date, timeZone),
          isSlotBookable(professionalId, new Date().toISOString()),
          gt(slots.startsAt, after),
        ),
      )
      .orderBy(slots.startsAt)
      .limit(limit + 1)
      .all();
    const freeSlots = rows.map((row) => toSlot(row, timeZone));
    return createPage(freeSlots, limit, (slot) => [slot.startsAt]);
  }

  addSlot(user: UserRow, { date, time, minutes }: NewSlot): Slot {
    return this.database.runTransaction(() => {
      const { id, timeZone } = getOwnedListing(this.database, user);
      const period = { startsAt: toInstant(date, toMinuteOfDay(time), timeZone), minutes };
      if (!isInFuture(period)) {
        throw new UnprocessableEntityException(`${date} ${time} has passed in ${timeZone}.`, {
          errorCode: 'slot_in_past',
        });
      }
      assertWithinHorizon(period);
      const row = this.insertUnlessOverlapping(id, period);
      if (row) return toSlot(row, timeZone);
      throw new ConflictException(`${date} ${time} overlaps an existing slot.`, {
        errorCode: 'slot_overlap',
      });
    });
  }

  /** Skips times that have passed and overlaps, so a repeated request adds nothing. */
  addSlotPattern(user: UserRow, pattern: SlotPattern): SlotPatternResult {
    return this.database.runTransaction(() => {
      const { id, timeZone } = getOwnedListing(this.database, user);
      const starts = expandSlotPattern(pattern);
      if (starts.length === 0 || starts.length > MAX_PATTERN_SLOT_COUNT) {
        throw new UnprocessableEntityException(
          `The pattern yields ${starts.length} slots; expected 1 to ${MAX_PATTERN_SLOT_COUNT}.`,
          { errorCode: starts.length === 0 ? 'empty_pattern' : 'pattern_too_large' },
        );
      }
      const periods = starts
        .map(({ date, minuteOfDay }) => toInstant(date, minuteOfDay, timeZone))
        .map((startsAt) => ({ startsAt, minutes: pattern.minutes }))
        .filter(isInFuture);
      periods.forEach(assertWithinHorizon);

      let createdCount = 0;
      for (const period of periods) {
        if (this.insertUnlessOverlapping(id, period)) createdCount += 1;
      }
      return { createdCount, skippedCount: periods.length - createdCount };
    });
  }

  removeSlot(user: UserRow, slotId: string): void {
    const { orm } = this.database;
    const listing = getOwnedListing(this.database, user);
    const isOwnSlot = and(eq(slots.id, slotId), eq(slots.professionalId, listing.id));
    if (orm.delete(slots).where(and(isOwnSlot, isSlotFree)).run().changes > 0) return;

    if (!orm.select().from(slots).where(isOwnSlot).get()) {
      throw new NotFoundException(`The listing has no slot with the id ${slotId}.`);
    }
    throw new ConflictException(`An appointment holds the slot ${slotId}.`, {
      errorCode: 'slot_taken',
    });
  }

  private insertUnlessOverlapping(professionalId: string, period: Period): SlotRow | undefined {
    const neighbors = this.neighborsQuery.all({
      professionalId,
      after: subMinutes(period.startsAt, MAX_SLOT_MINUTES).toISOString(),
      before: getEndsAt(period),
    });
    if (neighbors.some((neighbor) => getEndsAt(neighbor) > period.startsAt)) return undefined;
    const row = { id: randomUUID(), professionalId, ...period };
    this.insertQuery.run(row);
    return row;
  }
}
