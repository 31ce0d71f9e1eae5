import { Module } from '@nestjs/common';
import { UsersModule } from '../accounts/users/users.module.js';
import { AnalysisModule } from '../analysis/analysis.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { RoutineEventsListener } from './routine-events.listener.js';
import { RoutineStore } from './routine-store.service.js';
import { RoutinesController } from './routines.controller.js';
import { RoutinesService } from './routines.service.js';
import { RoutinesUserData } from './routines.user-data.js';
import { StepLogsController } from './step-logs.controller.js';
import { StepLogsService } from './step-logs.service.js';

@Module({
  imports: [AnalysisModule, CatalogModule, UsersModule],
  controllers: [RoutinesController, StepLogsController],
  providers: [
    RoutinesService,
    RoutineStore,
    RoutineEventsListener,
    RoutinesUserData,
    StepLogsService,
  ],
  exports: [RoutinesService],
})
export class RoutinesModule {}
