import { BadRequestException, GatewayTimeoutException, Injectable } from '@nestjs/common';
import { findUser } from '../accounts/users/users.queries.js';
import type { Language } from '../common/language.js';
import { Database } from '../database/database.js';
import { type Reading, SkinModel } from '../skin-model/skin-model.js';
import { requireAnalysisConsent } from './analysis-consent.guard.js';
import type { Analysis } from './analysis.schema.js';
import { AnalysisService } from './analysis.service.js';
import { estimateSkin } from './estimate/estimate-skin.js';
import { toHttpException } from './photo-errors.js';

const ANALYSIS_TIMEOUT_MS = 20_000;

/** Turns an uploaded photo into a saved analysis. The photo goes only to the skin model. */
@Injectable()
export class PhotoAnalysisService {
  constructor(
    private readonly database: Database,
    private readonly skinModel: SkinModel,
    private readonly analyses: AnalysisService,
  ) {}

  async analyzePhoto(
    userId: string,
    photo: Uint8Array | undefined,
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

    const reading = await this.measureSkin(photo, disconnectSignal);
    const row = this.database.runTransaction(() => {
      // The consent may have been revoked, or the account deleted, while the model ran.
      requireAnalysisConsent(findUser(this.database, userId));
      const createdAt = new Date().toISOString();
      const estimate = estimateSkin({ createdAt, readings: [reading], history: [], answers: null });
      return this.analyses.saveAnalysis({ ...estimate, createdAt, userId, source: 'app' });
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
