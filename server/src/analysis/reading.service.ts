import { Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { ADULT_AGE } from '../accounts/users/age.js';
import { getAgeAndProfile } from '../accounts/users/users.queries.js';
import { Database } from '../database/database.js';
import type { Reading } from '../skin-model/skin-model.js';
import { ANALYSIS_REFINED } from './analysis.events.js';
import {
  getReadingsById,
  insertReading,
  listAnalysisPage,
  updateAnalysis,
} from './analysis.queries.js';
import { AnalysisService } from './analysis.service.js';
import type { AnalysisRow } from './analysis.tables.js';
import { type EstimateInput, estimateSkin, type SkinEstimate } from './estimate/estimate-skin.js';
import { createRefinementClosedException, requireRefinable } from './refinement.js';
import { isRepeatedReading, removeRepeatedReadings } from './repeated-readings.js';
import { getCurrentAnswers, getSkinTraits } from './skin-traits.js';

/** Older analyses no longer move an estimate. */
const MAX_HISTORY_LENGTH = 50;

export interface MeasuredPhoto {
  reading: Reading;
  mayBeMirrored: boolean;
}

/** Stores the reading of a photo, with the estimate that follows from the user's readings. */
@Injectable()
export class ReadingService {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
    private readonly analyses: AnalysisService,
  ) {}

  startAnalysis(userId: string, photo: MeasuredPhoto): AnalysisRow {
    return this.database.runTransaction(() => {
      const reading = this.removeWrinklesOfMinor(userId, photo.reading);
      const createdAt = new Date().toISOString();
      const row = this.analyses.saveAnalysis({
        ...this.computeEstimate({ userId, createdAt }, [reading]),
        userId,
        createdAt,
        source: 'app',
        readingCount: 1,
        mayBeMirrored: photo.mayBeMirrored,
      });
      insertReading(this.database, { analysisId: row.id, photoIndex: 0, reading });
      return row;
    });
  }

  /** A photo that the analysis already has changes nothing. */
  refineAnalysis(userId: string, analysisId: string, photo: MeasuredPhoto): AnalysisRow {
    return this.database.runTransaction(() => {
      const row = this.analyses.getOwnRow(userId, analysisId);
      requireRefinable(row);
      const reading = this.removeWrinklesOfMinor(userId, photo.reading);
      const [first, ...others] = getReadingsById(this.database, [row]).get(row.id) ?? [];
      if (first?.modelVersion !== reading.modelVersion) throw createRefinementClosedException();
      if (isRepeatedReading(reading, [first, ...others])) return row;

      insertReading(this.database, { analysisId, photoIndex: row.readingCount, reading });
      const refinedRow = updateAnalysis(this.database, analysisId, {
        ...this.computeEstimate(row, [first, ...others, reading]),
        readingCount: row.readingCount + 1,
        mayBeMirrored: row.mayBeMirrored || photo.mayBeMirrored,
      });
      this.events.emit(ANALYSIS_REFINED, userId, analysisId);
      return refinedRow;
    });
  }

  private removeWrinklesOfMinor(userId: string, reading: Reading): Reading {
    if (getAgeAndProfile(this.database, userId).age >= ADULT_AGE) return reading;
    const { wrinkles: _reason, ...hiddenScores } = reading.hiddenScores;
    return { ...reading, scores: { ...reading.scores, wrinkles: null }, hiddenScores };
  }

  private computeEstimate(
    { id, userId, createdAt }: { id?: string; userId: string; createdAt: string },
    readings: EstimateInput['readings'],
  ): SkinEstimate {
    const { profile } = getAgeAndProfile(this.database, userId);
    const rows = listAnalysisPage(this.database, userId, { rowCount: MAX_HISTORY_LENGTH })
      .filter((row) => row.id !== id)
      .toReversed();
    const readingsById = getReadingsById(this.database, rows);
    const history = rows.map((row) => ({ ...row, readings: readingsById.get(row.id) ?? [] }));
    const estimate = estimateSkin({
      createdAt,
      readings,
      history: removeRepeatedReadings(history, readings),
      answers: getCurrentAnswers(this.database, userId, profile),
    });
    // The photo's guess is used only for a trait that has no other source.
    const traits = getSkinTraits(this.database, userId, profile);
    return {
      ...estimate,
      skinType: traits.skinType ?? estimate.skinType,
      skinTypeSource: traits.skinTypeSource ?? estimate.skinTypeSource,
      tone: traits.tone ?? estimate.tone,
      toneSource: traits.toneSource ?? estimate.toneSource,
    };
  }
}
