import { Injectable, NotFoundException } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { z } from 'zod';
import { ADULT_AGE } from '../accounts/users/age.js';
import { getAgeAndProfile } from '../accounts/users/users.queries.js';
import type { Language } from '../common/language.js';
import { Database } from '../database/database.js';
import { Reapplies, recordRevocation } from '../database/revocations/revocation.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../http/pagination.js';
import type { AdviceRecipient } from './advice.js';
import { ANALYSIS_CREATED, ANALYSIS_DELETED } from './analysis.events.js';
import { toAnalysis } from './analysis.mapper.js';
import {
  deleteAnalyses,
  findAnalysis,
  insertAnalysis,
  listAnalysisPage,
} from './analysis.queries.js';
import type { Analysis } from './analysis.schema.js';
import type { AnalysisRow, NewAnalysis } from './analysis.tables.js';
import { getSkinTraits } from './skin-traits.js';

const sortKeySchema = z.tuple([z.string(), z.int()]);

function createNotFoundException(): NotFoundException {
  return new NotFoundException('The user has no analysis with this id.');
}

const ANALYSIS_DELETION = { kind: 'analysis_deletion', subjectTableName: 'users' };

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
    return toAnalysis(row, this.getRecipient(row.userId), language);
  }

  listAnalyses(userId: string, { cursor, limit }: PageQuery, language: Language): Page<Analysis> {
    const after = decodeCursor(cursor, sortKeySchema);
    const rows = listAnalysisPage(this.database, userId, { rowCount: limit + 1, after });
    const { items, nextCursor } = createPage(rows, limit, (row) => [row.createdAt, row.rowId]);
    const recipient = this.getRecipient(userId);
    return { items: items.map((row) => toAnalysis(row, recipient, language)), nextCursor };
  }

  getAnalysis(userId: string, analysisId: string, language: Language): Analysis {
    return this.describeAnalysis(this.getOwnRow(userId, analysisId), language);
  }

  getOwnRow(userId: string, analysisId: string): AnalysisRow {
    const row = findAnalysis(this.database, analysisId);
    if (row?.userId !== userId) throw createNotFoundException();
    return row;
  }

  deleteAnalysis(userId: string, analysisId: string): void {
    if (this.deleteRows(userId, analysisId) === 0) throw createNotFoundException();
  }

  deleteAllAnalyses(userId: string): void {
    this.deleteRows(userId);
  }

  private getRecipient(userId: string): AdviceRecipient {
    const { age, profile } = getAgeAndProfile(this.database, userId);
    return { age, profile, skinType: getSkinTraits(this.database, userId, profile).skinType };
  }

  /** Returns the number of deleted rows. */
  @Reapplies(ANALYSIS_DELETION)
  private deleteRows(userId: string, analysisId?: string): number {
    return this.database.runTransaction(() => {
      const rowCount = deleteAnalyses(this.database, userId, analysisId);
      if (rowCount === 0) return 0;
      this.events.emit(ANALYSIS_DELETED, userId);
      recordRevocation(this.database, ANALYSIS_DELETION, userId, analysisId);
      return rowCount;
    });
  }
}
