import { Module } from '@nestjs/common';
import { UsersModule } from '../../accounts/users/users.module.js';
import { CitiesModule } from '../../cities/cities.module.js';
import { AppointmentsModule } from '../appointments/appointments.module.js';
import { ProfessionalsModule } from '../professionals/professionals.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { FreeSlotsController } from './free-slots.controller.js';
import { HealthPlansController } from './health-plans.controller.js';
import { HealthPlansService } from './health-plans.service.js';
import { ProfessionalsController } from './professionals.controller.js';
import { ProfessionalsService } from './professionals.service.js';

@Module({
  imports: [AppointmentsModule, CitiesModule, ProfessionalsModule, ReviewsModule, UsersModule],
  controllers: [ProfessionalsController, FreeSlotsController, HealthPlansController],
  providers: [ProfessionalsService, HealthPlansService],
})
export class SearchModule {}
