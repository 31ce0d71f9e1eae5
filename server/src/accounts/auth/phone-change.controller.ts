import { Body, Controller, Post } from '@nestjs/common';
import { AllowPendingGuardian, CurrentUser } from '../../common/decorators/access.decorators.js';
import { type Client, RequestClient } from '../../common/decorators/request-client.decorator.js';
import { LimitAuthRequests } from '../../http/rate-limit.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { type Account, accountSchema } from '../users/account.schema.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { SMS_CODE_ERROR_CODES, SMS_SEND_ERRORS } from '../verifications/verifications.errors.js';
import {
  type PhoneChangeRequest,
  phoneChangeRequestSchema,
  type Verification,
  verificationSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from './auth.schema.js';
import { PhoneChangeService } from './phone-change.service.js';

const CONFLICT_ERROR_CODES = ['phone_unchanged', 'phone_owns_listing'];

@Controller('me/phone')
@LimitAuthRequests()
export class PhoneChangeController {
  constructor(private readonly phoneChanges: PhoneChangeService) {}

  @Post()
  @AllowPendingGuardian()
  @Responds(verificationSchema)
  @FailsWith({
    ...SMS_SEND_ERRORS,
    400: ['invalid_credentials'],
    409: CONFLICT_ERROR_CODES,
    422: ['phone_country_not_supported', 'guardian_phone_not_distinct'],
    429: [...SMS_SEND_ERRORS[429], 'too_many_attempts'],
  })
  requestPhoneChange(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: phoneChangeRequestSchema }) body: PhoneChangeRequest,
    @RequestClient() client: Client,
  ): Promise<Verification> {
    return this.phoneChanges.requestChange(user, body, client);
  }

  @Post('confirm')
  @AllowPendingGuardian()
  @Responds(accountSchema)
  @FailsWith({ 400: SMS_CODE_ERROR_CODES, 409: CONFLICT_ERROR_CODES })
  confirmPhoneChange(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: verifyRequestSchema }) body: VerifyRequest,
  ): Account {
    return this.phoneChanges.confirmChange(user, body);
  }
}
