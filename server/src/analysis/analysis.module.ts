import { Global, Module } from '@nestjs/common';
import { SkinTraitsResolver } from '../accounts/users/skin-traits-resolver.js';
import { UsersModule } from '../accounts/users/users.module.js';
import { AnalysisController } from './analysis.controller.js';
import { AnalysisService } from './analysis.service.js';
import { AnalysisUserData } from './analysis.user-data.js';
import { PhotoAnalysisService } from './photo-analysis.service.js';
import { ReadingService } from './reading.service.js';
import { AnalysisSkinTraitsResolver } from './skin-traits.js';

/** Global, so that `UsersModule` receives `SkinTraitsResolver` without importing `analysis`. */
@Global()
@Module({
  imports: [UsersModule],
  controllers: [AnalysisController],
  providers: [
    AnalysisService,
    AnalysisUserData,
    PhotoAnalysisService,
    ReadingService,
    { provide: SkinTraitsResolver, useClass: AnalysisSkinTraitsResolver },
  ],
  exports: [AnalysisService, SkinTraitsResolver],
})
export class AnalysisModule {}
