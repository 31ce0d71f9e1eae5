import { Injectable, NotFoundException, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ADULT_AGE } from '../accounts/users/age.js';
import { UserDataRegistry } from '../accounts/users/user-data.registry.js';
import { getAgeAndProfile } from '../accounts/users/users.queries.js';
import type { Language } from '../common/language.js';
import { Database } from '../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../http/pagination.js';
import { ANALYSIS_CREATED, ANALYSIS_DELETED } from './analysis.events.js';
import { findAnalyses, NEWEST_FIRST } from './analysis.queries.js';
import { type Analysis, toAnalysis } from './analysis.schema.js';
import { analyses, type AnalysisRow, type NewAnalysis } from './analysis.tables.js';

const sortKeySchema = z.tuple([z.string(), z.int()]);

function createNotFoundException(): NotFoundException {
  return new NotFoundException('The user has no analysis with this id.');
}

/** Stores and reads analyses of either source. */
@Injectable()
export class AnalysisService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
    private readonly userData: UserDataRegistry,
  ) {}

  onModuleInit(): void {
    this.userData.register({
      tables: [analyses],
      exportRecords: (user) => ({
        analyses: this.database.orm
          .select()
          .from(analyses)
          .where(eq(analyses.userId, user.id))
          .orderBy(...NEWEST_FIRST)
          .all(),
      }),
    });
  }

  /** Saves the analysis, without wrinkles for a minor, and emits `ANALYSIS_CREATED`. */
  saveAnalysis(analysis: NewAnalysis): AnalysisRow {
    return this.database.runTransaction(() => {
      const isMinor = getAgeAndProfile(this.database, analysis.userId).age < ADULT_AGE;
      const concerns = isMinor ? { ...analysis.concerns, wrinkles: null } : analysis.concerns;
      const row = this.database.orm
        .insert(analyses)
        .values({ ...analysis, concerns })
        .returning()
        .get();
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
    const rows = findAnalyses(this.database, userId, { rowCount: limit + 1, after });
    const { items, nextCursor } = createPage(rows, limit, (row) => [row.createdAt, row.rowId]);
    const recipient = getAgeAndProfile(this.database, userId);
    return { items: items.map((row) => toAnalysis(row, recipient, language)), nextCursor };
  }

  getAnalysis(userId: string, analysisId: string, language: Language): Analysis {
    const row = this.database.orm
      .select()
      .from(analyses)
      .where(and(eq(analyses.userId, userId), eq(analyses.id, analysisId)))
      .get();
    if (!row) throw createNotFoundException();
    return this.describeAnalysis(row, language);
  }

  deleteAnalysis(userId: string, analysisId: string): void {
    if (this.deleteRows(userId, eq(analyses.id, analysisId)) === 0) throw createNotFoundException();
  }

  deleteAllAnalyses(userId: string): void {
    this.deleteRows(userId);
  }

  /** Returns the number of deleted rows. */
  private deleteRows(userId: string, condition?: SQL): number {
    return this.database.runTransaction(() => {
      const { changes } = this.database.orm
        .delete(analyses)
        .where(and(eq(analyses.userId, userId), condition))
        .run();
      if (changes > 0) this.events.emit(ANALYSIS_DELETED, userId);
      return changes;
    });
  }
}
