import { Body, Controller, Post } from '@nestjs/common';
import {
  AllowPendingGuardian,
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
  @FailsWith({
    422: ['under_minimum_age', 'guardian_phone_not_distinct', 'phone_country_not_supported'],
    ...SMS_SEND_ERRORS,
  })
  signUp(
    @Body({ schema: signUpRequestSchema }) body: SignUpRequest,
    @RequestClient() client: Client,
  ): Promise<Verification> {
    return this.signUpService.signUp(body, client);
  }

  @Post('verify')
  @Public()
  @LimitAuthRequests()
  @Responds(sessionSchema)
  @FailsWith({ 400: SMS_CODE_ERROR_CODES })
  verifyPhone(
    @Body({ schema: verifyRequestSchema }) body: VerifyRequest,
    @RequestClient() client: Client,
  ): Promise<Session> {
    return this.signUpService.verifyPhone(body, client);
  }

  @Post('login')
  @Public()
  @LimitAuthRequests()
  @Responds(sessionSchema)
  @FailsWith({ 400: ['invalid_credentials'], ...ATTEMPT_LIMIT_ERRORS })
  logIn(
    @Body({ schema: loginRequestSchema }) body: LoginRequest,
    @RequestClient() client: Client,
  ): Promise<Session> {
    return this.loginService.logIn(body, client);
  }

  @Post('logout')
  @AllowPendingGuardian()
  @RespondsWithNoContent()
  logOut(@CurrentUser() user: AuthenticatedUser): void {
    this.sessionsService.endSession(user.id, user.sessionTokenHash);
  }
}
