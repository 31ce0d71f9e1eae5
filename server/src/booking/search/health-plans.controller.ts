import { Controller, Get, Query } from '@nestjs/common';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { HealthPlansService } from './health-plans.service.js';
import {
  type HealthPlanList,
  healthPlanListSchema,
  type OriginQuery,
  originQuerySchema,
} from './search.schema.js';

@Controller('health-plans')
export class HealthPlansController {
  constructor(private readonly healthPlans: HealthPlansService) {}

  @Get()
  @Responds(healthPlanListSchema)
  @FailsWith({ 422: ['location_required', 'unknown_city'] })
  listHealthPlans(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: originQuerySchema }) query: OriginQuery,
  ): HealthPlanList {
    return this.healthPlans.listHealthPlans(user, query);
  }
}
