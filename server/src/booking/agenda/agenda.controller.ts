import { Body, Controller, Get, Param, Patch, Query } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../http/pagination.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import {
  type PracticeChanges,
  practiceChangesSchema,
} from '../professionals/professionals.schema.js';
import type { DateRange } from '../slots/slot-time.js';
import { dateRangeSchema } from '../slots/slots.schema.js';
import {
  type Agenda,
  type AgendaAppointment,
  agendaAppointmentPageSchema,
  agendaAppointmentSchema,
  type AgendaQuery,
  agendaQuerySchema,
  agendaSchema,
  type AgendaSummary,
  agendaSummarySchema,
  type OwnProfessional,
  ownProfessionalSchema,
} from './agenda.schema.js';
import { AgendaService } from './agenda.service.js';
import { OwnProfessionalService } from './own-professional.service.js';
import { type SharedAnalysis, sharedAnalysisSchema } from './shared-analysis.schema.js';
import { SharedAnalysisService } from './shared-analysis.service.js';

@Controller('me/listing')
@FailsWith({ 403: ['listing_required'] })
export class AgendaController {
  constructor(
    private readonly agenda: AgendaService,
    private readonly ownProfessional: OwnProfessionalService,
    private readonly sharedAnalyses: SharedAnalysisService,
  ) {}

  @Get()
  @Responds(ownProfessionalSchema)
  getOwnListing(@CurrentUser() user: AuthenticatedUser): OwnProfessional {
    return this.ownProfessional.describeOwnProfessional(user);
  }

  @Patch()
  @Responds(ownProfessionalSchema)
  @FailsWith({ 422: ['invalid_practice_phone'] })
  changePracticeDetails(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: practiceChangesSchema }) body: PracticeChanges,
  ): OwnProfessional {
    return this.ownProfessional.changePracticeDetails(user, body);
  }

  @Get('agenda')
  @Responds(agendaSchema)
  getAgenda(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: agendaQuerySchema }) query: AgendaQuery,
  ): Agenda {
    return this.agenda.getAgenda(user, query);
  }

  @Get('agenda/summary')
  @Responds(agendaSummarySchema)
  getAgendaSummary(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: dateRangeSchema }) query: DateRange,
  ): AgendaSummary {
    return this.agenda.getAgendaSummary(user, query);
  }

  @Get('pending-visits')
  @Responds(agendaAppointmentPageSchema)
  listVisitsAwaitingAction(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Page<AgendaAppointment> {
    return this.agenda.listAppointmentsAwaitingAction(user, query);
  }

  @Get('visits/:id')
  @Responds(agendaAppointmentSchema)
  @FailsWith({ 404: ['not_found'] })
  getAgendaAppointment(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): AgendaAppointment {
    return this.agenda.getAgendaAppointment(user, id);
  }

  @Get('visits/:id/analysis')
  @Responds(sharedAnalysisSchema)
  @FailsWith({ 404: ['analysis_not_shared'] })
  getSharedAnalysis(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): SharedAnalysis {
    return this.sharedAnalyses.getSharedAnalysis(user, id);
  }
}
