import { Module } from '@nestjs/common';
import { IdempotencyModule } from '../../accounts/idempotency/idempotency.module.js';
import { SupervisionModule } from '../../accounts/supervision/supervision.module.js';
import { UsersModule } from '../../accounts/users/users.module.js';
import { AnalysisModule } from '../../analysis/analysis.module.js';
import { SmsModule } from '../../sms/sms.module.js';
import { ProfessionalsModule } from '../professionals/professionals.module.js';
import { AppointmentsController } from './appointments.controller.js';
import { AppointmentsService } from './appointments.service.js';
import { AppointmentsUserData } from './appointments.user-data.js';
import { ApprovalsService } from './approvals.service.js';
import { BookingService } from './booking.service.js';
import { RemindersService } from './reminders.service.js';

@Module({
  imports: [
    AnalysisModule,
    IdempotencyModule,
    ProfessionalsModule,
    SmsModule,
    SupervisionModule,
    UsersModule,
  ],
  controllers: [AppointmentsController],
  providers: [
    AppointmentsService,
    AppointmentsUserData,
    ApprovalsService,
    BookingService,
    RemindersService,
  ],
  exports: [ApprovalsService],
})
export class AppointmentsModule {}
