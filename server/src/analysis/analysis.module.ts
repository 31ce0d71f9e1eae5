import { Module } from '@nestjs/common';
import { UsersModule } from '../accounts/users/users.module.js';
import { AnalysisController } from './analysis.controller.js';
import { AnalysisService } from './analysis.service.js';
import { AnalysisUserData } from './analysis.user-data.js';
import { PhotoAnalysisService } from './photo-analysis.service.js';

@Module({
  imports: [UsersModule],
  controllers: [AnalysisController],
  providers: [AnalysisService, AnalysisUserData, PhotoAnalysisService],
  exports: [AnalysisService],
})
export class AnalysisModule {}
