import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { AllowPastTimeLimit, CurrentUser } from '../../common/decorators/access.decorators.js';
import { RequestLanguage } from '../../common/decorators/request-language.decorator.js';
import type { Language } from '../../common/language.js';
import type { Page } from '../../http/pagination.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import {
  type AppointmentQuery,
  appointmentQuerySchema,
  type CalendarFile,
  calendarFileSchema,
  type PatientAppointment,
  patientAppointmentPageSchema,
} from './history.schema.js';
import { HistoryService } from './history.service.js';

@ApiTags('Appointments')
@Controller('appointments')
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Get()
  @AllowPastTimeLimit()
  @Responds(patientAppointmentPageSchema)
  listAppointments(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: appointmentQuerySchema }) query: AppointmentQuery,
  ): Page<PatientAppointment> {
    return this.history.listAppointments(user, query);
  }

  @Get(':id/calendar-file')
  @AllowPastTimeLimit()
  @Responds(calendarFileSchema)
  @FailsWith({ 404: ['not_found'], 409: ['visit_not_confirmed'] })
  getCalendarFile(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
    @RequestLanguage() language: Language,
  ): CalendarFile {
    return this.history.getCalendarFile(user, id, language);
  }
}
