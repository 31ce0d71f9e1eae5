import { Module } from '@nestjs/common';
import { UsersModule } from '../../accounts/users/users.module.js';
import { AppointmentsModule } from '../appointments/appointments.module.js';
import { ProfessionalsModule } from '../professionals/professionals.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { HistoryController } from './history.controller.js';
import { HistoryService } from './history.service.js';

@Module({
  imports: [AppointmentsModule, ProfessionalsModule, ReviewsModule, UsersModule],
  controllers: [HistoryController],
  providers: [HistoryService],
  exports: [HistoryService],
})
export class HistoryModule {}
