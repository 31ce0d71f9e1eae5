import { BadRequestException, ConflictException, Injectable } from '@nestjs/common';
import { LoginService } from '../accounts/auth/login.service.js';
import { hashPassword } from '../accounts/auth/password.js';
import { deleteResetCodes } from '../accounts/auth/phone-claims.js';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { assertAnalysisAllowed } from '../accounts/users/guardian-errors.js';
import { getSignInPhone } from '../accounts/users/phone-status.js';
import { findUserByPhone, insertUser } from '../accounts/users/users.queries.js';
import { UsersService } from '../accounts/users/users.service.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { type Attempt, AttemptsService } from '../accounts/verifications/attempts.service.js';
import type { Analysis } from '../analysis/analysis.schema.js';
import { AnalysisService } from '../analysis/analysis.service.js';
import type { Client } from '../common/decorators/request-client.decorator.js';
import { Database } from '../database/database.js';
import { Job } from '../database/job.decorator.js';
import { type ClinicAnalysis, toAnalysisColumns } from './clinic-analysis.js';
import {
  deleteExpiredClinicCodes,
  findUnexpiredClinicCode,
  markClinicCodeUsed,
} from './clinic-codes.queries.js';
import type {
  ClinicCodeCheck,
  ClinicCodeRequest,
  ClinicRedemption,
  ClinicSession,
  ClinicSignUpRequest,
} from './clinic-codes.schema.js';
import type { ClinicCodeRow } from './clinic-codes.tables.js';

type UnusedCode = ClinicCodeRow & { analysisPayload: ClinicAnalysis };

function createAttempt(subject: string): Attempt {
  return { kind: 'wrong_clinic_code', subject };
}

function listAttempts({ phone }: ClinicCodeRequest, { address }: Client): Attempt[] {
  return (phone === undefined ? [address] : [address, phone]).map(createAttempt);
}

@Injectable()
export class ClinicCodesService {
  constructor(
    private readonly database: Database,
    private readonly analyses: AnalysisService,
    private readonly attempts: AttemptsService,
    private readonly login: LoginService,
    private readonly users: UsersService,
  ) {}

  checkCode(request: ClinicCodeRequest, client: Client): ClinicCodeCheck {
    return { phoneSuffix: this.getCodeForNewAccount(request, client).phone.slice(-4) };
  }

  async signUp(request: ClinicSignUpRequest, client: Client): Promise<ClinicSession> {
    // Hashed first, so that no await separates the check of the code from its use.
    const passwordHash = await hashPassword(request.password);
    const clinicCode = this.getCodeForNewAccount(request, client);
    const { phone, birthDate } = clinicCode;
    const now = new Date().toISOString();

    return this.database.runTransaction(() => {
      // A reset that was requested while the phone had no account holds no code.
      deleteResetCodes(this.database, { phone });
      const columns = { phone, birthDate, passwordHash, consentAt: now, disclaimerAt: now };
      const user = insertUser(this.database, columns);
      const analysis = this.importAnalysis(clinicCode, user, request, client);
      const session = this.login.startSession(user, client);
      return { ...session, analysis: session.user.status === 'active' ? analysis : null };
    });
  }

  redeemCode(user: AuthenticatedUser, request: ClinicRedemption, client: Client): Analysis {
    assertAnalysisAllowed(user.controls);
    const guess = { code: request.code, phone: getSignInPhone(user) };
    const clinicCode = this.getUnusedCode(guess, client);
    if (clinicCode.phone !== user.phone) {
      this.attempts.recordAttempts(listAttempts(guess, client));
      throw new BadRequestException("The code was issued for a phone other than the account's.", {
        errorCode: 'clinic_code_phone_mismatch',
      });
    }
    return this.database.runTransaction(() =>
      this.importAnalysis(clinicCode, user, request, client),
    );
  }

  @Job({ intervalMs: 60 * 60_000 })
  purgeExpiredCodes(): void {
    deleteExpiredClinicCodes(this.database);
  }

  /**
   * An address has five wrong guesses at all codes. After them, a guess must name a phone, is tested
   * only against that phone's codes, and counts against that phone's own five. Call it outside a
   * transaction: a rollback would undo the count of a wrong code.
   */
  private getUnusedCode(guess: ClinicCodeRequest, client: Client): UnusedCode {
    const { code, phone } = guess;
    const addressAttempt = createAttempt(client.address);
    const isLimitedToPhone = phone !== undefined && !this.attempts.isBelowLimit(addressAttempt);
    const limitedAttempt = isLimitedToPhone ? createAttempt(phone) : addressAttempt;
    this.attempts.assertBelowLimits([limitedAttempt]);

    const row = findUnexpiredClinicCode(this.database, code);
    if (row?.analysisPayload && (!isLimitedToPhone || row.phone === phone)) {
      return { ...row, analysisPayload: row.analysisPayload };
    }
    this.attempts.recordAttempts(isLimitedToPhone ? [limitedAttempt] : listAttempts(guess, client));
    throw new BadRequestException('The code is unknown, expired or already used.', {
      errorCode: 'invalid_clinic_code',
    });
  }

  private getCodeForNewAccount(request: ClinicCodeRequest, client: Client): UnusedCode {
    const clinicCode = this.getUnusedCode(request, client);
    if (findUserByPhone(this.database, clinicCode.phone)) {
      throw new ConflictException("The code's phone has an account. Use POST /me/clinic-code.", {
        errorCode: 'clinic_code_account_exists',
      });
    }
    return clinicCode;
  }

  /** Marks the code as used and saves its analysis, dated when the code was issued. */
  private importAnalysis(
    clinicCode: UnusedCode,
    user: UserRow,
    { analysisConsentAccepted }: ClinicRedemption,
    { language }: Client,
  ): Analysis {
    const { codeHash, analysisPayload, createdAt } = clinicCode;
    if (analysisConsentAccepted) this.users.grantAnalysisConsent(user);
    markClinicCodeUsed(this.database, codeHash, user.id);
    const columns = { ...toAnalysisColumns(analysisPayload), userId: user.id, createdAt };
    return this.analyses.describeAnalysis(this.analyses.saveAnalysis(columns), language);
  }
}
