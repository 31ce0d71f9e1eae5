import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { listDates } from '../../common/dates/calendar-date.js';
import { Database } from '../../database/database.js';
import {
  cancelUpcomingAppointments,
  cancelWithheldRequests,
} from '../appointments/appointment-changes.js';
import { countUpcomingAppointments } from '../appointments/appointments.queries.js';
import { getOwnProfessional } from '../professionals/professional-access.js';
import { type DateRange, toInstantRange } from '../slots/slot-time.js';
import {
  deleteBlockedDays,
  insertBlockedDays,
  updateSlotBlocking,
} from '../slots/slots.queries.js';
import { getLastSlotDate } from '../slots/slots.schema.js';
import type { BlockResult, NewBlock } from './agenda.schema.js';

@Injectable()
export class BlockedDaysService {
  constructor(private readonly database: Database) {}

  /** Also blocks the slots that are held, so that a later cancellation does not offer them again. */
  blockDays(user: UserRow, { cancelAppointments, ...dates }: NewBlock): BlockResult {
    return this.database.runTransaction(() => {
      const { id, timeZone } = getOwnProfessional(this.database, user);
      if (dates.from > getLastSlotDate(timeZone)) {
        throw new UnprocessableEntityException(`The agenda does not reach ${dates.from} yet.`, {
          errorCode: 'slot_too_far_ahead',
        });
      }
      const range = toInstantRange(dates, timeZone);
      insertBlockedDays(this.database, id, listDates(dates.from, dates.to));
      updateSlotBlocking(this.database, id, { range, isBlocked: true });
      cancelWithheldRequests(this.database, id, range);
      const cancelledCount = cancelAppointments
        ? cancelUpcomingAppointments(this.database, 'professional', id, range)
        : 0;
      const keptCount = countUpcomingAppointments(this.database, id, range);
      return { cancelledCount, keptCount };
    });
  }

  unblockDays(user: UserRow, dates: DateRange): void {
    this.database.runTransaction(() => {
      const { id, timeZone } = getOwnProfessional(this.database, user);
      deleteBlockedDays(this.database, id, dates);
      const range = toInstantRange(dates, timeZone);
      updateSlotBlocking(this.database, id, { range, isBlocked: false });
    });
  }
}
