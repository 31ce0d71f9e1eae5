import { Module } from '@nestjs/common';
import { SmsModule } from '../../sms/sms.module.js';
import { UsersModule } from '../users/users.module.js';
import { AttemptsService } from './attempts.service.js';
import { SmsLimitsService } from './sms-limits.service.js';
import { VerificationSmsService } from './verification-sms.service.js';
import { VerificationsService } from './verifications.service.js';
import { VerificationsUserData } from './verifications.user-data.js';

@Module({
  imports: [SmsModule, UsersModule],
  providers: [
    AttemptsService,
    SmsLimitsService,
    VerificationSmsService,
    VerificationsService,
    VerificationsUserData,
  ],
  exports: [AttemptsService, SmsLimitsService, VerificationSmsService, VerificationsService],
})
export class VerificationsModule {}
