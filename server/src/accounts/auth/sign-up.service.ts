import { HttpException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { Client } from '../../common/decorators/request-client.decorator.js';
import { Database } from '../../database/database.js';
import { assertDistinctPhones, GuardiansService } from '../guardians/guardians.service.js';
import { LinksService } from '../supervision/links.service.js';
import { getGuardianMode } from '../users/account-status.js';
import { ADULT_AGE, getAge, MINIMUM_AGE } from '../users/age.js';
import { findUserByPhone, insertUser } from '../users/users.queries.js';
import { UsersService } from '../users/users.service.js';
import type { UserRow } from '../users/users.tables.js';
import { SmsLimitsService } from '../verifications/sms-limits.service.js';
import { SMS_TEXTS } from '../verifications/sms-texts.js';
import { VerificationSmsService } from '../verifications/verification-sms.service.js';
import { VerificationsService } from '../verifications/verifications.service.js';
import type { PendingSignUp } from '../verifications/verifications.tables.js';
import type { Session, SignUpRequest, Verification, VerifyRequest } from './auth.schema.js';
import { LoginService } from './login.service.js';
import { hashPassword } from './password.js';
import { PasswordsService } from './passwords.service.js';
import { releaseOtherClaims } from './phone-claims.js';

/**
 * An SMS failure or limit must not withhold the session of a new account. `GET /guardian/code` then
 * reports that no code is open, and the app offers to send one.
 */
function ignoreHttpException(error: unknown): undefined {
  if (!(error instanceof HttpException)) throw error;
}

@Injectable()
export class SignUpService {
  constructor(
    private readonly database: Database,
    private readonly guardians: GuardiansService,
    private readonly links: LinksService,
    private readonly login: LoginService,
    private readonly passwords: PasswordsService,
    private readonly sms: VerificationSmsService,
    private readonly smsLimits: SmsLimitsService,
    private readonly users: UsersService,
    private readonly verifications: VerificationsService,
  ) {}

  async signUp(request: SignUpRequest, client: Client): Promise<Verification> {
    const { phone, birthDate } = request;
    const age = getAge(birthDate);
    if (age < MINIMUM_AGE) {
      throw new UnprocessableEntityException(`birthDate: the minimum age is ${MINIMUM_AGE}.`, {
        errorCode: 'under_minimum_age',
      });
    }
    this.smsLimits.assertCountryAllowed(phone);
    const guardian = age < ADULT_AGE ? request.guardian : undefined;
    if (guardian) assertDistinctPhones(phone, guardian.phone);
    if (guardian && getGuardianMode(age) === 'supervision') {
      this.smsLimits.assertCountryAllowed(guardian.phone);
    }

    // Hashed for a registered phone too, so that both responses take the same time.
    const passwordHash = await hashPassword(request.password);
    const now = new Date().toISOString();
    const pendingSignUp = { passwordHash, birthDate, consentAt: now, disclaimerAt: now, guardian };
    const texts = SMS_TEXTS[client.language];
    const verification = this.verifications.createVerification({
      purpose: 'sign_up',
      phone,
      requester: client.address,
      ...(findUserByPhone(this.database, phone)?.phoneVerifiedAt
        ? { message: { notice: texts.alreadyRegisteredNotice } }
        : { message: { renderCode: texts.renderSignUpCode }, pendingSignUp }),
    });
    await this.sms.sendVerification(verification);
    return { verificationId: verification.id };
  }

  async verifyPhone({ verificationId, code }: VerifyRequest, client: Client): Promise<Session> {
    const { phone, pendingSignUp } = this.verifications.checkCode(
      'sign_up',
      { id: verificationId },
      code,
    );
    if (!pendingSignUp) throw new Error('A sign_up verification with a code has no pendingSignUp.');

    const { session, guardianCode } = this.database.runTransaction(() => {
      const user = this.saveUser(phone, pendingSignUp);
      const guardianCode = this.saveGuardian(user, pendingSignUp, client);
      return { guardianCode, session: this.login.startSession(user, client) };
    });
    if (guardianCode) await this.sms.sendVerification(guardianCode).catch(ignoreHttpException);
    return session;
  }

  /** The phone and the birth date of an unverified account prove its identity, as in a reset. */
  private saveUser(phone: string, { guardian: _guardian, ...columns }: PendingSignUp): UserRow {
    const claimant = findUserByPhone(this.database, phone);
    if (claimant?.phoneVerifiedAt === null && claimant.birthDate === columns.birthDate) {
      this.passwords.recoverAccount(claimant, phone, columns.passwordHash);
      return claimant;
    }
    releaseOtherClaims(this.database, phone);
    const phoneVerifiedAt = new Date().toISOString();
    const user = insertUser(this.database, { ...columns, phone, phoneVerifiedAt });
    this.links.linkMinorsOfPhone(phone);
    return user;
  }

  /** Returns the guardian's code, if the account needs one. */
  private saveGuardian(user: UserRow, { guardian }: PendingSignUp, client: Client) {
    const isPending = () => this.users.getAccount(user.id).status === 'pending_guardian';
    if (!guardian || !isPending()) return undefined;
    this.guardians.saveGuardian(user, guardian);
    try {
      return isPending() ? this.guardians.createCode(user, guardian, client.language) : undefined;
    } catch (error) {
      return ignoreHttpException(error);
    }
  }
}
