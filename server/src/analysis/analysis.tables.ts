import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../accounts/users/users.tables.js';
import { type ConcernKey, SKIN_TYPES, type Zone } from '../common/skin-options.js';
import { createIdColumn, createTimestampColumn } from '../database/columns.js';
import type { ConcernEstimate } from './estimate/estimate-skin.js';

export const ANALYSIS_SOURCES = ['app', 'clinic'] as const;

/** A clinic reports only a severity, so its `confidence` is `null` and its `zones` are empty. */
export interface StoredConcern extends Omit<ConcernEstimate, 'confidence'> {
  confidence: ConcernEstimate['confidence'] | null;
}

export const analyses = sqliteTable(
  'analyses',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    createdAt: createTimestampColumn(),
    source: text({ enum: ANALYSIS_SOURCES }).notNull(),
    /** `null` for a clinic's analysis. */
    modelVersion: text(),
    skinType: text({ enum: SKIN_TYPES }).notNull(),
    tone: integer().notNull(),
    texture: integer().notNull(),
    oiliness: integer().notNull(),
    /** A concern that was not measured is `null`. */
    concerns: text({ mode: 'json' }).$type<Record<ConcernKey, StoredConcern | null>>().notNull(),
    coveredZones: text({ mode: 'json' }).$type<Zone[]>().notNull(),
  },
  (table) => [index('analyses_user_id_created_at').on(table.userId, table.createdAt)],
);

export type AnalysisRow = typeof analyses.$inferSelect;
export type NewAnalysis = typeof analyses.$inferInsert;
