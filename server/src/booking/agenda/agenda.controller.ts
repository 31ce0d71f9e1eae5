import { Controller, Get, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../http/pagination.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { type SharedAnalysis, sharedAnalysisSchema } from '../appointments/appointments.schema.js';
import {
  type Agenda,
  type AgendaQuery,
  agendaQuerySchema,
  agendaSchema,
  type OwnListing,
  ownListingSchema,
  type Visit,
  visitPageSchema,
} from './agenda.schema.js';
import { AgendaService } from './agenda.service.js';

@Controller('me/listing')
@FailsWith({ 403: ['listing_required'] })
export class AgendaController {
  constructor(private readonly agenda: AgendaService) {}

  @Get()
  @Responds(ownListingSchema)
  getOwnListing(@CurrentUser() user: AuthenticatedUser): OwnListing {
    return this.agenda.getOwnListing(user);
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
  @Responds(visitPageSchema)
  listVisitsAwaitingAction(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Page<Visit> {
    return this.agenda.listVisitsAwaitingAction(user, query);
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
