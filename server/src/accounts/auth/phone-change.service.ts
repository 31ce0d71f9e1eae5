import { ConflictException, Injectable } from '@nestjs/common';
import type { Client } from '../../common/decorators/request-client.decorator.js';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import { redirectMessages } from '../../sms/sms-outbox.queries.js';
import { assertDistinctPhones } from '../guardians/guardians.service.js';
import { LinksService } from '../supervision/links.service.js';
import type { Account } from '../users/account.schema.js';
import { createGuardianError } from '../users/guardian-errors.js';
import { listMinors } from '../users/guardians.queries.js';
import { getVerifiedPhone } from '../users/phone-status.js';
import { findUserByPhone, updateUser } from '../users/users.queries.js';
import { UsersService } from '../users/users.service.js';
import type { UserRow } from '../users/users.tables.js';
import { SmsLimitsService } from '../verifications/sms-limits.service.js';
import { SMS_TEXTS } from '../verifications/sms-texts.js';
import { VerificationSmsService } from '../verifications/verification-sms.service.js';
import { deleteVerifications } from '../verifications/verifications.queries.js';
import { VerificationsService } from '../verifications/verifications.service.js';
import type { PhoneChangeRequest, Verification, VerifyRequest } from './auth.schema.js';
import { LoginService } from './login.service.js';
import { deleteResetCodes, releaseOtherClaims } from './phone-claims.js';

const PHONE_CHANGE = { kind: 'phone_change', subjectTableName: 'users' };

/** Changes an account's phone, or verifies its current one, with the password and an SMS code. */
@Injectable()
export class PhoneChangeService {
  constructor(
    private readonly database: Database,
    private readonly links: LinksService,
    private readonly login: LoginService,
    private readonly sms: VerificationSmsService,
    private readonly smsLimits: SmsLimitsService,
    private readonly users: UsersService,
    private readonly verifications: VerificationsService,
  ) {}

  async requestChange(
    user: UserRow,
    { phone, password }: PhoneChangeRequest,
    client: Client,
  ): Promise<Verification> {
    if (phone !== user.phone) this.smsLimits.assertCountryAllowed(phone);
    this.assertCanChange(user, phone);
    await this.login.checkPassword(user, password, client);

    const texts = SMS_TEXTS[client.language];
    const holder = findUserByPhone(this.database, phone);
    const verification = this.verifications.createVerification({
      purpose: 'phone_change',
      phone,
      userId: user.id,
      message:
        holder?.phoneVerifiedAt && holder.id !== user.id
          ? { notice: texts.phoneTakenNotice }
          : { renderCode: texts.renderPhoneChangeCode },
      requester: user.id,
      senderAttempt: { kind: 'phone_change_sms', subject: user.id },
    });
    await this.sms.sendVerification(verification);
    return { verificationId: verification.id };
  }

  confirmChange(user: UserRow, { verificationId, code }: VerifyRequest): Account {
    const userId = user.id;
    const key = { id: verificationId, userId };
    const { phone } = this.verifications.checkCode('phone_change', key, code);
    this.assertCanChange(user, phone);

    return this.database.runTransaction(() => {
      const previousPhone = getVerifiedPhone(user);
      if (previousPhone) redirectMessages(this.database, previousPhone, phone);
      this.replacePhone(userId, { phone, phoneVerifiedAt: new Date().toISOString() });
      this.links.linkMinorsOfPhone(phone);
      return this.users.getAccount(userId);
    });
  }

  /** Reapplied, because the next holder of the previous phone could reset the password. */
  @Reapplies(PHONE_CHANGE)
  private replacePhone(userId: string, change: { phone: string; phoneVerifiedAt: string }): void {
    releaseOtherClaims(this.database, change.phone, userId);
    deleteResetCodes(this.database, { userId });
    deleteVerifications(this.database, 'phone_change', { userId });
    updateUser(this.database, userId, { ...change, displacedPhone: null });
    this.links.carryLinks(userId, change);
    recordRevocation(this.database, PHONE_CHANGE, userId, change);
  }

  private assertCanChange(user: UserRow, phone: string): void {
    const { role, status, phoneStatus, guardian } = this.users.getAccount(user.id);
    // A clinic may have given the guardian's phone, which the guardian step would then reject.
    if (status === 'pending_guardian' && phoneStatus === 'verified') {
      throw createGuardianError('A pending_guardian account can replace only an unverified phone.');
    }
    if (guardian) assertDistinctPhones(phone, guardian.phone);
    if (phone === getVerifiedPhone(user)) {
      if (listMinors(this.database, user, 'needs_phone_proof').length > 0) return;
      throw new ConflictException("phone: is already the account's verified phone.", {
        errorCode: 'phone_unchanged',
      });
    }
    // The professional's record would stay with the old phone, and pass to its next holder.
    if (role === 'professional') {
      throw new ConflictException('The phone identifies an active professional.', {
        errorCode: 'phone_owns_listing',
      });
    }
  }
}
