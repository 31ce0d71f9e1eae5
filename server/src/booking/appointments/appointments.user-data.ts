import { Injectable } from '@nestjs/common';
import { eraseStoredResponses } from '../../accounts/idempotency/idempotency.queries.js';
import { ProvidesUserData, type UserDataSource } from '../../accounts/users/user-data-source.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { findProfessionalOfUser } from '../professionals/professional-access.js';
import { deleteProfessional } from '../professionals/professionals.queries.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import { ALL_DATES } from '../slots/slot-time.js';
import {
  deleteSlotBatch,
  iterateProfessionalSlots,
  listBlockedDates,
} from '../slots/slots.queries.js';
import { CANCELLATION_BATCH_SIZE, cancelUpcomingAppointments } from './appointment-changes.js';
import {
  countUpcomingAppointments,
  iteratePartyAppointments,
  listProfessionalAccounts,
  unlinkAppointmentBatch,
} from './appointments.queries.js';

/** Covers the user both as a patient and as a professional. */
@Injectable()
@ProvidesUserData({ tableNames: ['appointments', 'professionals', 'slots', 'blocked_days'] })
export class AppointmentsUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    const professional = findProfessionalOfUser(this.database, user);
    return {
      appointments: iteratePartyAppointments(this.database, 'patient', user.id),
      ...(professional && this.exportProfessional(professional)),
    };
  }

  deleteRecords(user: UserRow): void {
    cancelUpcomingAppointments(this.database, 'patient', user.id);
    // The stored response to a professional's status change repeats the patient's name and note.
    for (const { userId } of listProfessionalAccounts(this.database, user.id)) {
      eraseStoredResponses(this.database, userId);
    }
    const professional = findProfessionalOfUser(this.database, user);
    if (!professional) return;
    cancelUpcomingAppointments(this.database, 'professional', professional.id);
    deleteProfessional(this.database, professional.id);
  }

  deleteRecordBatch(user: UserRow, rowCount: number): boolean {
    const professional = findProfessionalOfUser(this.database, user);
    if (!professional) return false;
    if (countUpcomingAppointments(this.database, professional.id) > CANCELLATION_BATCH_SIZE) {
      const batch = { rowCount: CANCELLATION_BATCH_SIZE };
      cancelUpcomingAppointments(this.database, 'professional', professional.id, batch);
      return true;
    }
    // Each of these rows changes several indexes, so their batches are smaller.
    const agendaRowCount = Math.ceil(rowCount / 4);
    return (
      deleteSlotBatch(this.database, professional.id, agendaRowCount) ||
      unlinkAppointmentBatch(this.database, professional.id, agendaRowCount)
    );
  }

  private exportProfessional(professional: ProfessionalRow) {
    return {
      listing: professional,
      listingSlots: iterateProfessionalSlots(this.database, professional.id),
      listingBlockedDates: listBlockedDates(this.database, professional.id, ALL_DATES),
      listingAppointments: this.iterateProfessionalAppointments(professional.id),
    };
  }

  /** Names and notes are the patients' data, so a professional's export omits them. */
  private *iterateProfessionalAppointments(professionalId: string) {
    const rows = iteratePartyAppointments(this.database, 'professional', professionalId);
    for (const { id, slotId, status, startsAt, minutes } of rows) {
      yield { id, slotId, status, startsAt, minutes };
    }
  }
}
