import { Module } from '@nestjs/common';
import { DataRightsModule } from '../accounts/data-rights/data-rights.module.js';
import { IdempotencyModule } from '../accounts/idempotency/idempotency.module.js';
import { SupervisionModule } from '../accounts/supervision/supervision.module.js';
import { UsersModule } from '../accounts/users/users.module.js';
import { AppointmentsModule } from '../booking/appointments/appointments.module.js';
import { HistoryModule } from '../booking/history/history.module.js';
import { ProfessionalsModule } from '../booking/professionals/professionals.module.js';
import { ControlsService } from './controls.service.js';
import { FamilyController } from './family.controller.js';
import { FamilyService } from './family.service.js';
import { MinorDataService } from './minor-data.service.js';
import { MinorsController } from './minors.controller.js';

@Module({
  imports: [
    AppointmentsModule,
    DataRightsModule,
    HistoryModule,
    IdempotencyModule,
    ProfessionalsModule,
    SupervisionModule,
    UsersModule,
  ],
  controllers: [FamilyController, MinorsController],
  providers: [ControlsService, FamilyService, MinorDataService],
})
export class FamilyModule {}
