import { Module } from '@nestjs/common';
import { ProfessionalsController } from './professionals.controller.js';
import { ProfessionalsService } from './professionals.service.js';
import { SlotsController } from './slots.controller.js';
import { SlotsService } from './slots.service.js';

@Module({
  controllers: [ProfessionalsController, SlotsController],
  providers: [ProfessionalsService, SlotsService],
})
export class ProfessionalsModule {}
