import { ConflictException, ForbiddenException, Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { getAge } from '../users/age.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { getControls } from '../users/controls.js';
import { createGuardianError } from '../users/guardian-errors.js';
import { updateGuardian } from '../users/guardians.queries.js';
import { isOfferOpen, type MinorRows } from '../users/link-status.js';
import { getSignInPhone } from '../users/phone-status.js';
import { getAccountRows } from '../users/users.queries.js';
import { SmsLimitsService } from '../verifications/sms-limits.service.js';
import { findLastExportTime, listRecentEvents, markEventsSeen } from './family-events.queries.js';
import { queueGuardianSms } from './family-sms.js';
import { LinksService } from './links.service.js';
import { type Supervision, toFamilyEvent } from './supervision.schema.js';
import { UsageService } from './usage.service.js';

function getLinkStatus({ user, guardian }: ReturnType<typeof getAccountRows>) {
  if (guardian?.guardianUserId) return 'linked';
  return guardian && isOfferOpen({ user, guardian }) ? 'offered' : 'none';
}

/** Supervision as the minor sees and changes it. */
@Injectable()
export class SupervisionService {
  constructor(
    private readonly database: Database,
    private readonly links: LinksService,
    private readonly smsLimits: SmsLimitsService,
    private readonly usage: UsageService,
  ) {}

  getSupervision(userId: string): Supervision {
    const rows = getAccountRows(this.database, userId);
    const { user, guardian } = rows;
    return {
      linkStatus: getLinkStatus(rows),
      controls: getControls(getAge(user.birthDate), guardian),
      usage: this.usage.getUsage(user),
      epochMinutesToday: this.usage.listMinutesToday(user),
      lastExportAt: findLastExportTime(this.database, userId) ?? null,
      events: listRecentEvents(this.database, userId).map((row) => toFamilyEvent(row, 'minor')),
    };
  }

  reportUsage(userId: string, epochMinutes: number[]): Supervision {
    this.database.runTransaction(() => this.usage.saveMinutes(userId, epochMinutes));
    return this.getSupervision(userId);
  }

  markEventsSeen(userId: string, ids: string[]): void {
    this.database.runTransaction(() => markEventsSeen(this.database, userId, 'minor', ids));
  }

  /** The minor's side of the acceptance. It is limited like a code, since the phone is unproved. */
  inviteGuardian(user: AuthenticatedUser): Supervision {
    return this.database.runTransaction(() => {
      const { guardian } = this.getOptionalLinkRows(user);
      if (guardian.guardianUserId !== null) {
        throw new ConflictException('The guardian is linked.', { errorCode: 'already_linked' });
      }
      this.smsLimits.assertCountryAllowed(guardian.phone);
      this.smsLimits.chargeMessage({
        pool: 'notification',
        requester: user.id,
        attempts: [
          { kind: 'sms', subject: guardian.phone },
          { kind: 'guardian_sms', subject: getSignInPhone(user) },
        ],
        // The outbox counts the message when it sends it.
        isBilled: false,
      });
      const invitedAt = new Date().toISOString();
      updateGuardian(this.database, user.id, { invitedAt });
      queueGuardianSms(this.database, { user, guardian: { ...guardian, invitedAt } }, 'invitation');
      return this.getSupervision(user.id);
    });
  }

  /** Ends the link and notifies the guardian, or withdraws an open invitation. */
  endLink(user: AuthenticatedUser): Supervision {
    return this.database.runTransaction(() => {
      const minor = this.getOptionalLinkRows(user);
      if (minor.guardian.guardianUserId) queueGuardianSms(this.database, minor, 'link_ended');
      this.links.endLink(user.id);
      return this.getSupervision(user.id);
    });
  }

  /** Only at 16 and 17 is the link the minor's choice. */
  private getOptionalLinkRows(user: AuthenticatedUser): MinorRows {
    if (user.controls.needsApproval) throw createGuardianError('The link is required under 16.');
    const { guardian } = getAccountRows(this.database, user.id);
    if (guardian) return { user, guardian };
    throw new ForbiddenException('The account has no guardian.', { errorCode: 'no_guardian' });
  }
}
