import { Body, Controller, HttpStatus, Param, Patch, Post, Put } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { AllowPastTimeLimit, CurrentUser } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import {
  type Appointment,
  appointmentSchema,
  type DetailChanges,
  detailChangesSchema,
  type NewAppointment,
  newAppointmentSchema,
  type SlotChange,
  slotChangeSchema,
  type StatusChange,
  statusChangeSchema,
} from './appointments.schema.js';
import { AppointmentsService } from './appointments.service.js';
import { BookingService } from './booking.service.js';

@Controller('appointments')
export class AppointmentsController {
  constructor(
    private readonly appointments: AppointmentsService,
    private readonly booking: BookingService,
  ) {}

  @Post()
  @Responds(appointmentSchema, HttpStatus.CREATED)
  @FailsWith({
    403: ['specialty_not_offered'],
    409: ['slot_unavailable', 'appointment_overlap'],
    422: ['own_slot', 'too_many_pending_requests'],
    429: ['too_many_requests'],
  })
  bookAppointment(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: newAppointmentSchema }) body: NewAppointment,
  ): Appointment {
    return this.booking.bookAppointment(user, body);
  }

  @Patch(':id')
  @AllowPastTimeLimit()
  @Responds(appointmentSchema)
  @FailsWith({
    403: ['professional_only'],
    404: ['not_found'],
    409: ['invalid_transition', 'visit_not_started', 'visit_started'],
  })
  changeAppointmentStatus(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
    @Body({ schema: statusChangeSchema }) body: StatusChange,
  ): Appointment {
    return this.appointments.changeAppointmentStatus(user, id, body);
  }

  @Put(':id/slot')
  @Responds(appointmentSchema)
  @FailsWith({
    403: ['specialty_not_offered'],
    404: ['not_found'],
    409: ['slot_unavailable', 'appointment_overlap', 'invalid_transition', 'visit_started'],
    422: ['too_many_pending_requests', 'too_many_reschedules'],
    429: ['too_many_requests'],
  })
  rescheduleAppointment(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
    @Body({ schema: slotChangeSchema }) body: SlotChange,
  ): Appointment {
    return this.booking.rescheduleAppointment(user, id, body);
  }

  @Patch(':id/details')
  @AllowPastTimeLimit()
  @Responds(appointmentSchema)
  @FailsWith({ 404: ['not_found'], 409: ['invalid_transition'] })
  changeAppointmentDetails(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
    @Body({ schema: detailChangesSchema }) body: DetailChanges,
  ): Appointment {
    return this.booking.changeAppointmentDetails(user, id, body);
  }
}
