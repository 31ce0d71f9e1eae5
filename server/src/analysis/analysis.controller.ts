import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Param,
  Post,
  Query,
  UploadedFile,
  UseGuards,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, type SchemaObject } from '@nestjs/swagger';
import { z } from 'zod';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { AllowPastTimeLimit, CurrentUser } from '../common/decorators/access.decorators.js';
import { DisconnectSignal } from '../common/decorators/disconnect-signal.decorator.js';
import { RequestLanguage } from '../common/decorators/request-language.decorator.js';
import type { Language } from '../common/language.js';
import { type Page, type PageQuery, pageQuerySchema } from '../http/pagination.js';
import { LimitAnalyses } from '../http/rate-limit.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../http/responses.decorators.js';
import { RETAKE_REASONS } from '../skin-model/skin-model.js';
import { AnalysisConsentGuard } from './analysis-consent.guard.js';
import {
  type Analysis,
  analysisPageSchema,
  analysisSchema,
  type PhotoFields,
  photoFieldsSchema,
} from './analysis.schema.js';
import { AnalysisService } from './analysis.service.js';
import { PhotoAnalysisService } from './photo-analysis.service.js';
import { PhotoUploadGuard } from './photo-upload.guard.js';

@Controller('analysis')
export class AnalysisController {
  constructor(
    private readonly analyses: AnalysisService,
    private readonly photoAnalyses: PhotoAnalysisService,
  ) {}

  @Post()
  @UseGuards(PhotoUploadGuard)
  @LimitAnalyses()
  @UseGuards(AnalysisConsentGuard)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['photo'],
      properties: {
        photo: { type: 'string', format: 'binary', description: 'One JPEG file.' },
        ...(z.toJSONSchema(photoFieldsSchema).properties as SchemaObject['properties']),
      },
    },
  })
  @Responds(analysisSchema, HttpStatus.CREATED)
  @FailsWith({
    400: ['photo_missing', 'photo_empty'],
    403: ['guardian_required', 'consent_required'],
    404: ['not_found'],
    409: ['refinement_closed'],
    413: ['photo_too_large'],
    415: ['photo_not_jpeg'],
    422: [...RETAKE_REASONS, 'photo_corrupt', 'photo_too_many_pixels'],
    429: ['too_many_requests'],
    503: ['analysis_busy'],
    504: ['analysis_timeout'],
  })
  createAnalysis(
    @CurrentUser() user: AuthenticatedUser,
    @UploadedFile() photo: { buffer: Buffer } | undefined,
    @Body({ schema: photoFieldsSchema.default({}) }) fields: PhotoFields,
    @RequestLanguage() language: Language,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<Analysis> {
    const upload = { ...fields, photo: photo?.buffer };
    return this.photoAnalyses.analyzePhoto(user.id, upload, { language, disconnectSignal });
  }

  @Get()
  @Responds(analysisPageSchema)
  listAnalyses(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @RequestLanguage() language: Language,
  ): Page<Analysis> {
    return this.analyses.listAnalyses(user.id, query, language);
  }

  @Get(':id')
  @Responds(analysisSchema)
  @FailsWith({ 404: ['not_found'] })
  getAnalysis(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) analysisId: string,
    @RequestLanguage() language: Language,
  ): Analysis {
    return this.analyses.getAnalysis(user.id, analysisId, language);
  }

  @Delete(':id')
  @AllowPastTimeLimit()
  @RespondsWithNoContent()
  @FailsWith({ 404: ['not_found'] })
  deleteAnalysis(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) analysisId: string,
  ): void {
    this.analyses.deleteAnalysis(user.id, analysisId);
  }

  @Delete()
  @AllowPastTimeLimit()
  @RespondsWithNoContent()
  deleteAllAnalyses(@CurrentUser() user: AuthenticatedUser): void {
    this.analyses.deleteAllAnalyses(user.id);
  }
}
