import { Injectable, NotFoundException } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { z } from 'zod';
import { ADULT_AGE } from '../accounts/users/age.js';
import { getAgeAndProfile } from '../accounts/users/users.queries.js';
import type { Language } from '../common/language.js';
import { Database } from '../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../http/pagination.js';
import { ANALYSIS_CREATED, ANALYSIS_DELETED } from './analysis.events.js';
import {
  deleteAnalyses,
  findAnalysis,
  insertAnalysis,
  listAnalysisPage,
} from './analysis.queries.js';
import { type Analysis, toAnalysis } from './analysis.schema.js';
import type { AnalysisRow, NewAnalysis } from './analysis.tables.js';

const sortKeySchema = z.tuple([z.string(), z.int()]);

function createNotFoundException(): NotFoundException {
  return new NotFoundException('The user has no analysis with this id.');
}

/** Stores and reads analyses of either source. */
@Injectable()
export class AnalysisService {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
  ) {}

  /** Saves the analysis, without wrinkles for a minor, and emits `ANALYSIS_CREATED`. */
  saveAnalysis(analysis: NewAnalysis): AnalysisRow {
    return this.database.runTransaction(() => {
      const isMinor = getAgeAndProfile(this.database, analysis.userId).age < ADULT_AGE;
      const concerns = isMinor ? { ...analysis.concerns, wrinkles: null } : analysis.concerns;
      const row = insertAnalysis(this.database, { ...analysis, concerns });
      this.events.emit(ANALYSIS_CREATED, row.userId);
      return row;
    });
  }

  /** The response for `row`, with advice for its owner's current age and profile. */
  describeAnalysis(row: AnalysisRow, language: Language): Analysis {
    return toAnalysis(row, getAgeAndProfile(this.database, row.userId), language);
  }

  listAnalyses(userId: string, { cursor, limit }: PageQuery, language: Language): Page<Analysis> {
    const after = decodeCursor(cursor, sortKeySchema);
    const rows = listAnalysisPage(this.database, userId, { rowCount: limit + 1, after });
    const { items, nextCursor } = createPage(rows, limit, (row) => [row.createdAt, row.rowId]);
    const recipient = getAgeAndProfile(this.database, userId);
    return { items: items.map((row) => toAnalysis(row, recipient, language)), nextCursor };
  }

  getAnalysis(userId: string, analysisId: string, language: Language): Analysis {
    const row = findAnalysis(this.database, analysisId);
    if (row?.userId !== userId) throw createNotFoundException();
    return this.describeAnalysis(row, language);
  }

  deleteAnalysis(userId: string, analysisId: string): void {
    if (this.deleteRows(userId, analysisId) === 0) throw createNotFoundException();
  }

  deleteAllAnalyses(userId: string): void {
    this.deleteRows(userId);
  }

  /** Returns the number of deleted rows. */
  private deleteRows(userId: string, analysisId?: string): number {
    return this.database.runTransaction(() => {
      const rowCount = deleteAnalyses(this.database, userId, analysisId);
      if (rowCount > 0) this.events.emit(ANALYSIS_DELETED, userId);
      return rowCount;
    });
  }
}
