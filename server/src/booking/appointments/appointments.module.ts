import { Module } from '@nestjs/common';
import { SmsOutboxService } from '../../sms/sms-outbox.service.js';
import { AgendaController } from '../agenda/agenda.controller.js';
import { AgendaService } from '../agenda/agenda.service.js';
import { AppointmentsController } from './appointments.controller.js';
import { AppointmentsService } from './appointments.service.js';
import { AppointmentsUserData } from './appointments.user-data.js';
import { BookingService } from './booking.service.js';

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
