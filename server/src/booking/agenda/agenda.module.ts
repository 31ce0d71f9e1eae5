import { Module } from '@nestjs/common';
import { UsersModule } from '../../accounts/users/users.module.js';
import { AnalysisModule } from '../../analysis/analysis.module.js';
import { AppointmentsModule } from '../appointments/appointments.module.js';
import { ProfessionalsModule } from '../professionals/professionals.module.js';
import { AgendaController } from './agenda.controller.js';
import { AgendaService } from './agenda.service.js';
import { SlotsController } from './slots.controller.js';
import { SlotsService } from './slots.service.js';

@Module({
  imports: [AnalysisModule, AppointmentsModule, ProfessionalsModule, UsersModule],
  controllers: [AgendaController, SlotsController],
  providers: [AgendaService, SlotsService],
})
export class AgendaModule {}
