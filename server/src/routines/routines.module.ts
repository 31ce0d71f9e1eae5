import { Module } from '@nestjs/common';
import { UsersModule } from '../accounts/users/users.module.js';
import { AnalysisModule } from '../analysis/analysis.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { OwnedProductsController } from './owned-products/owned-products.controller.js';
import { OwnedProductsService } from './owned-products/owned-products.service.js';
import { RoutineEditsController } from './routine-edits.controller.js';
import { RoutineEditsService } from './routine-edits.service.js';
import { RoutineEventsListener } from './routine-events.listener.js';
import { RoutineStore } from './routine-store.service.js';
import { RoutinesController } from './routines.controller.js';
import { RoutinesService } from './routines.service.js';
import { RoutinesUserData } from './routines.user-data.js';
import { ShoppingPlanController } from './shopping/shopping-plan.controller.js';
import { ShoppingPlanService } from './shopping/shopping-plan.service.js';
import { StepLogsController } from './step-logs.controller.js';
import { StepLogsService } from './step-logs.service.js';
import { SuggestionsController } from './suggestions.controller.js';
import { SuggestionsService } from './suggestions.service.js';

@Module({
  imports: [AnalysisModule, CatalogModule, UsersModule],
  controllers: [
    RoutinesController,
    RoutineEditsController,
    SuggestionsController,
    ShoppingPlanController,
    OwnedProductsController,
    StepLogsController,
  ],
  providers: [
    RoutinesService,
    RoutineEditsService,
    SuggestionsService,
    ShoppingPlanService,
    OwnedProductsService,
    RoutineStore,
    RoutineEventsListener,
    RoutinesUserData,
    StepLogsService,
  ],
  exports: [RoutinesService],
})
export class RoutinesModule {}
