import {
  ConflictException,
  ForbiddenException,
  Injectable,
  NotFoundException,
  type OnModuleInit,
} from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { ANALYSIS_CONSENT_REVOKED } from '../../accounts/users/users.events.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { Reapplies } from '../../database/revocations/revocation.js';
import { findOwnProfessional } from '../professionals/professional-access.js';
import { changeStatus } from './appointment-changes.js';
import {
  clearSharedAnalyses,
  findAppointment,
  listExpiredAppointments,
  updateAppointment,
} from './appointments.queries.js';
import {
  type Appointment,
  type StatusChange,
  toAppointment,
  toOwnAppointment,
} from './appointments.schema.js';
import type { AppointmentRow } from './appointments.tables.js';
import { SHARING_WITHDRAWAL } from './sharing.js';
import { findTransitionError, type Party } from './transitions.js';

const EXPIRY_INTERVAL_MS = 10_000;

/** Limits how long one run holds the event loop. */
const EXPIRY_BATCH_SIZE = 50;

@Injectable()
export class AppointmentsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
  ) {}

  onModuleInit(): void {
    this.events.on(ANALYSIS_CONSENT_REVOKED, (userId: string) =>
      clearSharedAnalyses(this.database, userId),
    );
  }

  /** Stores the status that reads already derive, and notifies each patient. */
  @Job({ intervalMs: EXPIRY_INTERVAL_MS })
  declineExpiredAppointments(): void {
    // Most runs find none, and then take no write lock.
    if (listExpiredAppointments(this.database, 1).length === 0) return;
    this.database.runTransaction(() => {
      for (const row of listExpiredAppointments(this.database, EXPIRY_BATCH_SIZE)) {
        changeStatus(this.database, row, { status: 'declined', party: 'professional' });
      }
    });
  }

  changeAppointmentStatus(
    user: UserRow,
    id: string,
    { status, startsAt }: StatusChange,
  ): Appointment {
    return this.database.runTransaction(() => {
      const { row, party } = this.getAppointmentOfParty(user, id);
      if (startsAt !== undefined && Date.parse(startsAt) !== Date.parse(row.startsAt)) {
        throw new ConflictException(`The appointment was moved to ${row.startsAt}.`, {
          errorCode: 'invalid_transition',
        });
      }
      const { hasStarted } = toAppointment(row);
      const errorCode = findTransitionError({ from: row.status, to: status, party, hasStarted });
      if (errorCode) {
        const Exception =
          errorCode === 'professional_only' ? ForbiddenException : ConflictException;
        const message = `The ${party} cannot change this ${row.status} appointment to ${status}.`;
        throw new Exception(message, { errorCode });
      }

      const changedRow = changeStatus(this.database, row, { status, party });
      return party === 'patient' ? toOwnAppointment(changedRow) : toAppointment(changedRow);
    });
  }

  @Reapplies(SHARING_WITHDRAWAL)
  endSharing(_patientId: string, id: string): void {
    updateAppointment(this.database, id, {
      sharedAnalysisId: null,
      sharesContext: false,
      requestedAnalysisId: null,
    });
  }

  private getAppointmentOfParty(user: UserRow, id: string): { row: AppointmentRow; party: Party } {
    const row = findAppointment(this.database, id);
    if (row?.patientId === user.id) return { row, party: 'patient' };
    const professional = findOwnProfessional(this.database, user);
    if (professional && row?.professionalId === professional.id && !row.isWithheld) {
      return { row, party: 'professional' };
    }
    throw new NotFoundException(`The user has no appointment with the id ${id}.`);
  }
}
