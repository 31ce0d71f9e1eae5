import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { SmsModule } from '../../sms/sms.module.js';
import { GuardiansModule } from '../guardians/guardians.module.js';
import { SupervisionModule } from '../supervision/supervision.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationsModule } from '../verifications/verifications.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { LoginService } from './login.service.js';
import { PasswordsController } from './passwords.controller.js';
import { PasswordsService } from './passwords.service.js';
import { PhoneChangeController } from './phone-change.controller.js';
import { PhoneChangeService } from './phone-change.service.js';
import { SessionsService } from './sessions.service.js';
import { SessionsUserData } from './sessions.user-data.js';
import { SignUpService } from './sign-up.service.js';

@Module({
  imports: [GuardiansModule, SmsModule, SupervisionModule, UsersModule, VerificationsModule],
  controllers: [AuthController, PasswordsController, PhoneChangeController],
  providers: [
    LoginService,
    PasswordsService,
    PhoneChangeService,
    SessionsService,
    SessionsUserData,
    SignUpService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [LoginService, SessionsService],
})
export class AuthModule {}
