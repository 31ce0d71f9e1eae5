import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { RoutineEventsListener } from './routine-events.listener.js';
import { RoutineStore } from './routine-store.service.js';
import { RoutinesController } from './routines.controller.js';
import { RoutinesService } from './routines.service.js';
import { RoutineDataSource } from './routines.user-data.js';
import { StepLogsController } from './step-logs.controller.js';
import { StepLogsService } from './step-logs.service.js';

@Module({
  imports: [CatalogModule],
  controllers: [RoutinesController, StepLogsController],
  providers: [
    RoutinesService,
    RoutineStore,
    RoutineEventsListener,
    RoutineDataSource,
    StepLogsService,
  ],
})
export class RoutinesModule {}
