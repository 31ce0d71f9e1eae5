import { Controller, Get } from '@nestjs/common';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { type ShoppingPlan, shoppingPlanSchema } from './shopping-plan.schema.js';
import { ShoppingPlanService } from './shopping-plan.service.js';

@Controller('routine/shopping-plan')
export class ShoppingPlanController {
  constructor(private readonly shoppingPlans: ShoppingPlanService) {}

  @Get()
  @Responds(shoppingPlanSchema)
  @FailsWith({ 404: ['routine_not_found'] })
  getShoppingPlan(@CurrentUser() user: AuthenticatedUser): ShoppingPlan {
    return this.shoppingPlans.getShoppingPlan(user);
  }
}
