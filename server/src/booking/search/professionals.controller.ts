import { Controller, Get, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import type { Page } from '../../http/pagination.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { ProfessionalsService } from './professionals.service.js';
import {
  type NearbyProfessional,
  nearbyProfessionalPageSchema,
  type ProfessionalDetail,
  professionalDetailSchema,
  type SearchQuery,
  searchQuerySchema,
} from './search.schema.js';

@Controller('professionals')
export class ProfessionalsController {
  constructor(private readonly professionals: ProfessionalsService) {}

  @Get()
  @Responds(nearbyProfessionalPageSchema)
  @FailsWith({ 422: ['location_required', 'unknown_city'] })
  searchProfessionals(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: searchQuerySchema }) query: SearchQuery,
  ): Page<NearbyProfessional> {
    return this.professionals.searchProfessionals(user, query);
  }

  @Get(':id')
  @Responds(professionalDetailSchema)
  @FailsWith({ 404: ['not_found'] })
  getProfessional(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): ProfessionalDetail {
    return this.professionals.getProfessional(user, id);
  }
}
