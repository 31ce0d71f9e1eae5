import { Module } from '@nestjs/common';
import { SlotsController } from '../agenda/slots.controller.js';
import { SlotsService } from '../agenda/slots.service.js';
import { ProfessionalsController } from './professionals.controller.js';
import { ProfessionalsService } from './professionals.service.js';

@Module({
  controllers: [ProfessionalsController, SlotsController],
  providers: [ProfessionalsService, SlotsService],
})
export class ProfessionalsModule {}
