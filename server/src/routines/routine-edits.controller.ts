import { Body, Controller, Delete, Param, Post, Put } from '@nestjs/common';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import type { ProductCategory } from '../catalog/product-options.js';
import { productCategorySchema } from '../catalog/product.schema.js';
import { CurrentUser } from '../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../http/responses.decorators.js';
import { periodSchema } from './period.schema.js';
import { RoutineEditsService } from './routine-edits.service.js';
import {
  type OrderRequest,
  orderRequestSchema,
  type PaceRequest,
  paceRequestSchema,
  type PlacementRequest,
  placementRequestSchema,
  type ProductRequest,
  productRequestSchema,
  type Routine,
  routineSchema,
} from './routines.schema.js';
import type { Period } from './rules/routine-plan.js';

const STEP_NOT_FOUND = { 404: ['routine_not_found', 'step_not_found'] };

@Controller('routine')
export class RoutineEditsController {
  constructor(private readonly edits: RoutineEditsService) {}

  @Put('pace')
  @Responds(routineSchema)
  @FailsWith({ 404: ['routine_not_found'] })
  changePace(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: paceRequestSchema }) body: PaceRequest,
  ): Routine {
    return this.edits.changePace(user.id, body.pace);
  }

  @Post('steps')
  @Responds(routineSchema)
  @FailsWith({ 404: ['routine_not_found'], 422: ['product_not_eligible'] })
  addStep(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: placementRequestSchema }) body: PlacementRequest,
  ): Routine {
    return this.edits.addStep(user.id, body);
  }

  @Post('paused-products')
  @Responds(routineSchema)
  @FailsWith(STEP_NOT_FOUND)
  pauseProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: productRequestSchema }) body: ProductRequest,
  ): Routine {
    return this.edits.pauseProduct(user.id, body.productId);
  }

  @Put(':period/order')
  @Responds(routineSchema)
  @FailsWith({ 404: ['routine_not_found'], 409: ['routine_changed'], 422: ['sunscreen_not_last'] })
  reorderSteps(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Body({ schema: orderRequestSchema }) body: OrderRequest,
  ): Routine {
    return this.edits.reorderSteps(user.id, period, body.categories);
  }

  @Put(':period/steps/:category')
  @Responds(routineSchema)
  @FailsWith({ ...STEP_NOT_FOUND, 422: ['product_not_eligible'] })
  swapProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Param('category', { schema: productCategorySchema }) category: ProductCategory,
    @Body({ schema: productRequestSchema }) body: ProductRequest,
  ): Routine {
    return this.edits.swapProduct(user.id, { period, category }, body.productId);
  }

  @Delete(':period/steps/:category')
  @Responds(routineSchema)
  @FailsWith({ ...STEP_NOT_FOUND, 422: ['step_required'] })
  removeStep(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Param('category', { schema: productCategorySchema }) category: ProductCategory,
  ): Routine {
    return this.edits.removeStep(user.id, { period, category });
  }

  @Post(':period/steps/:category/restore')
  @Responds(routineSchema)
  @FailsWith({ ...STEP_NOT_FOUND, 409: ['morning_full'], 422: ['product_not_eligible'] })
  restoreStep(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Param('category', { schema: productCategorySchema }) category: ProductCategory,
  ): Routine {
    return this.edits.restoreStep(user.id, { period, category });
  }

  @Post(':period/steps/:category/start')
  @Responds(routineSchema)
  @FailsWith(STEP_NOT_FOUND)
  startStep(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Param('category', { schema: productCategorySchema }) category: ProductCategory,
  ): Routine {
    return this.edits.startStep(user.id, { period, category });
  }
}
