import { Injectable } from '@nestjs/common';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { appointmentCursorSchema } from '../appointments/appointments.schema.js';
import { listHistoryPage } from './history.queries.js';
import {
  type AppointmentQuery,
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
}
