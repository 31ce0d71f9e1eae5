import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { ACKNOWLEDGEMENT_AGE } from '../../accounts/users/account-status.js';
import { getLatestBirthDate } from '../../accounts/users/age.js';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { moveAppointment, queueAppointmentSms } from './appointment-changes.js';
import {
  deleteAppointment,
  findAppointment,
  listExpiredRequests,
  listRequestsOfPatientsBornBy,
  updateAppointment,
} from './appointments.queries.js';
import type { Decision } from './appointments.schema.js';
import type { AppointmentRow } from './appointments.tables.js';
import { findApprovalRequest, NO_REQUEST, recordAppointmentEvent } from './approval-requests.js';
import type { Sharing } from './sharing.js';

const INTERVAL_MS = 10_000;

/** Limits how long one run holds the event loop. */
const BATCH_SIZE = 50;

/** Ends the requests that await a guardian: by a decision, by expiry, or on the 16th birthday. */
@Injectable()
export class ApprovalsService {
  constructor(private readonly database: Database) {}

  /** The caller has checked that the decision is the guardian's. */
  decideRequest(minorId: string, appointmentId: string, decision: Decision): void {
    const row = findAppointment(this.database, appointmentId);
    if (row?.patientId !== minorId) {
      throw new NotFoundException(`The minor has no appointment with the id ${appointmentId}.`);
    }
    if (!findApprovalRequest(row) || Date.parse(decision.startsAt) !== Date.parse(row.startsAt)) {
      throw new ConflictException(
        'The request was decided, changed or withdrawn, or has expired.',
        {
          errorCode: 'request_changed',
        },
      );
    }
    const isApproved = decision.isApproved && (row.isWithheld || decision.shareAnalysis);
    if (isApproved) this.approveRequest(row, decision);
    else this.declineRequest(row);

    const subject = row.isWithheld ? 'request' : 'sharing';
    recordAppointmentEvent(
      this.database,
      `${subject}_${isApproved ? 'approved' : 'declined'}`,
      row,
    );
    const omitsSharing = row.isWithheld && row.requestedAnalysisId && !decision.shareAnalysis;
    if (isApproved && omitsSharing) recordAppointmentEvent(this.database, 'sharing_declined', row);
  }

  /** Stores the expiry that reads already derive, and notifies the minor. */
  expireRequest(row: AppointmentRow): void {
    this.declineRequest(row);
    // A withdrawn consent or a deleted analysis may have left nothing to decide.
    if (row.isWithheld || row.requestedAnalysisId !== null) {
      recordAppointmentEvent(this.database, 'request_expired', row);
    }
  }

  @Job({ intervalMs: INTERVAL_MS })
  expireApprovalRequests(): void {
    // Most runs find none, and then take no write lock.
    if (listExpiredRequests(this.database, 1).length === 0) return;
    this.database.runTransaction(() => {
      for (const row of listExpiredRequests(this.database, BATCH_SIZE)) this.expireRequest(row);
    });
  }

  /** From 16 a request needs no approval, so it goes on as the minor made it. */
  @Job({ intervalMs: INTERVAL_MS })
  releaseOutgrownRequests(): void {
    const birthDate = getLatestBirthDate(ACKNOWLEDGEMENT_AGE);
    const listRows = () => listRequestsOfPatientsBornBy(this.database, birthDate, BATCH_SIZE);
    if (listRows().length === 0) return;
    this.database.runTransaction(() => {
      for (const row of listRows()) {
        const request = findApprovalRequest(row);
        if (request) this.approveRequest(row, request);
      }
    });
  }

  /** Shares only what the minor requested and `allowed` also names. */
  private approveRequest(row: AppointmentRow, allowed: Sharing): void {
    const replaced = row.replacedAppointmentId
      ? findAppointment(this.database, row.replacedAppointmentId)
      : undefined;
    if (replaced) {
      deleteAppointment(this.database, row.id);
      moveAppointment(this.database, replaced, row);
      return;
    }
    const sharing = allowed.shareAnalysis &&
      row.requestedAnalysisId !== null && {
        sharedAnalysisId: row.requestedAnalysisId,
        sharesContext: row.requestsContext && allowed.shareContext,
      };
    const booking = row.isWithheld && { status: 'pending' as const, isWithheld: false };
    updateAppointment(this.database, row.id, { ...NO_REQUEST, ...sharing, ...booking });
    if (booking) queueAppointmentSms(this.database, 'requested', { ...row, ...booking });
  }

  private declineRequest(row: AppointmentRow): void {
    const status = row.isWithheld ? { status: 'declined' as const } : undefined;
    updateAppointment(this.database, row.id, { ...NO_REQUEST, ...status });
  }
}
