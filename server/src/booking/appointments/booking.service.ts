import {
  ConflictException,
  HttpStatus,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { hasAnalysisConsent } from '../../accounts/users/analysis-consent.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { findLatestAnalysis } from '../../analysis/analysis.queries.js';
import { Database } from '../../database/database.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { isInFuture } from '../slots/slot-time.js';
import { queueAppointmentSms } from './appointment-changes.js';
import {
  findSlotWithHolder,
  insertAppointment,
  listRecentAppointments,
} from './appointments.queries.js';
import { type Appointment, type NewAppointment, toAppointment } from './appointments.schema.js';
import type { AppointmentRow } from './appointments.tables.js';

export const MAX_PENDING_APPOINTMENT_COUNT = 5;

/** Each booking sends an SMS, so cancelled ones count too. */
export const MAX_DAILY_APPOINTMENT_COUNT = 20;

@Injectable()
export class BookingService {
  constructor(private readonly database: Database) {}

  /** A patient who already holds the slot gets that appointment, so a retry creates no second one. */
  bookAppointment(user: UserRow, request: NewAppointment): Appointment {
    return toAppointment(
      this.database.runTransaction(() => this.findOrInsertAppointment(user, request)),
    );
  }

  private findOrInsertAppointment(user: UserRow, request: NewAppointment): AppointmentRow {
    const { slotId } = request;
    const target = findSlotWithHolder(this.database, slotId);
    const isOffered = target?.professional.retiredAt === null && isInFuture(target.slot);
    if (isOffered && target.holder?.patientId === user.id) return target.holder;
    if (!isOffered || target.holder) {
      throw new ConflictException(`The slot ${slotId} is taken, has started or was removed.`, {
        errorCode: 'slot_unavailable',
      });
    }
    const { slot, professional } = target;
    if (professional.phone === user.phone) {
      throw new UnprocessableEntityException(`The slot ${slotId} is in the user's own agenda.`, {
        errorCode: 'own_slot',
      });
    }
    this.assertWithinBookingLimits(user);

    const isSharing = request.shareAnalysis && hasAnalysisConsent(user);
    const row = insertAppointment(this.database, {
      slotId,
      patientId: user.id,
      professionalId: professional.id,
      status: 'pending',
      patientName: request.patientName,
      note: request.note || null,
      sharedAnalysisId: isSharing ? findLatestAnalysis(this.database, user.id)?.id : null,
      professionalName: professional.name,
      startsAt: slot.startsAt,
      minutes: slot.minutes,
      timeZone: professional.timeZone,
    });
    queueAppointmentSms(this.database, 'requested', row);
    return row;
  }

  private assertWithinBookingLimits(user: UserRow): void {
    const dayAgo = subHours(new Date(), 24).toISOString();
    const rows = listRecentAppointments(this.database, user.id, dayAgo);

    if (rows.filter(({ status }) => status === 'pending').length >= MAX_PENDING_APPOINTMENT_COUNT) {
      throw new UnprocessableEntityException(
        `The limit of ${MAX_PENDING_APPOINTMENT_COUNT} pending appointments was reached.`,
        { errorCode: 'too_many_pending_requests' },
      );
    }
    const lastDayRows = rows.filter(({ createdAt }) => createdAt > dayAgo);
    const oldestCounted = lastDayRows.at(-MAX_DAILY_APPOINTMENT_COUNT);
    if (oldestCounted) {
      throw new RetryLaterException({
        status: HttpStatus.TOO_MANY_REQUESTS,
        errorCode: 'too_many_requests',
        message: `The limit of ${MAX_DAILY_APPOINTMENT_COUNT} bookings in 24 h was reached.`,
        retryAfterSeconds: differenceInSeconds(addHours(oldestCounted.createdAt, 24), new Date()),
      });
    }
  }
}
