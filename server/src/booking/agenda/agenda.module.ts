import { Module } from '@nestjs/common';
import { UsersModule } from '../../accounts/users/users.module.js';
import { AnalysisModule } from '../../analysis/analysis.module.js';
import { CatalogModule } from '../../catalog/catalog.module.js';
import { RoutinesModule } from '../../routines/routines.module.js';
import { AppointmentsModule } from '../appointments/appointments.module.js';
import { ProfessionalsModule } from '../professionals/professionals.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { AgendaController } from './agenda.controller.js';
import { AgendaService } from './agenda.service.js';
import { BlockedDaysController } from './blocked-days.controller.js';
import { BlockedDaysService } from './blocked-days.service.js';
import { OwnProfessionalService } from './own-professional.service.js';
import { SharedAnalysisService } from './shared-analysis.service.js';
import { SlotsController } from './slots.controller.js';
import { SlotsService } from './slots.service.js';

@Module({
  imports: [
    AnalysisModule,
    AppointmentsModule,
    CatalogModule,
    ProfessionalsModule,
    ReviewsModule,
    RoutinesModule,
    UsersModule,
  ],
  controllers: [AgendaController, BlockedDaysController, SlotsController],
  providers: [
    AgendaService,
    BlockedDaysService,
    OwnProfessionalService,
    SharedAnalysisService,
    SlotsService,
  ],
})
export class AgendaModule {}
