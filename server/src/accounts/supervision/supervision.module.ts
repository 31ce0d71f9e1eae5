import { Module } from '@nestjs/common';
import { SmsModule } from '../../sms/sms.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationsModule } from '../verifications/verifications.module.js';
import { BirthDateService } from './birth-date.service.js';
import { LinksService } from './links.service.js';
import { SupervisionController } from './supervision.controller.js';
import { SupervisionService } from './supervision.service.js';
import { SupervisionUserData } from './supervision.user-data.js';
import { UsageService } from './usage.service.js';

@Module({
  imports: [SmsModule, UsersModule, VerificationsModule],
  controllers: [SupervisionController],
  providers: [
    BirthDateService,
    LinksService,
    SupervisionService,
    SupervisionUserData,
    UsageService,
  ],
  exports: [BirthDateService, LinksService, UsageService],
})
export class SupervisionModule {}
