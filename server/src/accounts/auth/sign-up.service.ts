import { HttpException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { Language } from '../../common/language.js';
import { Database } from '../../database/database.js';
import { assertDistinctPhones, GuardiansService } from '../guardians/guardians.service.js';
import { ADULT_AGE, getAge, MINIMUM_AGE } from '../users/age.js';
import { findUserByPhone, insertUser } from '../users/users.queries.js';
import type { NewUser, UserRow } from '../users/users.tables.js';
import { SMS_TEXTS } from '../verifications/sms-texts.js';
import { deleteVerifications } from '../verifications/verifications.queries.js';
import { VerificationsService } from '../verifications/verifications.service.js';
import type { Session, SignUpRequest, Verification, VerifyRequest } from './auth.schema.js';
import { LoginService } from './login.service.js';
import { hashPassword } from './password.js';

@Injectable()
export class SignUpService {
  constructor(
    private readonly database: Database,
    private readonly guardians: GuardiansService,
    private readonly login: LoginService,
    private readonly verifications: VerificationsService,
  ) {}

  async signUp(request: SignUpRequest, language: Language): Promise<Verification> {
    const { phone, birthDate } = request;
    const age = getAge(birthDate);
    if (age < MINIMUM_AGE) {
      throw new UnprocessableEntityException(`birthDate: the minimum age is ${MINIMUM_AGE}.`, {
        errorCode: 'under_minimum_age',
      });
    }
    const guardian = age < ADULT_AGE ? request.guardian : undefined;
    if (guardian) assertDistinctPhones(phone, guardian.phone);

    // Hashed for a registered phone too, so that both responses take the same time.
    const passwordHash = await hashPassword(request.password);
    const now = new Date().toISOString();
    const pendingSignUp = { passwordHash, birthDate, consentAt: now, disclaimerAt: now, guardian };
    const texts = SMS_TEXTS[language];
    const verification = this.verifications.createVerification({
      purpose: 'sign_up',
      phone,
      ...(findUserByPhone(this.database, phone)
        ? { message: { notice: texts.alreadyRegisteredNotice } }
        : { message: { renderCode: texts.renderSignUpCode }, pendingSignUp }),
    });
    await this.verifications.sendSms(verification);
    return { verificationId: verification.id };
  }

  async verifyPhone({ verificationId, code }: VerifyRequest, language: Language): Promise<Session> {
    const { phone, pendingSignUp } = this.verifications.checkCode(
      'sign_up',
      { id: verificationId },
      code,
    );
    if (!pendingSignUp) throw new Error('A sign_up verification with a code has no pendingSignUp.');
    const { guardian, ...columns } = pendingSignUp;

    const { user, session } = this.database.runTransaction(() => {
      const user = this.createUser({
        ...columns,
        phone,
        phoneVerifiedAt: new Date().toISOString(),
      });
      if (guardian) this.guardians.saveGuardian(user, guardian);
      return { user, session: this.login.startSession(user, language) };
    });
    if (guardian && session.user.status === 'pending_guardian') {
      // The account exists by now, so an SMS failure or limit must not withhold its session.
      // `GET /guardian/code` then reports that no code is open, and the app offers to send one.
      await this.guardians.sendCode(user, guardian, language).catch((error: unknown) => {
        if (!(error instanceof HttpException)) throw error;
      });
    }
    return session;
  }

  /** Inserts the account and deletes every pending sign-up of its phone. */
  createUser(columns: NewUser): UserRow {
    deleteVerifications(this.database, 'sign_up', { phone: columns.phone });
    return insertUser(this.database, columns);
  }
}
