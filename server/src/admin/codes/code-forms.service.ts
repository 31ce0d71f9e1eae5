import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { VNode } from 'preact';
import { SmsLimitsService } from '../../accounts/verifications/sms-limits.service.js';
import { Database } from '../../database/database.js';
import { CodeSmsService, type UnsentCode } from '../../operations/clinic-codes/code-sms.service.js';
import type { PageResult, Redirect } from '../http/page-result.js';
import type { FormErrors } from '../http/posted-form.js';
import { applyOnce, type Submission } from '../submissions/submissions.js';
import { getCodePath } from './code-paths.js';

/** What the forms that issue and reissue a code share. */
@Injectable()
export class CodeFormsService {
  constructor(
    private readonly database: Database,
    private readonly sms: CodeSmsService,
    private readonly smsLimits: SmsLimitsService,
  ) {}

  findCountryErrors(phone: string): FormErrors | undefined {
    try {
      this.smsLimits.assertCountryAllowed(phone);
      return undefined;
    } catch (error) {
      if (!(error instanceof UnprocessableEntityException)) throw error;
      return { phone: 'O Viço não envia SMS para este país.' };
    }
  }

  /** Runs `issueCode` once for the submission, and only then sends an SMS. */
  async issueAndSend(
    submission: Submission,
    issueCode: () => UnsentCode | Redirect | VNode,
  ): Promise<PageResult> {
    let unsentCode: UnsentCode | undefined;
    const result = applyOnce(this.database, submission, () => {
      const outcome = issueCode();
      if (!('code' in outcome)) return outcome;
      unsentCode = outcome;
      return { location: getCodePath(outcome), secret: outcome.code };
    });
    if (unsentCode) await this.sms.sendCode(unsentCode);
    return result;
  }
}
