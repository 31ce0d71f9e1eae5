import { Module } from '@nestjs/common';
import { AuthModule } from '../accounts/auth/auth.module.js';
import { VerificationsModule } from '../accounts/verifications/verifications.module.js';
import { AnalysisModule } from '../analysis/analysis.module.js';
import { ClinicCodesController } from './clinic-codes.controller.js';
import { ClinicCodesService } from './clinic-codes.service.js';

@Module({
  imports: [AnalysisModule, AuthModule, VerificationsModule],
  controllers: [ClinicCodesController],
  providers: [ClinicCodesService],
})
export class ClinicCodesModule {}
