import { Injectable } from '@nestjs/common';
import { recordFamilyEvent } from '../accounts/supervision/family-events.js';
import { listRecentEvents, markEventsSeen } from '../accounts/supervision/family-events.queries.js';
import { getPhoneSuffix } from '../accounts/supervision/family-sms.js';
import { LinksService } from '../accounts/supervision/links.service.js';
import { toFamilyEvent } from '../accounts/supervision/supervision.schema.js';
import { UsageService } from '../accounts/supervision/usage.service.js';
import { getAge } from '../accounts/users/age.js';
import { hasAnalysisConsent } from '../accounts/users/analysis-consent.js';
import { listMinors } from '../accounts/users/guardians.queries.js';
import type { MinorRows } from '../accounts/users/link-status.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import type { Decision } from '../booking/appointments/appointments.schema.js';
import { ApprovalsService } from '../booking/appointments/approvals.service.js';
import type { AppointmentQuery } from '../booking/history/history.schema.js';
import { HistoryService } from '../booking/history/history.service.js';
import { Database } from '../database/database.js';
import type { Page } from '../http/pagination.js';
import type { Family, Minor, MinorAppointment } from './family.schema.js';
import { assertUnderSixteen, getMinorControls, getOwnMinor } from './minor-access.js';

/** What a guardian sees, and the guardian's answers to invitations and requests. */
@Injectable()
export class FamilyService {
  constructor(
    private readonly database: Database,
    private readonly approvals: ApprovalsService,
    private readonly history: HistoryService,
    private readonly links: LinksService,
    private readonly usage: UsageService,
  ) {}

  getFamily(account: UserRow): Family {
    const minors = listMinors(this.database, account).sort((left, right) =>
      right.user.birthDate.localeCompare(left.user.birthDate),
    );
    return {
      minors: minors.filter(({ status }) => status === 'linked').map((row) => this.toMinor(row)),
      invitations: minors
        .filter(({ status }) => status === 'offered')
        .map(({ user }) => ({ minorId: user.id, phoneSuffix: getPhoneSuffix(user) })),
      needsPhoneProof: minors.some(({ status }) => status === 'needs_phone_proof'),
    };
  }

  listAppointments(
    account: UserRow,
    minorId: string,
    query: AppointmentQuery,
  ): Page<MinorAppointment> {
    return this.history.listAppointments(getOwnMinor(this.database, account, minorId).user, query);
  }

  answerInvitation(account: UserRow, minorId: string, isAccepted: boolean): void {
    this.database.runTransaction(() => {
      getOwnMinor(this.database, account, minorId, 'offered');
      if (isAccepted) return this.links.startLink(minorId, account.id);
      this.links.endLink(minorId);
      recordFamilyEvent(this.database, minorId, { kind: 'invitation_declined' });
    });
  }

  decideRequest(
    account: UserRow,
    minorId: string,
    appointmentId: string,
    decision: Decision,
  ): void {
    this.database.runTransaction(() => {
      assertUnderSixteen(getOwnMinor(this.database, account, minorId));
      this.approvals.decideRequest(minorId, appointmentId, decision);
    });
  }

  markEventsSeen(account: UserRow, minorId: string, ids: string[]): void {
    this.database.runTransaction(() => {
      getOwnMinor(this.database, account, minorId);
      markEventsSeen(this.database, minorId, 'guardian', ids);
    });
  }

  removeLink(account: UserRow, minorId: string): void {
    this.database.runTransaction(() => {
      getOwnMinor(this.database, account, minorId);
      this.links.removeGuardian(minorId);
    });
  }

  private toMinor(minor: MinorRows): Minor {
    const { user, guardian } = minor;
    const controls = getMinorControls(minor);
    const events = listRecentEvents(this.database, user.id, guardian.linkedAt ?? undefined);
    return {
      id: user.id,
      nickname: guardian.nickname,
      phoneSuffix: getPhoneSuffix(user),
      age: getAge(user.birthDate),
      controls,
      hasAnalysisConsent: hasAnalysisConsent(user),
      usage: this.usage.getUsage(user),
      requests: controls.needsApproval ? this.history.listAppointmentsAwaitingGuardian(user) : [],
      events: events.map((row) => toFamilyEvent(row, 'guardian')),
    };
  }
}
