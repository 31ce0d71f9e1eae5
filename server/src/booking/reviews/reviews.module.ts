import { Module } from '@nestjs/common';
import { UsersModule } from '../../accounts/users/users.module.js';
import { AppointmentsModule } from '../appointments/appointments.module.js';
import { ProfessionalsModule } from '../professionals/professionals.module.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';
import { ReviewsUserData } from './reviews.user-data.js';

@Module({
  imports: [AppointmentsModule, ProfessionalsModule, UsersModule],
  controllers: [ReviewsController],
  providers: [ReviewsService, ReviewsUserData],
})
export class ReviewsModule {}
