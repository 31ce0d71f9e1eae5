import { Injectable, NotFoundException } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, isNotNull, lte, or, sql } from 'drizzle-orm';
import { type UserRow, users } from '../../accounts/users/users.tables.js';
import { analyses } from '../../analysis/analysis.tables.js';
import { getSeverities } from '../../analysis/concerns.js';
import { addDaysToDate } from '../../common/dates/add-days-to-date.js';
import { getDistinctLocalDates, toLocalTime } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { declineExpiredRequests, isOpen } from '../appointments/appointment-changes.js';
import {
  appointmentCursorSchema,
  type SharedAnalysis,
  toAppointment,
} from '../appointments/appointments.schema.js';
import { type AppointmentRow, appointments } from '../appointments/appointments.tables.js';
import { getOwnedListing } from '../professionals/professionals.queries.js';
import { toProfessional } from '../professionals/professionals.schema.js';
import { slots } from '../professionals/professionals.tables.js';
import { holdsThisSlot, isSlotOnDate } from '../slots/slots.queries.js';
import { toSlot } from '../slots/slots.schema.js';
import type { Agenda, AgendaQuery, OwnListing, Visit } from './agenda.schema.js';
import { MAX_DAYS_AHEAD } from './slots.service.js';

const AGENDA_HISTORY_DAYS = 90;

function toVisit(appointment: AppointmentRow, patientPhone: string): Visit {
  return { ...toAppointment(appointment), patientPhone };
}

/** A slot that passed without an appointment is not on the agenda. */
function isOnAgenda(professionalId: string) {
  return and(
    eq(slots.professionalId, professionalId),
    or(isNotNull(appointments.id), gt(slots.startsAt, new Date().toISOString())),
  );
}

/** What the owner of a listing reads in the professional area. */
@Injectable()
export class AgendaService {
  constructor(private readonly database: Database) {}

  getOwnListing(user: UserRow): OwnListing {
    const listing = getOwnedListing(this.database, user);
    const historyStart = subDays(new Date(), AGENDA_HISTORY_DAYS).toISOString();
    const agendaSlots = this.database.orm
      .select({ startsAt: slots.startsAt })
      .from(slots)
      .leftJoin(appointments, holdsThisSlot)
      .where(and(gt(slots.startsAt, historyStart), isOnAgenda(listing.id)))
      .orderBy(slots.startsAt)
      .all();
    const today = toLocalTime(new Date(), listing.timeZone).localDate;
    return {
      ...toProfessional(listing),
      today,
      lastSlotDate: addDaysToDate(today, MAX_DAYS_AHEAD - 1),
      agendaDates: getDistinctLocalDates(agendaSlots, listing.timeZone),
    };
  }

  getAgenda(user: UserRow, { date }: AgendaQuery): Agenda {
    const { id, timeZone } = getOwnedListing(this.database, user);
    declineExpiredRequests(this.database);
    const rows = this.database.orm
      .select({ slot: slots, appointment: appointments, phone: users.phone })
      .from(slots)
      .leftJoin(appointments, holdsThisSlot)
      .leftJoin(users, eq(users.id, appointments.patientId))
      .where(and(isSlotOnDate(date, timeZone), isOnAgenda(id)))
      .orderBy(slots.startsAt)
      .all();
    const entries = rows.map(({ slot, appointment, phone }) => ({
      slot: toSlot(slot, timeZone, appointment !== null),
      visit: appointment && phone ? toVisit(appointment, phone) : null,
    }));
    return { entries };
  }

  /** Pending requests, and confirmed visits that have started, earliest first. */
  listVisitsAwaitingAction(user: UserRow, { cursor, limit }: PageQuery): Page<Visit> {
    const listing = getOwnedListing(this.database, user);
    declineExpiredRequests(this.database);
    const after = decodeCursor(cursor, appointmentCursorSchema);
    const now = new Date().toISOString();
    const rows = this.database.orm
      .select({ appointment: appointments, phone: users.phone })
      .from(appointments)
      .innerJoin(users, eq(users.id, appointments.patientId))
      .where(
        and(
          eq(appointments.professionalId, listing.id),
          isOpen,
          or(eq(appointments.status, 'pending'), lte(appointments.startsAt, now)),
          after && sql`(${appointments.startsAt}, ${appointments.id}) > (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(appointments.startsAt, appointments.id)
      .limit(limit + 1)
      .all();
    const visits = rows.map(({ appointment, phone }) => toVisit(appointment, phone));
    return createPage(visits, limit, ({ startsAt, id }) => [startsAt, id]);
  }

  getSharedAnalysis(user: UserRow, appointmentId: string): SharedAnalysis {
    const listing = getOwnedListing(this.database, user);
    declineExpiredRequests(this.database);
    const row = this.database.orm
      .select({ analysis: analyses })
      .from(appointments)
      .innerJoin(analyses, eq(analyses.id, appointments.sharedAnalysisId))
      .where(and(eq(appointments.id, appointmentId), eq(appointments.professionalId, listing.id)))
      .get();
    if (row) return { ...row.analysis, severities: getSeverities(row.analysis) };
    throw new NotFoundException(`The appointment ${appointmentId} shares no analysis.`, {
      errorCode: 'analysis_not_shared',
    });
  }
}
