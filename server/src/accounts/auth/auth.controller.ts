import { Body, Controller, Post } from '@nestjs/common';
import {
  AllowPendingGuardian,
  CurrentUser,
  Public,
} from '../../common/decorators/access.decorators.js';
import { RequestLanguage } from '../../common/decorators/request-language.decorator.js';
import type { Language } from '../../common/language.js';
import { LimitAuthRequests } from '../../http/rate-limit.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import {
  ATTEMPT_LIMIT_ERRORS,
  SMS_CODE_ERROR_CODES,
  SMS_SEND_ERRORS,
} from '../verifications/verifications.errors.js';
import {
  type LoginRequest,
  loginRequestSchema,
  type Session,
  sessionSchema,
  type SignUpRequest,
  signUpRequestSchema,
  type Verification,
  verificationSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from './auth.schema.js';
import { LoginService } from './login.service.js';
import { SessionsService } from './sessions.service.js';
import { SignUpService } from './sign-up.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly loginService: LoginService,
    private readonly sessionsService: SessionsService,
    private readonly signUpService: SignUpService,
  ) {}

  @Post('signup')
  @Public()
  @LimitAuthRequests()
  @Responds(verificationSchema)
  @FailsWith({ 422: ['under_minimum_age', 'guardian_phone_not_distinct'], ...SMS_SEND_ERRORS })
  signUp(
    @Body({ schema: signUpRequestSchema }) body: SignUpRequest,
    @RequestLanguage() language: Language,
  ): Promise<Verification> {
    return this.signUpService.signUp(body, language);
  }

  @Post('verify')
  @Public()
  @LimitAuthRequests()
  @Responds(sessionSchema)
  @FailsWith({ 400: SMS_CODE_ERROR_CODES })
  verifyPhone(
    @Body({ schema: verifyRequestSchema }) body: VerifyRequest,
    @RequestLanguage() language: Language,
  ): Promise<Session> {
    return this.signUpService.verifyPhone(body, language);
  }

  @Post('login')
  @Public()
  @LimitAuthRequests()
  @Responds(sessionSchema)
  @FailsWith({ 400: ['invalid_credentials'], ...ATTEMPT_LIMIT_ERRORS })
  logIn(
    @Body({ schema: loginRequestSchema }) body: LoginRequest,
    @RequestLanguage() language: Language,
  ): Promise<Session> {
    return this.loginService.logIn(body, language);
  }

  @Post('logout')
  @AllowPendingGuardian()
  @RespondsWithNoContent()
  logOut(@CurrentUser() user: AuthenticatedUser): void {
    this.sessionsService.deleteCurrentSession(user);
  }
}
