import { BadRequestException, GatewayTimeoutException, Injectable } from '@nestjs/common';
import { findUser } from '../accounts/users/users.queries.js';
import type { Language } from '../common/language.js';
import { Database } from '../database/database.js';
import { type Reading, SkinModel } from '../skin-model/skin-model.js';
import { requireAnalysisConsent } from './analysis-consent.guard.js';
import type { Analysis, PhotoFields } from './analysis.schema.js';
import { AnalysisService } from './analysis.service.js';
import { toHttpException } from './photo-errors.js';
import { ReadingService } from './reading.service.js';
import { requireRefinable } from './refinement.js';

const ANALYSIS_TIMEOUT_MS = 20_000;

/** Turns an uploaded photo into a saved analysis. The photo goes only to the skin model. */
@Injectable()
export class PhotoAnalysisService {
  constructor(
    private readonly database: Database,
    private readonly skinModel: SkinModel,
    private readonly analyses: AnalysisService,
    private readonly readings: ReadingService,
  ) {}

  async analyzePhoto(
    userId: string,
    { photo, refinesAnalysisId, photoSource }: PhotoFields & { photo: Uint8Array | undefined },
    { language, disconnectSignal }: { language: Language; disconnectSignal: AbortSignal },
  ): Promise<Analysis> {
    if (!photo) {
      throw new BadRequestException('photo: expected a multipart file.', {
        errorCode: 'photo_missing',
      });
    }
    if (photo.length === 0) {
      throw new BadRequestException('photo: the file is empty.', { errorCode: 'photo_empty' });
    }

    if (refinesAnalysisId) requireRefinable(this.analyses.getOwnRow(userId, refinesAnalysisId));

    const reading = await this.measureSkin(photo, disconnectSignal);
    const measuredPhoto = { reading, mayBeMirrored: photoSource === 'gallery' };
    const row = this.database.runTransaction(() => {
      // The consent may have been revoked, or the account deleted, while the model ran.
      requireAnalysisConsent(findUser(this.database, userId));
      return refinesAnalysisId
        ? this.readings.refineAnalysis(userId, refinesAnalysisId, measuredPhoto)
        : this.readings.startAnalysis(userId, measuredPhoto);
    });
    return this.analyses.describeAnalysis(row, language);
  }

  private async measureSkin(photo: Uint8Array, disconnectSignal: AbortSignal): Promise<Reading> {
    const timeoutSignal = AbortSignal.timeout(ANALYSIS_TIMEOUT_MS);
    const signal = AbortSignal.any([timeoutSignal, disconnectSignal]);
    try {
      const result = await this.skinModel.analyze(photo, signal);
      signal.throwIfAborted();
      if (result.status !== 'measured') throw toHttpException(result);
      return result.reading;
    } catch (error) {
      if (timeoutSignal.aborted) {
        throw new GatewayTimeoutException(`The analysis exceeded ${ANALYSIS_TIMEOUT_MS} ms.`, {
          errorCode: 'analysis_timeout',
        });
      }
      if (disconnectSignal.aborted) throw new BadRequestException('The client disconnected.');
      throw error;
    }
  }
}
