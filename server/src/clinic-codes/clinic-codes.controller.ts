import { Body, Controller, Post } from '@nestjs/common';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { ATTEMPT_LIMIT_ERRORS } from '../accounts/verifications/verifications.errors.js';
import { type Analysis, analysisSchema } from '../analysis/analysis.schema.js';
import { CurrentUser, Public } from '../common/decorators/access.decorators.js';
import { type Client, RequestClient } from '../common/decorators/request-client.decorator.js';
import { LimitAuthRequests } from '../http/rate-limit.js';
import { FailsWith, Responds } from '../http/responses.decorators.js';
import {
  type ClinicCodeCheck,
  clinicCodeCheckSchema,
  type ClinicCodeRequest,
  clinicCodeRequestSchema,
  type ClinicRedemption,
  clinicRedemptionSchema,
  type ClinicSession,
  clinicSessionSchema,
  type ClinicSignUpRequest,
  clinicSignUpRequestSchema,
} from './clinic-codes.schema.js';
import { ClinicCodesService } from './clinic-codes.service.js';

const NEW_ACCOUNT_ERRORS = {
  400: ['invalid_clinic_code'],
  409: ['clinic_code_account_exists'],
  ...ATTEMPT_LIMIT_ERRORS,
};

@Controller()
@LimitAuthRequests()
export class ClinicCodesController {
  constructor(private readonly clinicCodes: ClinicCodesService) {}

  @Post('auth/clinic-code/check')
  @Public()
  @Responds(clinicCodeCheckSchema)
  @FailsWith(NEW_ACCOUNT_ERRORS)
  checkClinicCode(
    @Body({ schema: clinicCodeRequestSchema }) body: ClinicCodeRequest,
    @RequestClient() client: Client,
  ): ClinicCodeCheck {
    return this.clinicCodes.checkCode(body, client);
  }

  @Post('auth/clinic-code')
  @Public()
  @Responds(clinicSessionSchema)
  @FailsWith(NEW_ACCOUNT_ERRORS)
  signUpWithClinicCode(
    @Body({ schema: clinicSignUpRequestSchema }) body: ClinicSignUpRequest,
    @RequestClient() client: Client,
  ): Promise<ClinicSession> {
    return this.clinicCodes.signUp(body, client);
  }

  @Post('me/clinic-code')
  @Responds(analysisSchema)
  @FailsWith({
    400: ['invalid_clinic_code', 'clinic_code_phone_mismatch'],
    ...ATTEMPT_LIMIT_ERRORS,
  })
  redeemClinicCode(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: clinicRedemptionSchema }) body: ClinicRedemption,
    @RequestClient() client: Client,
  ): Analysis {
    return this.clinicCodes.redeemCode(user, body, client);
  }
}
