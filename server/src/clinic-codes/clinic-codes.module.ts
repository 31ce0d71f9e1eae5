import { Module } from '@nestjs/common';
import { AuthModule } from '../accounts/auth/auth.module.js';
import { UsersModule } from '../accounts/users/users.module.js';
import { VerificationsModule } from '../accounts/verifications/verifications.module.js';
import { AnalysisModule } from '../analysis/analysis.module.js';
import { ClinicCodesController } from './clinic-codes.controller.js';
import { ClinicCodesService } from './clinic-codes.service.js';
import { ClinicCodesUserData } from './clinic-codes.user-data.js';

@Module({
  imports: [AnalysisModule, AuthModule, UsersModule, VerificationsModule],
  controllers: [ClinicCodesController],
  providers: [ClinicCodesService, ClinicCodesUserData],
})
export class ClinicCodesModule {}
