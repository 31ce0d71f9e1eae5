import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { GuardiansModule } from '../guardians/guardians.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationsModule } from '../verifications/verifications.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { LoginService } from './login.service.js';
import { PasswordsController } from './passwords.controller.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';
import { SessionsUserData } from './sessions.user-data.js';
import { SignUpService } from './sign-up.service.js';

@Module({
  imports: [GuardiansModule, UsersModule, VerificationsModule],
  controllers: [AuthController, PasswordsController],
  providers: [
    LoginService,
    PasswordsService,
    SessionsService,
    SessionsUserData,
    SignUpService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [LoginService, SessionsService, SignUpService],
})
export class AuthModule {}
