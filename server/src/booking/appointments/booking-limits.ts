import { ConflictException, HttpStatus, UnprocessableEntityException } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../database/database.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { isOverlapping, type TimeSpan } from '../slots/slot-time.js';
import { listAppointmentsCreatedAfter, listOpenAppointments } from './appointments.queries.js';
import type { AppointmentRow } from './appointments.tables.js';

export const MAX_PENDING_APPOINTMENT_COUNT = 5;

/** Each sends an SMS, so cancelled appointments and their reschedules count too. */
export const MAX_DAILY_APPOINTMENT_COUNT = 20;

/** Of one appointment. Each sends an SMS. */
export const MAX_RESCHEDULE_COUNT = 5;

/** Rejects a request for `slot` that the patient's open appointments, except `movedIds`, rule out. */
export function assertCanRequestSlot(
  database: Database,
  patientId: string,
  slot: TimeSpan,
  movedIds: (string | null)[] = [],
): void {
  const rows = listOpenAppointments(database, 'patient', patientId).filter(
    ({ id }) => !movedIds.includes(id),
  );
  const overlapping = rows.find((row) => isOverlapping(row, slot));
  if (overlapping) {
    throw new ConflictException(`The slot overlaps the appointment ${overlapping.id}.`, {
      errorCode: 'appointment_overlap',
    });
  }
  if (rows.filter(({ status }) => status !== 'confirmed').length >= MAX_PENDING_APPOINTMENT_COUNT) {
    throw new UnprocessableEntityException(
      `The limit of ${MAX_PENDING_APPOINTMENT_COUNT} pending appointments was reached.`,
      { errorCode: 'too_many_pending_requests' },
    );
  }
}

export function assertWithinDailyLimit(database: Database, patientId: string): void {
  const rows = listAppointmentsCreatedAfter(
    database,
    patientId,
    subHours(new Date(), 24).toISOString(),
  );
  const requests = rows.flatMap((row) => Array<AppointmentRow>(1 + row.rescheduleCount).fill(row));
  const oldestCounted = requests.at(-MAX_DAILY_APPOINTMENT_COUNT);
  if (!oldestCounted) return;
  throw new RetryLaterException({
    status: HttpStatus.TOO_MANY_REQUESTS,
    errorCode: 'too_many_requests',
    message: `The limit of ${MAX_DAILY_APPOINTMENT_COUNT} bookings in 24 h was reached.`,
    retryAfterSeconds: differenceInSeconds(addHours(oldestCounted.createdAt, 24), new Date()),
  });
}

export function assertWithinRescheduleLimit({ rescheduleCount }: AppointmentRow): void {
  if (rescheduleCount < MAX_RESCHEDULE_COUNT) return;
  throw new UnprocessableEntityException(
    `The appointment was already rescheduled ${MAX_RESCHEDULE_COUNT} times.`,
    { errorCode: 'too_many_reschedules' },
  );
}
