import { randomUUID } from 'node:crypto';
import {
  ConflictException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { toInstant, toMinuteOfDay } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { findSlotWithHolder } from '../appointments/appointments.queries.js';
import { getOwnProfessional } from '../professionals/professional-access.js';
import { expandSlotPattern } from '../slots/slot-pattern.js';
import { getEndsAt, isInFuture, type TimeSpan } from '../slots/slot-time.js';
import { deleteSlot, insertSlot, listSlotsBetween } from '../slots/slots.queries.js';
import {
  MAX_SLOT_MINUTES,
  type NewSlot,
  type Slot,
  type SlotPattern,
  type SlotPatternResult,
  toSlot,
} from '../slots/slots.schema.js';
import type { SlotRow } from '../slots/slots.tables.js';

export const MAX_DAYS_AHEAD = 180;
const MAX_PATTERN_SLOT_COUNT = 1500;

function assertWithinHorizon({ startsAt }: TimeSpan): void {
  if (startsAt <= addDays(new Date(), MAX_DAYS_AHEAD).toISOString()) return;
  throw new UnprocessableEntityException(`A slot must start within ${MAX_DAYS_AHEAD} days.`, {
    errorCode: 'slot_too_far_ahead',
  });
}

@Injectable()
export class SlotsService {
  constructor(private readonly database: Database) {}

  addSlot(user: UserRow, { date, time, minutes }: NewSlot): Slot {
    return this.database.runTransaction(() => {
      const { id, timeZone } = getOwnProfessional(this.database, user);
      const timeSpan = { startsAt: toInstant(date, toMinuteOfDay(time), timeZone), minutes };
      if (!isInFuture(timeSpan)) {
        throw new UnprocessableEntityException(`${date} ${time} has passed in ${timeZone}.`, {
          errorCode: 'slot_in_past',
        });
      }
      assertWithinHorizon(timeSpan);
      const row = this.insertUnlessOverlapping(id, timeSpan);
      if (row) return toSlot(row, timeZone);
      throw new ConflictException(`${date} ${time} overlaps an existing slot.`, {
        errorCode: 'slot_overlap',
      });
    });
  }

  /** Skips times that have passed and overlaps, so a repeated request adds nothing. */
  addSlotPattern(user: UserRow, pattern: SlotPattern): SlotPatternResult {
    return this.database.runTransaction(() => {
      const { id, timeZone } = getOwnProfessional(this.database, user);
      const starts = expandSlotPattern(pattern);
      if (starts.length === 0 || starts.length > MAX_PATTERN_SLOT_COUNT) {
        throw new UnprocessableEntityException(
          `The pattern yields ${starts.length} slots; expected 1 to ${MAX_PATTERN_SLOT_COUNT}.`,
          { errorCode: starts.length === 0 ? 'empty_pattern' : 'pattern_too_large' },
        );
      }
      const timeSpans = starts
        .map(({ date, minuteOfDay }) => toInstant(date, minuteOfDay, timeZone))
        .map((startsAt) => ({ startsAt, minutes: pattern.minutes }))
        .filter(isInFuture);
      timeSpans.forEach(assertWithinHorizon);

      let createdCount = 0;
      for (const timeSpan of timeSpans) {
        if (this.insertUnlessOverlapping(id, timeSpan)) createdCount += 1;
      }
      return { createdCount, skippedCount: timeSpans.length - createdCount };
    });
  }

  removeSlot(user: UserRow, slotId: string): void {
    this.database.runTransaction(() => {
      const professional = getOwnProfessional(this.database, user);
      const target = findSlotWithHolder(this.database, slotId);
      if (target?.professional.id !== professional.id) {
        throw new NotFoundException(`The professional has no slot with the id ${slotId}.`);
      }
      if (target.holder) {
        throw new ConflictException(`An appointment holds the slot ${slotId}.`, {
          errorCode: 'slot_taken',
        });
      }
      deleteSlot(this.database, slotId);
    });
  }

  private insertUnlessOverlapping(professionalId: string, timeSpan: TimeSpan): SlotRow | undefined {
    const neighbors = listSlotsBetween(this.database, {
      professionalId,
      after: subMinutes(timeSpan.startsAt, MAX_SLOT_MINUTES).toISOString(),
      before: getEndsAt(timeSpan),
    });
    if (neighbors.some((neighbor) => getEndsAt(neighbor) > timeSpan.startsAt)) return undefined;
    const row = { id: randomUUID(), professionalId, ...timeSpan };
    insertSlot(this.database, row);
    return row;
  }
}
