import { Injectable, NotFoundException } from '@nestjs/common';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { countUpcomingAppointments } from '../appointments/appointments.queries.js';
import { appointmentCursorSchema, toAppointment } from '../appointments/appointments.schema.js';
import type { AppointmentRow } from '../appointments/appointments.tables.js';
import { getOwnProfessional } from '../professionals/professional-access.js';
import { type DateRange, toFutureRange, toInstantRange } from '../slots/slot-time.js';
import { listBlockedDates } from '../slots/slots.queries.js';
import { toSlot } from '../slots/slots.schema.js';
import {
  countUnheldSlots,
  findAgendaAppointment,
  listAgendaEntries,
  listAppointmentsAwaitingAction,
} from './agenda.queries.js';
import type { Agenda, AgendaAppointment, AgendaQuery, AgendaSummary } from './agenda.schema.js';
import { type ContactRows, getPatientContact } from './patient-contact.js';

function toAgendaAppointment(appointment: AppointmentRow, contact: ContactRows): AgendaAppointment {
  return { ...toAppointment(appointment), ...getPatientContact(contact) };
}

/** What a professional reads in the professional area. */
@Injectable()
export class AgendaService {
  constructor(private readonly database: Database) {}

  getAgenda(user: UserRow, { date, dayCount }: AgendaQuery): Agenda {
    const { id, timeZone } = getOwnProfessional(this.database, user);
    const dates = { from: date, to: addDaysToDate(date, dayCount - 1) };
    const rows = listAgendaEntries(this.database, id, toInstantRange(dates, timeZone));
    const entries = rows.map(({ slot, appointment, ...contact }) => ({
      slot: toSlot(slot, timeZone, appointment !== null),
      visit: appointment && toAgendaAppointment(appointment, contact),
    }));
    return { entries, blockedDates: listBlockedDates(this.database, id, dates) };
  }

  getAgendaSummary(user: UserRow, dates: DateRange): AgendaSummary {
    const { id, timeZone } = getOwnProfessional(this.database, user);
    const range = toFutureRange(dates, timeZone);
    return {
      freeSlotCount: countUnheldSlots(this.database, id, range),
      appointmentCount: countUpcomingAppointments(this.database, id, range),
      blockedDayCount: listBlockedDates(this.database, id, dates).length,
    };
  }

  getAgendaAppointment(user: UserRow, id: string): AgendaAppointment {
    const professional = getOwnProfessional(this.database, user);
    const row = findAgendaAppointment(this.database, professional.id, id);
    if (row) return toAgendaAppointment(row.appointment, row);
    throw new NotFoundException(`The agenda has no appointment with the id ${id}.`);
  }

  listAppointmentsAwaitingAction(
    user: UserRow,
    { cursor, limit }: PageQuery,
  ): Page<AgendaAppointment> {
    const professional = getOwnProfessional(this.database, user);
    const after = decodeCursor(cursor, appointmentCursorSchema);
    const rows = listAppointmentsAwaitingAction(this.database, professional.id, {
      after,
      rowCount: limit + 1,
    });
    const items = rows.map((row) => toAgendaAppointment(row.appointment, row));
    return createPage(items, limit, ({ startsAt, id }) => [startsAt, id]);
  }
}
