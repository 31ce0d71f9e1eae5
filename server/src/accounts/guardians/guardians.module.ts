import { Module } from '@nestjs/common';
import { SupervisionModule } from '../supervision/supervision.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationsModule } from '../verifications/verifications.module.js';
import { GuardianChangeService } from './guardian-change.service.js';
import { GuardiansController } from './guardians.controller.js';
import { GuardiansService } from './guardians.service.js';

@Module({
  imports: [SupervisionModule, UsersModule, VerificationsModule],
  controllers: [GuardiansController],
  providers: [GuardianChangeService, GuardiansService],
  exports: [GuardiansService],
})
export class GuardiansModule {}
