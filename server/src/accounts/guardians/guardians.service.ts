import { ConflictException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { Language } from '../../common/language.js';
import { Database } from '../../database/database.js';
import { LinksService } from '../supervision/links.service.js';
import { getGuardianMode } from '../users/account-status.js';
import type { Account } from '../users/account.schema.js';
import { getAge } from '../users/age.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { replaceGuardian, updateGuardian } from '../users/guardians.queries.js';
import type { GuardianContact } from '../users/guardians.tables.js';
import { getSignInPhone } from '../users/phone-status.js';
import { UsersService } from '../users/users.service.js';
import type { UserRow } from '../users/users.tables.js';
import { SmsLimitsService } from '../verifications/sms-limits.service.js';
import { SMS_TEXTS } from '../verifications/sms-texts.js';
import {
  type UnsentVerification,
  VerificationSmsService,
} from '../verifications/verification-sms.service.js';
import {
  deleteVerifications,
  findOpenVerification,
} from '../verifications/verifications.queries.js';
import { VerificationsService } from '../verifications/verifications.service.js';
import type { GuardianCodeStatus, GuardianRequest } from './guardians.schema.js';

export function assertDistinctPhones(minorPhone: string, guardianPhone: string): void {
  if (minorPhone === guardianPhone) {
    throw new UnprocessableEntityException("The guardian's phone must differ from the minor's.", {
      errorCode: 'guardian_phone_not_distinct',
    });
  }
}

function assertPending(user: AuthenticatedUser): void {
  if (user.status !== 'pending_guardian') {
    throw new ConflictException(`The account status is ${user.status}, not pending_guardian.`, {
      errorCode: 'guardian_not_pending',
    });
  }
}

@Injectable()
export class GuardiansService {
  constructor(
    private readonly database: Database,
    private readonly links: LinksService,
    private readonly sms: VerificationSmsService,
    private readonly smsLimits: SmsLimitsService,
    private readonly users: UsersService,
    private readonly verifications: VerificationsService,
  ) {}

  async setGuardian(
    user: AuthenticatedUser,
    guardian: GuardianRequest,
    language: Language,
  ): Promise<Account> {
    assertPending(user);
    assertDistinctPhones(getSignInPhone(user), guardian.phone);
    if (getGuardianMode(user.age) === 'supervision') {
      await this.sms.sendVerification(this.createCode(user, guardian, language));
    } else {
      this.database.runTransaction(() => this.saveGuardian(user, guardian));
    }
    return this.users.getAccount(user.id);
  }

  /** Replaces the guardian and invalidates any earlier code. Does nothing for an adult. */
  saveGuardian(user: UserRow, { name, phone }: GuardianContact): void {
    const mode = getGuardianMode(getAge(user.birthDate));
    if (mode === null) return;
    const confirmedAt = mode === 'acknowledgement' ? new Date().toISOString() : null;
    deleteVerifications(this.database, 'guardian', { userId: user.id });
    replaceGuardian(this.database, { userId: user.id, name, phone, mode, confirmedAt });
  }

  /** Saves the guardian with the new code, so that a code always belongs to the saved phone. */
  createCode(user: UserRow, guardian: GuardianContact, language: Language): UnsentVerification {
    const { phone: minorPhone, guardian: savedGuardian } = this.users.getAccount(user.id);
    if (guardian.phone !== savedGuardian?.phone)
      this.smsLimits.assertCountryAllowed(guardian.phone);
    const renderCode = (code: string) =>
      SMS_TEXTS[language].renderGuardianCode(code, minorPhone.slice(-4));

    return this.database.runTransaction(() => {
      this.saveGuardian(user, guardian);
      return this.verifications.createVerification({
        purpose: 'guardian',
        phone: guardian.phone,
        userId: user.id,
        message: { renderCode },
        requester: user.id,
        senderAttempt: { kind: 'guardian_sms', subject: minorPhone },
      });
    });
  }

  getCodeStatus(userId: string): GuardianCodeStatus {
    return { isOpen: Boolean(findOpenVerification(this.database, 'guardian', { userId })) };
  }

  confirmGuardian(user: AuthenticatedUser, code: string): Account {
    assertPending(user);
    const { phone } = this.verifications.checkCode('guardian', { userId: user.id }, code);
    this.database.runTransaction(() => {
      deleteVerifications(this.database, 'guardian', { userId: user.id });
      const now = new Date().toISOString();
      updateGuardian(this.database, user.id, { confirmedAt: now, phoneVerifiedAt: now });
      this.links.linkMinorsOfPhone(phone);
    });
    return this.users.getAccount(user.id);
  }
}
