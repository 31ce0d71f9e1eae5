import { randomUUID } from 'node:crypto';
import {
  ConflictException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { toMinuteOfDay } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { findSlotWithHolder } from '../appointments/appointments.queries.js';
import { getOwnProfessional } from '../professionals/professional-access.js';
import { toFutureRange } from '../slots/slot-time.js';
import { deleteSlots, insertSlot } from '../slots/slots.queries.js';
import {
  MAX_SLOT_MINUTES,
  type NewSlot,
  type Slot,
  type SlotPattern,
  type SlotPatternResult,
  type SlotRemoval,
  type SlotRemovalResult,
  toSlot,
} from '../slots/slots.schema.js';
import type { NewSlotRow } from '../slots/slots.tables.js';
import { selectUnheldSlotIds } from './agenda.queries.js';
import { type PlannedSlot, planPattern, planSlots, summarizePlan } from './slot-plan.js';

@Injectable()
export class SlotsService {
  constructor(private readonly database: Database) {}

  addSlot(user: UserRow, { date, time, minutes }: NewSlot): Slot {
    return this.database.runTransaction(() => {
      const professional = getOwnProfessional(this.database, user);
      const starts = [{ date, minuteOfDay: toMinuteOfDay(time) }];
      const plan = planSlots(this.database, professional, starts, minutes);
      const [row] = this.insertPlannedSlots(professional.id, plan);
      if (row) return toSlot(row, professional.timeZone);

      if (plan[0]?.conflict === 'past') {
        throw new UnprocessableEntityException(`${date} ${time} has passed.`, {
          errorCode: 'slot_in_past',
        });
      }
      throw plan[0]?.conflict === 'blocked'
        ? new ConflictException(`${date} is blocked.`, { errorCode: 'day_blocked' })
        : new ConflictException(`${date} ${time} overlaps a slot.`, { errorCode: 'slot_overlap' });
    });
  }

  previewSlotPattern(user: UserRow, pattern: SlotPattern): SlotPatternResult {
    const professional = getOwnProfessional(this.database, user);
    return summarizePlan(planPattern(this.database, professional, pattern));
  }

  /** Skips every slot that has a conflict, so a repeated request adds nothing. */
  addSlotPattern(user: UserRow, pattern: SlotPattern): SlotPatternResult {
    return this.database.runTransaction(() => {
      const professional = getOwnProfessional(this.database, user);
      const plan = planPattern(this.database, professional, pattern);
      this.insertPlannedSlots(professional.id, plan);
      return summarizePlan(plan);
    });
  }

  removeSlot(user: UserRow, slotId: string): void {
    this.database.runTransaction(() => {
      const professional = getOwnProfessional(this.database, user);
      const target = findSlotWithHolder(this.database, slotId);
      if (target?.professional.id !== professional.id) {
        throw new NotFoundException(`The professional has no slot with the id ${slotId}.`);
      }
      if (target.holder && !target.holder.isWithheld) {
        throw new ConflictException(`An appointment holds the slot ${slotId}.`, {
          errorCode: 'slot_taken',
        });
      }
      deleteSlots(this.database, [slotId]);
    });
  }

  /** Keeps the slots that an appointment holds. */
  removeFreeSlots(user: UserRow, removal: SlotRemoval): SlotRemovalResult {
    return this.database.runTransaction(() => {
      const { id, timeZone } = getOwnProfessional(this.database, user);
      const selection = 'slotIds' in removal ? removal.slotIds : toFutureRange(removal, timeZone);
      const slotIds = selectUnheldSlotIds(this.database, id, selection);
      return { removedCount: deleteSlots(this.database, slotIds) };
    });
  }

  private insertPlannedSlots(professionalId: string, plan: PlannedSlot[]): NewSlotRow[] {
    // A free slot that has started can no longer be booked, and a new slot may overlap it.
    const now = new Date();
    const started = {
      start: subMinutes(now, MAX_SLOT_MINUTES).toISOString(),
      end: now.toISOString(),
    };
    deleteSlots(this.database, selectUnheldSlotIds(this.database, professionalId, started));

    const rows = plan
      .filter(({ conflict }) => conflict === undefined)
      .map(({ startsAt, minutes }) => ({ id: randomUUID(), professionalId, startsAt, minutes }));
    for (const row of rows) insertSlot(this.database, row);
    return rows;
  }
}
