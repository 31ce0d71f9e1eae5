import { Body, Controller, Post, Put } from '@nestjs/common';
import {
  AllowPastTimeLimit,
  CurrentUser,
  Public,
} from '../../common/decorators/access.decorators.js';
import { type Client, RequestClient } from '../../common/decorators/request-client.decorator.js';
import { LimitAuthRequests } from '../../http/rate-limit.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import {
  ATTEMPT_LIMIT_ERRORS,
  SMS_CODE_ERROR_CODES,
  SMS_SEND_ERRORS,
} from '../verifications/verifications.errors.js';
import {
  type ChangePasswordRequest,
  changePasswordRequestSchema,
  type ConfirmResetRequest,
  confirmResetRequestSchema,
  type ResetRequest,
  resetRequestSchema,
  type ResetVerification,
  resetVerificationSchema,
  type Session,
  sessionSchema,
} from './auth.schema.js';
import { PasswordsService } from './passwords.service.js';

@Controller()
@LimitAuthRequests()
export class PasswordsController {
  constructor(private readonly passwords: PasswordsService) {}

  @Post('auth/reset')
  @Public()
  @Responds(resetVerificationSchema)
  @FailsWith(SMS_SEND_ERRORS)
  requestPasswordReset(
    @Body({ schema: resetRequestSchema }) body: ResetRequest,
    @RequestClient() client: Client,
  ): Promise<ResetVerification> {
    return this.passwords.requestReset(body.phone, client);
  }

  @Post('auth/reset/confirm')
  @Public()
  @Responds(sessionSchema)
  @FailsWith({
    400: [...SMS_CODE_ERROR_CODES, 'wrong_birth_date'],
    422: ['birth_date_required'],
    ...ATTEMPT_LIMIT_ERRORS,
  })
  confirmPasswordReset(
    @Body({ schema: confirmResetRequestSchema }) body: ConfirmResetRequest,
    @RequestClient() client: Client,
  ): Promise<Session> {
    return this.passwords.confirmReset(body, client);
  }

  @Put('me/password')
  @AllowPastTimeLimit()
  @RespondsWithNoContent()
  @FailsWith({ 400: ['invalid_credentials'], ...ATTEMPT_LIMIT_ERRORS })
  changePassword(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: changePasswordRequestSchema }) body: ChangePasswordRequest,
    @RequestClient() client: Client,
  ): Promise<void> {
    return this.passwords.changePassword(user, body, client);
  }
}
