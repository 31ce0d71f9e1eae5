import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import type { Page } from '../../http/pagination.js';
import { Responds } from '../../http/responses.decorators.js';
import {
  type AppointmentQuery,
  appointmentQuerySchema,
  type PatientAppointment,
  patientAppointmentPageSchema,
} from './history.schema.js';
import { HistoryService } from './history.service.js';

@ApiTags('Appointments')
@Controller('appointments')
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Get()
  @Responds(patientAppointmentPageSchema)
  listAppointments(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: appointmentQuerySchema }) query: AppointmentQuery,
  ): Page<PatientAppointment> {
    return this.history.listAppointments(user, query);
  }
}
