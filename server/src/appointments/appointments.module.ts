import { Module } from '@nestjs/common';
import { AgendaController } from './agenda.controller.js';
import { AgendaService } from './agenda.service.js';
import { AppointmentsController } from './appointments.controller.js';
import { AppointmentsService } from './appointments.service.js';
import { AppointmentsUserData } from './appointments.user-data.js';
import { BookingService } from './booking.service.js';
import { SmsOutboxService } from './sms-outbox.service.js';

@Module({
  controllers: [AppointmentsController, AgendaController],
  providers: [
    AppointmentsService,
    BookingService,
    AgendaService,
    SmsOutboxService,
    AppointmentsUserData,
  ],
})
export class AppointmentsModule {}
