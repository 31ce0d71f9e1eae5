import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { isInFuture } from '../slots/slot-time.js';
import { queueAppointmentSms } from './appointment-changes.js';
import { listDueReminders, updateAppointment } from './appointments.queries.js';

const INTERVAL_MS = 10_000;

/** Limits how long one run holds the event loop. */
const BATCH_SIZE = 50;

/** An SMS, because a phone's own notification misses a change made while the app is closed. */
@Injectable()
export class RemindersService {
  constructor(private readonly database: Database) {}

  @Job({ intervalMs: INTERVAL_MS })
  queueDueReminders(): void {
    // Most runs find none, and then take no write lock.
    if (listDueReminders(this.database, 1).length === 0) return;
    this.database.runTransaction(() => {
      for (const row of listDueReminders(this.database, BATCH_SIZE)) {
        updateAppointment(this.database, row.id, { remindAt: null });
        if (isInFuture(row)) queueAppointmentSms(this.database, 'reminder', row);
      }
    });
  }
}
