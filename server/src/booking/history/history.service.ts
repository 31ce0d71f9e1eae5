import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import type { Language } from '../../common/language.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { appointmentCursorSchema } from '../appointments/appointments.schema.js';
import { createCalendarEvent, formatCalendarFile } from './calendar-event.js';
import { findHistoryEntry, listHistoryPage, listRequestEntries } from './history.queries.js';
import {
  type AppointmentQuery,
  type CalendarFile,
  type PatientAppointment,
  toPatientAppointment,
} from './history.schema.js';

/** A patient's appointments, each with its professional and its review. */
@Injectable()
export class HistoryService {
  constructor(private readonly database: Database) {}

  listAppointments(
    user: UserRow,
    { period, cursor, limit }: AppointmentQuery,
  ): Page<PatientAppointment> {
    const after = decodeCursor(cursor, appointmentCursorSchema);
    const rows = listHistoryPage(this.database, user.id, { period, after, rowCount: limit + 1 });
    return createPage(rows.map(toPatientAppointment), limit, ({ startsAt, id }) => [startsAt, id]);
  }

  listAppointmentsAwaitingGuardian(user: UserRow): PatientAppointment[] {
    const appointments = listRequestEntries(this.database, user.id).map(toPatientAppointment);
    return appointments.filter(({ approvalRequest }) => approvalRequest !== null);
  }

  getCalendarFile(user: UserRow, id: string, language: Language): CalendarFile {
    const entry = findHistoryEntry(this.database, user.id, id);
    if (!entry) throw new NotFoundException(`The patient has no appointment with the id ${id}.`);
    const { appointment, professional } = entry;
    if (appointment.status !== 'confirmed' || !professional) {
      throw new ConflictException(
        `The appointment is ${appointment.status}, or has no professional.`,
        {
          errorCode: 'visit_not_confirmed',
        },
      );
    }
    const event = createCalendarEvent(appointment, professional, language);
    return {
      fileName: `vico-${toLocalTime(appointment.startsAt, appointment.timeZone).localDate}.ics`,
      content: formatCalendarFile(appointment, event),
      event,
    };
  }
}
