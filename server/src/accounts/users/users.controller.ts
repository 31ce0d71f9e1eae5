import { Body, Controller, Delete, Get, Patch, Put } from '@nestjs/common';
import {
  AllowPastTimeLimit,
  AllowPendingGuardian,
  CurrentUser,
} from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { type Account, accountSchema } from './account.schema.js';
import type { AuthenticatedUser } from './authenticated-user.js';
import {
  type LanguageInput,
  languageInputSchema,
  type ProfileChanges,
  profileChangesSchema,
  type ProfileInput,
  profileInputSchema,
  type TimeZoneInput,
  timeZoneInputSchema,
} from './users.schema.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @AllowPendingGuardian()
  @Responds(accountSchema)
  getAccount(@CurrentUser() user: AuthenticatedUser): Account {
    return this.users.getAccount(user.id);
  }

  @Put('profile')
  @Responds(accountSchema)
  @FailsWith({ 422: ['unknown_city'] })
  saveProfile(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: profileInputSchema }) input: ProfileInput,
  ): Account {
    return this.users.saveProfile(user, input);
  }

  @Patch('profile')
  @AllowPastTimeLimit()
  @Responds(accountSchema)
  @FailsWith({ 404: ['not_found'], 422: ['unknown_city'] })
  updateProfile(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: profileChangesSchema }) changes: ProfileChanges,
  ): Account {
    return this.users.updateProfile(user, changes);
  }

  @Put('language')
  @AllowPastTimeLimit()
  @Responds(accountSchema)
  saveLanguage(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: languageInputSchema }) input: LanguageInput,
  ): Account {
    return this.users.saveLanguage(user.id, input.language);
  }

  @Put('time-zone')
  @AllowPendingGuardian()
  @Responds(accountSchema)
  saveTimeZone(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: timeZoneInputSchema }) input: TimeZoneInput,
  ): Account {
    return this.users.saveTimeZone(user.id, input.timeZone);
  }

  @Put('analysis-consent')
  @Responds(accountSchema)
  @FailsWith({ 403: ['guardian_required'] })
  grantAnalysisConsent(@CurrentUser() user: AuthenticatedUser): Account {
    return this.users.grantAnalysisConsent(user);
  }

  @Delete('analysis-consent')
  @AllowPastTimeLimit()
  @Responds(accountSchema)
  revokeAnalysisConsent(@CurrentUser() user: AuthenticatedUser): Account {
    return this.users.revokeAnalysisConsent(user.id);
  }
}
