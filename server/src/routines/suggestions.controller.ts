import { Controller, Get, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import type { ProductCategory } from '../catalog/product-options.js';
import { productCategorySchema } from '../catalog/product.schema.js';
import { CurrentUser } from '../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../http/responses.decorators.js';
import { periodSchema } from './period.schema.js';
import type { Period } from './rules/routine-plan.js';
import {
  type AlternativePage,
  alternativePageSchema,
  type AlternativeQuery,
  alternativeQuerySchema,
  type GentlerProducts,
  gentlerProductsSchema,
  type Placements,
  placementsSchema,
  type RoutineConcerns,
  routineConcernsSchema,
} from './suggestions.schema.js';
import { SuggestionsService } from './suggestions.service.js';

@Controller('routine')
export class SuggestionsController {
  constructor(private readonly suggestions: SuggestionsService) {}

  @Get('concerns')
  @Responds(routineConcernsSchema)
  @FailsWith({ 404: ['routine_not_found'] })
  listRoutineConcerns(@CurrentUser() user: AuthenticatedUser): RoutineConcerns {
    return this.suggestions.listConcerns(user.id);
  }

  @Get('placements/:productId')
  @Responds(placementsSchema)
  @FailsWith({ 404: ['routine_not_found', 'not_found'] })
  listPlacements(
    @CurrentUser() user: AuthenticatedUser,
    @Param('productId', { schema: z.uuid() }) productId: string,
  ): Placements {
    return this.suggestions.listPlacements(user.id, productId);
  }

  @Get('paused-products/:productId/gentler-products')
  @Responds(gentlerProductsSchema)
  @FailsWith({ 404: ['routine_not_found', 'step_not_found'] })
  listGentlerProducts(
    @CurrentUser() user: AuthenticatedUser,
    @Param('productId', { schema: z.uuid() }) productId: string,
  ): GentlerProducts {
    return this.suggestions.listGentlerProducts(user.id, productId);
  }

  @Get(':period/steps/:category/alternatives')
  @Responds(alternativePageSchema)
  @FailsWith({ 404: ['routine_not_found', 'step_not_found'] })
  listAlternatives(
    @CurrentUser() user: AuthenticatedUser,
    @Param('period', { schema: periodSchema }) period: Period,
    @Param('category', { schema: productCategorySchema }) category: ProductCategory,
    @Query({ schema: alternativeQuerySchema }) query: AlternativeQuery,
  ): AlternativePage {
    return this.suggestions.listAlternatives(user.id, { period, category }, query);
  }
}
