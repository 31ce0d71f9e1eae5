import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import {
  AllowPastTimeLimit,
  AllowPendingGuardian,
  CurrentUser,
} from '../../common/decorators/access.decorators.js';
import { RequestLanguage } from '../../common/decorators/request-language.decorator.js';
import type { Language } from '../../common/language.js';
import { LimitAuthRequests } from '../../http/rate-limit.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { type Account, accountSchema } from '../users/account.schema.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { SMS_CODE_ERROR_CODES, SMS_SEND_ERRORS } from '../verifications/verifications.errors.js';
import { GuardianChangeService } from './guardian-change.service.js';
import {
  type ConfirmGuardianRequest,
  confirmGuardianRequestSchema,
  type GuardianChange,
  type GuardianChangeConfirmation,
  guardianChangeConfirmationSchema,
  type GuardianChangeRequest,
  guardianChangeRequestSchema,
  guardianChangeSchema,
  type GuardianCodeStatus,
  guardianCodeStatusSchema,
  type GuardianRequest,
  guardianRequestSchema,
} from './guardians.schema.js';
import { GuardiansService } from './guardians.service.js';

@Controller('guardian')
export class GuardiansController {
  constructor(
    private readonly changes: GuardianChangeService,
    private readonly guardians: GuardiansService,
  ) {}

  /** Under supervision every call sends a new code, so this route is also the resend. */
  @Put()
  @AllowPendingGuardian()
  @LimitAuthRequests()
  @Responds(accountSchema)
  @FailsWith({
    409: ['guardian_not_pending'],
    422: ['guardian_phone_not_distinct', 'phone_country_not_supported'],
    ...SMS_SEND_ERRORS,
  })
  setGuardian(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: guardianRequestSchema }) body: GuardianRequest,
    @RequestLanguage() language: Language,
  ): Promise<Account> {
    return this.guardians.setGuardian(user, body, language);
  }

  @Get('code')
  @AllowPendingGuardian()
  @Responds(guardianCodeStatusSchema)
  getGuardianCodeStatus(@CurrentUser() user: AuthenticatedUser): GuardianCodeStatus {
    return this.guardians.getCodeStatus(user.id);
  }

  @Post('confirm')
  @AllowPendingGuardian()
  @LimitAuthRequests()
  @Responds(accountSchema)
  @FailsWith({ 400: SMS_CODE_ERROR_CODES, 409: ['guardian_not_pending'] })
  confirmGuardian(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: confirmGuardianRequestSchema }) body: ConfirmGuardianRequest,
  ): Account {
    return this.guardians.confirmGuardian(user, body.code);
  }

  /** Sends a code to the new phone, and one to the current guardian's. It is also the resend. */
  @Post('change')
  @AllowPastTimeLimit()
  @LimitAuthRequests()
  @Responds(guardianChangeSchema)
  @FailsWith({
    403: ['no_guardian'],
    422: ['guardian_phone_not_distinct', 'phone_country_not_supported'],
    ...SMS_SEND_ERRORS,
  })
  requestGuardianChange(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: guardianChangeRequestSchema }) body: GuardianChangeRequest,
    @RequestLanguage() language: Language,
  ): Promise<GuardianChange> {
    return this.changes.requestChange(user, body.phone, language);
  }

  @Post('change/confirm')
  @AllowPastTimeLimit()
  @LimitAuthRequests()
  @Responds(accountSchema)
  @FailsWith({
    400: [...SMS_CODE_ERROR_CODES, 'invalid_current_guardian_code'],
    403: ['no_guardian'],
  })
  confirmGuardianChange(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: guardianChangeConfirmationSchema }) body: GuardianChangeConfirmation,
  ): Account {
    return this.changes.confirmChange(user, body);
  }
}
