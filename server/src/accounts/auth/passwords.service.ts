import { BadRequestException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { Client } from '../../common/decorators/request-client.decorator.js';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { LinksService } from '../supervision/links.service.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { listMinors } from '../users/guardians.queries.js';
import { findUserByPhone, getUser, updateUser } from '../users/users.queries.js';
import type { UserRow } from '../users/users.tables.js';
import { type Attempt, AttemptsService } from '../verifications/attempts.service.js';
import { SMS_TEXTS } from '../verifications/sms-texts.js';
import { VERIFICATION_RULES } from '../verifications/verification-rules.js';
import { VerificationSmsService } from '../verifications/verification-sms.service.js';
import {
  deleteVerifications,
  findOpenVerification,
  incrementWrongAttemptCount,
} from '../verifications/verifications.queries.js';
import { VerificationsService } from '../verifications/verifications.service.js';
import type { VerificationRow } from '../verifications/verifications.tables.js';
import type {
  ChangePasswordRequest,
  ConfirmResetRequest,
  ResetVerification,
  Session,
} from './auth.schema.js';
import { LoginService } from './login.service.js';
import { hashPassword } from './password.js';
import { deleteResetCodes, releaseOtherClaims } from './phone-claims.js';
import { deleteUserSessions } from './sessions.queries.js';

const RECOVERY_CODE_LENGTH = VERIFICATION_RULES.password_recovery.codeLength;

const PASSWORD_CHANGE = { kind: 'password_change', subjectTableName: 'users' };

/** Replaces a password, after an SMS code or the current password. */
@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly links: LinksService,
    private readonly login: LoginService,
    private readonly sms: VerificationSmsService,
    private readonly verifications: VerificationsService,
  ) {}

  /** Past a limit on reset codes, returns the phone's one recovery code, sending it if needed. */
  async requestReset(phone: string, client: Client): Promise<ResetVerification> {
    try {
      return await this.sendCode('password_reset', phone, client);
    } catch (error) {
      if (!(error instanceof RetryLaterException)) throw error;
    }
    const recovery = findOpenVerification(this.database, 'password_recovery', { phone });
    if (recovery) return { verificationId: recovery.id, codeLength: RECOVERY_CODE_LENGTH };
    return this.sendCode('password_recovery', phone, client);
  }

  async confirmReset(request: ConfirmResetRequest, client: Client): Promise<Session> {
    const { verificationId: id, code } = request;
    const purpose = code.length === RECOVERY_CODE_LENGTH ? 'password_recovery' : 'password_reset';
    // Hashed first, so that no await separates the check of the code from its deletion.
    const passwordHash = await hashPassword(request.password);
    const verification = this.verifications.checkCode(purpose, { id }, code);
    if (verification.userId === null) throw new Error(`A ${purpose} code has no userId.`);
    const user = getUser(this.database, verification.userId);
    if (this.needsBirthDate(user)) this.checkBirthDate(user, verification, request.birthDate);

    return this.database.runTransaction(() => {
      this.recoverAccount(user, verification.phone, passwordHash);
      return this.login.startSession(user, client);
    });
  }

  /** Gives the account to the client that has proved `phone`, and ends every earlier session. */
  recoverAccount(user: UserRow, phone: string, passwordHash: string): void {
    releaseOtherClaims(this.database, phone, user.id);
    updateUser(this.database, user.id, {
      phoneVerifiedAt: user.phoneVerifiedAt ?? new Date().toISOString(),
    });
    this.replacePassword(user.id, { passwordHash });
    this.links.linkMinorsOfPhone(phone);
  }

  async changePassword(user: AuthenticatedUser, request: ChangePasswordRequest, client: Client) {
    const passwordHash = await hashPassword(request.newPassword);
    await this.login.checkPassword(user, request.currentPassword, client);
    this.replacePassword(user.id, { passwordHash, keptTokenHash: user.sessionTokenHash });
  }

  /** Also ends every session except that of `keptTokenHash`. */
  @Reapplies(PASSWORD_CHANGE)
  private replacePassword(
    userId: string,
    change: { passwordHash: string; keptTokenHash?: string },
  ): void {
    this.database.runTransaction(() => {
      updateUser(this.database, userId, { passwordHash: change.passwordHash });
      deleteResetCodes(this.database, { userId });
      deleteVerifications(this.database, 'phone_change', { userId });
      deleteUserSessions(this.database, userId, change.keptTokenHash);
      recordRevocation(this.database, PASSWORD_CHANGE, userId, change);
    });
  }

  /** An unknown phone is counted like a known one, and receives nothing. */
  private async sendCode(
    purpose: 'password_reset' | 'password_recovery',
    phone: string,
    client: Client,
  ): Promise<ResetVerification> {
    const user = findUserByPhone(this.database, phone);
    const { renderResetCode, renderRecoveryCode } = SMS_TEXTS[client.language];
    const renderCode = purpose === 'password_reset' ? renderResetCode : renderRecoveryCode;
    const verification = this.verifications.createVerification({
      purpose,
      phone,
      userId: user?.id,
      message: user ? { renderCode } : null,
      requester: client.address,
    });
    await this.sms.sendVerification(verification);
    return { verificationId: verification.id, codeLength: VERIFICATION_RULES[purpose].codeLength };
  }

  /**
   * An SMS code alone does not prove the identity when a clinic may have mistyped the phone, and
   * must not give a guardian's minors to the number's next holder.
   */
  private needsBirthDate(user: UserRow): boolean {
    return (
      user.phoneVerifiedAt === null ||
      listMinors(this.database, user, 'linked', 'offered').length > 0
    );
  }

  private checkBirthDate(user: UserRow, verification: VerificationRow, birthDate?: string): void {
    if (birthDate === undefined) {
      throw new UnprocessableEntityException(
        'birthDate: required for an unverified phone or a guardian.',
        {
          errorCode: 'birth_date_required',
        },
      );
    }
    const attempts: Attempt[] = [{ kind: 'wrong_birth_date', subject: user.id }];
    this.attempts.assertBelowLimits(attempts);
    if (birthDate === user.birthDate) return;

    this.database.runTransaction(() => {
      this.attempts.recordAttempts(attempts);
      incrementWrongAttemptCount(this.database, verification.id);
    });
    throw new BadRequestException('birthDate: does not match the account.', {
      errorCode: 'wrong_birth_date',
    });
  }
}
