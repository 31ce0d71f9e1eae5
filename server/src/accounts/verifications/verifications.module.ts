import { Module } from '@nestjs/common';
import { AttemptsService } from './attempts.service.js';
import { VerificationsService } from './verifications.service.js';

@Module({
  providers: [AttemptsService, VerificationsService],
  exports: [AttemptsService, VerificationsService],
})
export class VerificationsModule {}
