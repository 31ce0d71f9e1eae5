import {
  ConflictException,
  HttpStatus,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, or } from 'drizzle-orm';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { findLatestAnalysis } from '../../analysis/analysis.queries.js';
import { Database } from '../../database/database.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { SmsOutboxService } from '../../sms/sms-outbox.service.js';
import { isListingActive } from '../professionals/professionals.queries.js';
import { professionals, slots } from '../professionals/professionals.tables.js';
import { holdsThisSlot } from '../slots/slots.queries.js';
import { declineExpiredRequests, queueMessage } from './appointment-changes.js';
import { type Appointment, type NewAppointment, toAppointment } from './appointments.schema.js';
import { type AppointmentRow, appointments } from './appointments.tables.js';

export const MAX_PENDING_REQUEST_COUNT = 5;

/** Each request sends an SMS, so cancelled ones count too. */
export const MAX_DAILY_REQUEST_COUNT = 20;

@Injectable()
export class BookingService {
  constructor(
    private readonly database: Database,
    private readonly outbox: SmsOutboxService,
  ) {}

  /** A patient who already holds the slot gets that appointment, so a retry books nothing new. */
  bookAppointment(user: UserRow, request: NewAppointment): Appointment {
    declineExpiredRequests(this.database);
    const row = this.database.runTransaction(() => this.findOrInsertAppointment(user, request));
    this.outbox.scheduleDelivery();
    return toAppointment(row);
  }

  private findOrInsertAppointment(user: UserRow, request: NewAppointment): AppointmentRow {
    const { orm } = this.database;
    const { slotId } = request;
    const target = orm
      .select({ slot: slots, listing: professionals, holder: appointments })
      .from(slots)
      .innerJoin(professionals, and(eq(professionals.id, slots.professionalId), isListingActive))
      .leftJoin(appointments, holdsThisSlot)
      .where(and(eq(slots.id, slotId), gt(slots.startsAt, new Date().toISOString())))
      .get();
    if (target?.holder?.patientId === user.id) return target.holder;
    if (!target || target.holder) {
      throw new ConflictException(`The slot ${slotId} is taken, has started or was removed.`, {
        errorCode: 'slot_unavailable',
      });
    }
    const { slot, listing } = target;
    if (listing.phone === user.phone) {
      throw new UnprocessableEntityException(`The slot ${slotId} is in the user's own listing.`, {
        errorCode: 'own_slot',
      });
    }
    this.assertWithinRequestLimits(user);

    const isSharing = request.shareAnalysis && user.analysisConsentAt !== null;
    const row = orm
      .insert(appointments)
      .values({
        slotId,
        patientId: user.id,
        professionalId: listing.id,
        status: 'pending',
        patientName: request.patientName,
        note: request.note || null,
        sharedAnalysisId: isSharing ? findLatestAnalysis(this.database, user.id)?.id : null,
        professionalName: listing.name,
        startsAt: slot.startsAt,
        minutes: slot.minutes,
        timeZone: listing.timeZone,
      })
      .returning()
      .get();
    queueMessage(this.database, 'requested', row);
    return row;
  }

  private assertWithinRequestLimits(user: UserRow): void {
    const dayAgo = subHours(new Date(), 24).toISOString();
    const requests = this.database.orm
      .select({ status: appointments.status, createdAt: appointments.createdAt })
      .from(appointments)
      .where(
        and(
          eq(appointments.patientId, user.id),
          or(eq(appointments.status, 'pending'), gt(appointments.createdAt, dayAgo)),
        ),
      )
      .orderBy(appointments.createdAt)
      .all();

    if (requests.filter(({ status }) => status === 'pending').length >= MAX_PENDING_REQUEST_COUNT) {
      throw new UnprocessableEntityException(
        `The limit of ${MAX_PENDING_REQUEST_COUNT} pending requests was reached.`,
        { errorCode: 'too_many_pending_requests' },
      );
    }
    const recentRequests = requests.filter(({ createdAt }) => createdAt > dayAgo);
    const oldestCounted = recentRequests.at(-MAX_DAILY_REQUEST_COUNT);
    if (oldestCounted) {
      throw new RetryLaterException({
        status: HttpStatus.TOO_MANY_REQUESTS,
        errorCode: 'too_many_requests',
        message: `The limit of ${MAX_DAILY_REQUEST_COUNT} booking requests in 24 h was reached.`,
        retryAfterSeconds: differenceInSeconds(addHours(oldestCounted.createdAt, 24), new Date()),
      });
    }
  }
}
