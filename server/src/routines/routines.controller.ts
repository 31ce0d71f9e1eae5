import { Body, Controller, Get, Param, Post, Put } from '@nestjs/common';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import type { ProductCategory } from '../catalog/product-options.js';
import { productCategorySchema } from '../catalog/product.schema.js';
import { CurrentUser } from '../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../http/responses.decorators.js';
import { periodSchema } from './period.schema.js';
import {
  type Alternatives,
  alternativesSchema,
  type OrderRequest,
  orderRequestSchema,
  type Routine,
  routineSchema,
  type SwapRequest,
  swapRequestSchema,
} from './routines.schema.js';
import { RoutinesService } from './routines.service.js';
import type { Period } from './rules/routine-plan.js';

@Controller('routine')
export class RoutinesController {
  constructor(private readonly routines: RoutinesService) {}

  @Post('build')
  @Responds(routineSchema)
  @FailsWith({ 409: ['analysis_required'] })
  buildRoutine(@CurrentUser() user: AuthenticatedUser): Routine {
    return this.routines.buildRoutine(user.id);
  }

  @Get()
  @Responds(routineSchema)
  @FailsWith({ 404: ['routine_not_found'] })
  getRoutine(@CurrentUser() user: AuthenticatedUser): Routine {
    return this.routines.getRoutine(user.id);
  }

  @Post('updates/seen')
  @RespondsWithNoContent()
  markUpdatesSeen(@CurrentUser() user: AuthenticatedUser): void {
    this.routines.markUpdatesSeen(user.id);
  }

  @Put(':period/order')
  @Responds(routineSchema)
  @FailsWith({ 404: ['routine_not_found'], 409: ['routine_changed'], 422: ['sunscreen_not_last'] })
  reorderSteps(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Body({ schema: orderRequestSchema }) body: OrderRequest,
  ): Routine {
    return this.routines.reorderSteps(user.id, period, body.categories);
  }

  @Get(':period/steps/:category/alternatives')
  @Responds(alternativesSchema)
  @FailsWith({ 404: ['routine_not_found', 'step_not_found'] })
  listAlternatives(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Param('category', { schema: productCategorySchema }) category: ProductCategory,
  ): Alternatives {
    return this.routines.listAlternatives(user.id, { period, category });
  }

  @Put(':period/steps/:category')
  @Responds(routineSchema)
  @FailsWith({ 404: ['routine_not_found', 'step_not_found'], 422: ['product_not_eligible'] })
  swapProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Param('category', { schema: productCategorySchema }) category: ProductCategory,
    @Body({ schema: swapRequestSchema }) body: SwapRequest,
  ): Routine {
    return this.routines.swapProduct(user.id, { period, category }, body.productId);
  }
}
