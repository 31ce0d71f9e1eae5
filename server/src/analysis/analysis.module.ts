import { Module } from '@nestjs/common';
import { AnalysisController } from './analysis.controller.js';
import { AnalysisService } from './analysis.service.js';
import { PhotoAnalysisService } from './photo-analysis.service.js';

@Module({
  controllers: [AnalysisController],
  providers: [AnalysisService, PhotoAnalysisService],
  exports: [AnalysisService],
})
export class AnalysisModule {}
