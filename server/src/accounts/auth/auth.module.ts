import { Module } from '@nestjs/common';
import { GuardiansModule } from '../guardians/guardians.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationsModule } from '../verifications/verifications.module.js';
import { AuthController } from './auth.controller.js';
import { LoginService } from './login.service.js';
import { PasswordsController } from './passwords.controller.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsModule } from './sessions.module.js';
import { SignUpService } from './sign-up.service.js';

@Module({
  imports: [GuardiansModule, SessionsModule, UsersModule, VerificationsModule],
  controllers: [AuthController, PasswordsController],
  providers: [LoginService, PasswordsService, SignUpService],
  exports: [LoginService, SignUpService],
})
export class AuthModule {}
