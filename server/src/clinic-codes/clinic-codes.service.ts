import { BadRequestException, ConflictException, Injectable } from '@nestjs/common';
import { LoginService } from '../accounts/auth/login.service.js';
import { hashPassword } from '../accounts/auth/password.js';
import { SignUpService } from '../accounts/auth/sign-up.service.js';
import { findUserByPhone } from '../accounts/users/users.queries.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { AttemptsService } from '../accounts/verifications/attempts.service.js';
import type { Analysis } from '../analysis/analysis.schema.js';
import { AnalysisService } from '../analysis/analysis.service.js';
import type { Language } from '../common/language.js';
import { Database } from '../database/database.js';
import { Job } from '../database/job.decorator.js';
import { type ClinicAnalysis, toAnalysisColumns } from './clinic-analysis.js';
import {
  deleteExpiredClinicCodes,
  findUnexpiredClinicCode,
  markClinicCodeUsed,
} from './clinic-codes.queries.js';
import type { ClinicCodeCheck, ClinicSession, ClinicSignUpRequest } from './clinic-codes.schema.js';
import type { ClinicCodeRow } from './clinic-codes.tables.js';

type UnusedCode = ClinicCodeRow & { analysisPayload: ClinicAnalysis };

@Injectable()
export class ClinicCodesService {
  constructor(
    private readonly database: Database,
    private readonly analyses: AnalysisService,
    private readonly attempts: AttemptsService,
    private readonly login: LoginService,
    private readonly signUpService: SignUpService,
  ) {}

  checkCode(code: string, clientAddress: string): ClinicCodeCheck {
    return { phoneSuffix: this.getCodeForNewAccount(code, clientAddress).phone.slice(-4) };
  }

  async signUp(
    request: ClinicSignUpRequest,
    clientAddress: string,
    language: Language,
  ): Promise<ClinicSession> {
    // Hashed first, so that no await separates the check of the code from its use.
    const passwordHash = await hashPassword(request.password);
    const clinicCode = this.getCodeForNewAccount(request.code, clientAddress);
    const now = new Date().toISOString();

    return this.database.runTransaction(() => {
      const user = this.signUpService.createUser({
        phone: clinicCode.phone,
        birthDate: clinicCode.birthDate,
        passwordHash,
        consentAt: now,
        disclaimerAt: now,
      });
      const analysis = this.importAnalysis(clinicCode, user.id, language);
      const session = this.login.startSession(user, language);
      return { ...session, analysis: session.user.status === 'active' ? analysis : null };
    });
  }

  redeemCode(user: UserRow, code: string, clientAddress: string, language: Language): Analysis {
    const clinicCode = this.getUnusedCode(code, clientAddress);
    if (clinicCode.phone !== user.phone) {
      this.attempts.recordAttempt('wrong_clinic_code', clientAddress);
      throw new BadRequestException("The code was issued for a phone other than the account's.", {
        errorCode: 'clinic_code_phone_mismatch',
      });
    }
    return this.database.runTransaction(() => this.importAnalysis(clinicCode, user.id, language));
  }

  @Job({ intervalMs: 60 * 60_000 })
  purgeExpiredCodes(): void {
    deleteExpiredClinicCodes(this.database);
  }

  /** Call it outside a transaction: a rollback would undo the count of a wrong code. */
  private getUnusedCode(code: string, clientAddress: string): UnusedCode {
    this.attempts.assertBelowLimit('wrong_clinic_code', clientAddress);
    const row = findUnexpiredClinicCode(this.database, code);
    if (row?.analysisPayload) return { ...row, analysisPayload: row.analysisPayload };

    this.attempts.recordAttempt('wrong_clinic_code', clientAddress);
    throw new BadRequestException('The code is unknown, expired or already used.', {
      errorCode: 'invalid_clinic_code',
    });
  }

  private getCodeForNewAccount(code: string, clientAddress: string): UnusedCode {
    const clinicCode = this.getUnusedCode(code, clientAddress);
    if (findUserByPhone(this.database, clinicCode.phone)) {
      throw new ConflictException("The code's phone has an account. Use POST /me/clinic-code.", {
        errorCode: 'clinic_code_account_exists',
      });
    }
    return clinicCode;
  }

  /** Marks the code as used and saves its analysis, dated when the code was issued. */
  private importAnalysis(clinicCode: UnusedCode, userId: string, language: Language): Analysis {
    const { codeHash, analysisPayload, createdAt } = clinicCode;
    markClinicCodeUsed(this.database, codeHash, userId);
    const columns = { ...toAnalysisColumns(analysisPayload), userId, createdAt };
    return this.analyses.describeAnalysis(this.analyses.saveAnalysis(columns), language);
  }
}
