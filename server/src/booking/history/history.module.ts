import { Module } from '@nestjs/common';
import { UsersModule } from '../../accounts/users/users.module.js';
import { AppointmentsModule } from '../appointments/appointments.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { HistoryController } from './history.controller.js';
import { HistoryService } from './history.service.js';

@Module({
  imports: [AppointmentsModule, ReviewsModule, UsersModule],
  controllers: [HistoryController],
  providers: [HistoryService],
})
export class HistoryModule {}
