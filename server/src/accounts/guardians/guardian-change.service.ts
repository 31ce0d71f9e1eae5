import { BadRequestException, ForbiddenException, Injectable } from '@nestjs/common';
import type { Language } from '../../common/language.js';
import { Database } from '../../database/database.js';
import { getPhoneSuffix } from '../supervision/family-sms.js';
import { LinksService } from '../supervision/links.service.js';
import { getGuardianMode } from '../users/account-status.js';
import type { Account } from '../users/account.schema.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { replaceGuardian, updateGuardian } from '../users/guardians.queries.js';
import type { GuardianRow } from '../users/guardians.tables.js';
import { getSignInPhone } from '../users/phone-status.js';
import { getAccountRows } from '../users/users.queries.js';
import { UsersService } from '../users/users.service.js';
import { SmsLimitsService } from '../verifications/sms-limits.service.js';
import { SMS_TEXTS } from '../verifications/sms-texts.js';
import { VerificationSmsService } from '../verifications/verification-sms.service.js';
import { deleteVerifications } from '../verifications/verifications.queries.js';
import { VerificationsService } from '../verifications/verifications.service.js';
import type { GuardianChange, GuardianChangeConfirmation } from './guardians.schema.js';
import { assertDistinctPhones } from './guardians.service.js';

/** A phone that nothing has proved may be mistyped, and could then never give a code. */
function needsCurrentCode(guardian: GuardianRow, newPhone: string): boolean {
  return guardian.phoneVerifiedAt !== null && guardian.phone !== newPhone;
}

/** Replaces an active minor's guardian, or proves the same guardian's phone again. */
@Injectable()
export class GuardianChangeService {
  constructor(
    private readonly database: Database,
    private readonly links: LinksService,
    private readonly sms: VerificationSmsService,
    private readonly smsLimits: SmsLimitsService,
    private readonly users: UsersService,
    private readonly verifications: VerificationsService,
  ) {}

  async requestChange(
    user: AuthenticatedUser,
    phone: string,
    language: Language,
  ): Promise<GuardianChange> {
    const guardian = this.getGuardian(user);
    assertDistinctPhones(getSignInPhone(user), phone);
    if (phone !== guardian.phone) this.smsLimits.assertCountryAllowed(phone);
    const texts = SMS_TEXTS[language];
    const sender = { userId: user.id, requester: user.id };

    const codes = this.database.runTransaction(() => {
      this.deleteCodes(user.id);
      const newCode = this.verifications.createVerification({
        ...sender,
        purpose: 'new_guardian',
        phone,
        message: { renderCode: (code) => texts.renderGuardianCode(code, getPhoneSuffix(user)) },
        senderAttempt: { kind: 'guardian_sms', subject: getSignInPhone(user) },
      });
      if (!needsCurrentCode(guardian, phone)) return [newCode];
      const renderCode = (code: string) =>
        texts.renderGuardianChangeCode(code, getPhoneSuffix(user), phone.slice(-4));
      const currentCode = this.verifications.createVerification({
        ...sender,
        purpose: 'current_guardian',
        phone: guardian.phone,
        message: { renderCode },
      });
      return [newCode, currentCode];
    });
    await Promise.all(codes.map((code) => this.sms.sendVerification(code)));
    return { needsCurrentGuardianCode: needsCurrentCode(guardian, phone) };
  }

  confirmChange(user: AuthenticatedUser, confirmation: GuardianChangeConfirmation): Account {
    const { name, newGuardianCode, currentGuardianCode = '' } = confirmation;
    const userId = user.id;
    const guardian = this.getGuardian(user);
    const { phone } = this.verifications.checkCode('new_guardian', { userId }, newGuardianCode);
    assertDistinctPhones(getSignInPhone(user), phone);
    if (needsCurrentCode(guardian, phone)) this.checkCurrentCode(guardian, currentGuardianCode);

    return this.database.runTransaction(() => {
      const now = new Date().toISOString();
      const mode = getGuardianMode(user.age) ?? guardian.mode;
      const columns = { name, phone, mode, confirmedAt: now, phoneVerifiedAt: now };
      this.deleteCodes(userId);
      if (phone === guardian.phone) {
        updateGuardian(this.database, userId, columns);
      } else {
        this.links.eraseGuardian(userId);
        replaceGuardian(this.database, { userId, ...columns });
      }
      this.links.linkMinorsOfPhone(phone);
      return this.users.getAccount(userId);
    });
  }

  /** Has its own error code, so that a client can mark the right field. */
  private checkCurrentCode({ userId, phone }: GuardianRow, code: string): void {
    try {
      this.verifications.checkCode('current_guardian', { userId, phone }, code);
    } catch (error) {
      const isMismatch = error instanceof BadRequestException && error.errorCode === 'invalid_code';
      if (!isMismatch) throw error;
      throw new BadRequestException('currentGuardianCode: does not match.', {
        errorCode: 'invalid_current_guardian_code',
      });
    }
  }

  private deleteCodes(userId: string): void {
    deleteVerifications(this.database, 'new_guardian', { userId });
    deleteVerifications(this.database, 'current_guardian', { userId });
  }

  private getGuardian(user: AuthenticatedUser): GuardianRow {
    const { guardian } = getAccountRows(this.database, user.id);
    if (guardian) return guardian;
    throw new ForbiddenException('The account has no guardian.', { errorCode: 'no_guardian' });
  }
}
