import { setImmediate } from 'node:timers/promises';
import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { listDates } from '../../common/dates/calendar-date.js';
import { Database } from '../../database/database.js';
import {
  CANCELLATION_BATCH_SIZE,
  cancelUpcomingAppointments,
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

  /**
   * Also blocks the slots that are held, so that a later cancellation does not offer them again.
   * One batch of cancellations commits with the block, and any further batches follow it.
   */
  async blockDays(user: UserRow, { cancelAppointments, ...dates }: NewBlock): Promise<BlockResult> {
    const { id, timeZone } = getOwnProfessional(this.database, user);
    if (dates.from > getLastSlotDate(timeZone)) {
      throw new UnprocessableEntityException(`The agenda does not reach ${dates.from} yet.`, {
        errorCode: 'slot_too_far_ahead',
      });
    }
    const range = toInstantRange(dates, timeZone);
    const batch = { range, isWithheld: false, rowCount: CANCELLATION_BATCH_SIZE };
    const cancelBatch = () => cancelUpcomingAppointments(this.database, 'professional', id, batch);

    let lastBatchSize = this.database.runTransaction(() => {
      insertBlockedDays(this.database, id, listDates(dates.from, dates.to));
      updateSlotBlocking(this.database, id, { range, isBlocked: true });
      // The professional cannot see a request that awaits a guardian, so cannot choose to keep it.
      cancelUpcomingAppointments(this.database, 'professional', id, { range, isWithheld: true });
      return cancelAppointments ? cancelBatch() : 0;
    });
    let cancelledCount = lastBatchSize;
    while (lastBatchSize === CANCELLATION_BATCH_SIZE) {
      await setImmediate();
      lastBatchSize = await this.database.runWhenWritable(cancelBatch);
      cancelledCount += lastBatchSize;
    }
    return { cancelledCount, keptCount: countUpcomingAppointments(this.database, id, range) };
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
