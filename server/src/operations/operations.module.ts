import { Module } from '@nestjs/common';
import { AuthModule } from '../accounts/auth/auth.module.js';
import { DataRightsModule } from '../accounts/data-rights/data-rights.module.js';
import { IdempotencyModule } from '../accounts/idempotency/idempotency.module.js';
import { SupervisionModule } from '../accounts/supervision/supervision.module.js';
import { UsersModule } from '../accounts/users/users.module.js';
import { VerificationsModule } from '../accounts/verifications/verifications.module.js';
import { AnalysisModule } from '../analysis/analysis.module.js';
import { AppointmentsModule } from '../booking/appointments/appointments.module.js';
import { ProfessionalsModule } from '../booking/professionals/professionals.module.js';
import { ReviewsModule } from '../booking/reviews/reviews.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { CitiesModule } from '../cities/cities.module.js';
import { ClinicCodesModule } from '../clinic-codes/clinic-codes.module.js';
import { RoutinesModule } from '../routines/routines.module.js';
import { SmsModule } from '../sms/sms.module.js';
import { AuditUserData } from './audit/audit.user-data.js';
import { ClinicDeskService } from './clinic-codes/clinic-desk.service.js';
import { CodeSmsService } from './clinic-codes/code-sms.service.js';
import { AccountCorrectionsService } from './corrections/account-corrections.service.js';
import { ReviewRemovalService } from './corrections/review-removal.service.js';
import { StaffSessionsService } from './staff/staff-sessions.service.js';
import { StaffService } from './staff/staff.service.js';

const SERVICES = [
  AccountCorrectionsService,
  ClinicDeskService,
  CodeSmsService,
  ReviewRemovalService,
  StaffService,
  StaffSessionsService,
];

@Module({
  imports: [
    AnalysisModule,
    AppointmentsModule,
    AuthModule,
    CatalogModule,
    CitiesModule,
    ClinicCodesModule,
    DataRightsModule,
    IdempotencyModule,
    ProfessionalsModule,
    ReviewsModule,
    RoutinesModule,
    SmsModule,
    SupervisionModule,
    UsersModule,
    VerificationsModule,
  ],
  providers: [...SERVICES, AuditUserData],
  exports: SERVICES,
})
export class OperationsModule {}
