import { Controller, Get, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../http/pagination.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import {
  type Agenda,
  type AgendaAppointment,
  agendaAppointmentPageSchema,
  type AgendaQuery,
  agendaQuerySchema,
  agendaSchema,
  type OwnProfessional,
  ownProfessionalSchema,
  type SharedAnalysis,
  sharedAnalysisSchema,
} from './agenda.schema.js';
import { AgendaService } from './agenda.service.js';

@Controller('me/listing')
@FailsWith({ 403: ['listing_required'] })
export class AgendaController {
  constructor(private readonly agenda: AgendaService) {}

  @Get()
  @Responds(ownProfessionalSchema)
  getOwnListing(@CurrentUser() user: AuthenticatedUser): OwnProfessional {
    return this.agenda.describeOwnProfessional(user);
  }

  @Get('agenda')
  @Responds(agendaSchema)
  getAgenda(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: agendaQuerySchema }) query: AgendaQuery,
  ): Agenda {
    return this.agenda.getAgenda(user, query);
  }

  @Get('pending-visits')
  @Responds(agendaAppointmentPageSchema)
  listVisitsAwaitingAction(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Page<AgendaAppointment> {
    return this.agenda.listAppointmentsAwaitingAction(user, query);
  }

  @Get('visits/:id/analysis')
  @Responds(sharedAnalysisSchema)
  @FailsWith({ 404: ['analysis_not_shared'] })
  getSharedAnalysis(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): SharedAnalysis {
    return this.agenda.getSharedAnalysis(user, id);
  }
}
