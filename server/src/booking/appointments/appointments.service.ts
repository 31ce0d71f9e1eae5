import {
  ConflictException,
  ForbiddenException,
  Injectable,
  NotFoundException,
  type OnModuleInit,
} from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { Interval } from '@nestjs/schedule';
import { and, asc, desc, eq, not, sql } from 'drizzle-orm';
import { ANALYSIS_CONSENT_REVOKED } from '../../accounts/users/users.events.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { SmsOutboxService } from '../../sms/sms-outbox.service.js';
import { findOwnedListing, isListingActive } from '../professionals/professionals.queries.js';
import { professionals } from '../professionals/professionals.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import { changeStatus, declineExpiredRequests, isOpen } from './appointment-changes.js';
import {
  type Appointment,
  appointmentCursorSchema,
  type AppointmentQuery,
  type PatientAppointment,
  type StatusChange,
  toAppointment,
  toPatientAppointment,
} from './appointments.schema.js';
import { type AppointmentRow, appointments } from './appointments.tables.js';
import { findTransitionError, type Party } from './transitions.js';

const MAINTENANCE_INTERVAL_MS = 60_000;

const endsAt = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${appointments.startsAt}, ${appointments.minutes} || ' minutes')`;

@Injectable()
export class AppointmentsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly outbox: SmsOutboxService,
    private readonly events: EventEmitter2,
  ) {}

  onModuleInit(): void {
    this.events.on(ANALYSIS_CONSENT_REVOKED, (userId: string) => this.endAnalysisAccess(userId));
  }

  /** Declines expired requests, and sends their messages and those that the CLI queued. */
  @Interval(MAINTENANCE_INTERVAL_MS)
  runMaintenance(): void {
    declineExpiredRequests(this.database);
    this.outbox.scheduleDelivery();
  }

  /** Upcoming appointments come soonest first, any others latest first. */
  listAppointments(user: UserRow, query: AppointmentQuery): Page<PatientAppointment> {
    declineExpiredRequests(this.database);
    const { period, limit } = query;
    const after = decodeCursor(query.cursor, appointmentCursorSchema);
    const isUpcoming = sql`(${isOpen} and ${endsAt} > ${new Date().toISOString()})`;
    const [order, comparison] = period === 'upcoming' ? [asc, sql`>`] : [desc, sql`<`];

    const rows = this.database.orm
      .select()
      .from(appointments)
      .leftJoin(
        professionals,
        and(eq(professionals.id, appointments.professionalId), isListingActive),
      )
      .leftJoin(reviews, eq(reviews.appointmentId, appointments.id))
      .where(
        and(
          eq(appointments.patientId, user.id),
          period && (period === 'upcoming' ? isUpcoming : not(isUpcoming)),
          after &&
            sql`(${appointments.startsAt}, ${appointments.id}) ${comparison} (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(order(appointments.startsAt), order(appointments.id))
      .limit(limit + 1)
      .all();
    return createPage(rows.map(toPatientAppointment), limit, ({ startsAt, id }) => [startsAt, id]);
  }

  changeAppointmentStatus(user: UserRow, id: string, { status }: StatusChange): Appointment {
    declineExpiredRequests(this.database);
    const appointment = this.database.runTransaction(() => {
      const { row, party } = this.getAppointmentOfParty(user, id);
      const { hasStarted } = toAppointment(row);
      const errorCode = findTransitionError({ from: row.status, to: status, party, hasStarted });
      if (errorCode) {
        const Exception =
          errorCode === 'professional_only' ? ForbiddenException : ConflictException;
        const message = `The ${party} cannot change this ${row.status} appointment to ${status}.`;
        throw new Exception(message, { errorCode });
      }
      const isUnchanged = and(eq(appointments.id, id), eq(appointments.status, row.status));
      const [changedRow = row] = changeStatus(this.database, isUnchanged, { status, party });
      return toAppointment(changedRow);
    });
    this.outbox.scheduleDelivery();
    return appointment;
  }

  private getAppointmentOfParty(user: UserRow, id: string): { row: AppointmentRow; party: Party } {
    const row = this.database.orm.select().from(appointments).where(eq(appointments.id, id)).get();
    if (row?.patientId === user.id) return { row, party: 'patient' };
    const listing = findOwnedListing(this.database, user);
    if (listing && row?.professionalId === listing.id) return { row, party: 'professional' };
    throw new NotFoundException(`The user has no appointment with the id ${id}.`);
  }

  private endAnalysisAccess(patientId: string): void {
    this.database.orm
      .update(appointments)
      .set({ sharedAnalysisId: null })
      .where(eq(appointments.patientId, patientId))
      .run();
  }
}
