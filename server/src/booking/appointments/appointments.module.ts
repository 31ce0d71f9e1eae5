import { Module } from '@nestjs/common';
import { IdempotencyModule } from '../../accounts/idempotency/idempotency.module.js';
import { UsersModule } from '../../accounts/users/users.module.js';
import { AnalysisModule } from '../../analysis/analysis.module.js';
import { SmsModule } from '../../sms/sms.module.js';
import { ProfessionalsModule } from '../professionals/professionals.module.js';
import { AppointmentsController } from './appointments.controller.js';
import { AppointmentsService } from './appointments.service.js';
import { AppointmentsUserData } from './appointments.user-data.js';
import { BookingService } from './booking.service.js';
import { RemindersService } from './reminders.service.js';

@Module({
  imports: [AnalysisModule, IdempotencyModule, ProfessionalsModule, SmsModule, UsersModule],
  controllers: [AppointmentsController],
  providers: [AppointmentsService, AppointmentsUserData, BookingService, RemindersService],
})
export class AppointmentsModule {}
