import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../accounts/users/users.tables.js';
import { type ConcernKey, SKIN_TYPES, TRAIT_SOURCES, type Zone } from '../common/skin-options.js';
import { createIdColumn, createTimestampColumn } from '../database/columns.js';
import type { Reading } from '../skin-model/skin-model.js';
import type { ConcernEstimate, SkinEstimate } from './estimate/estimate-skin.js';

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
    skinTypeSource: text({ enum: TRAIT_SOURCES }).notNull().default('photo'),
    toneSource: text({ enum: TRAIT_SOURCES }).notNull().default('photo'),
    /** Both are `null` for a clinic's analysis and for one of model 2. */
    ranges: text({ mode: 'json' }).$type<SkinEstimate['ranges']>(),
    measurementNoise: text({ mode: 'json' }).$type<SkinEstimate['measurementNoise']>(),
    hiddenScores: text({ mode: 'json' })
      .$type<SkinEstimate['hiddenScores']>()
      .notNull()
      .default({}),
    unconfirmedConcerns: text({ mode: 'json' }).$type<ConcernKey[]>().notNull().default([]),
    /** The number of rows in `analysis_readings`. */
    readingCount: integer().notNull().default(0),
    /** A photo came from the gallery, so its left and right are unknown. */
    mayBeMirrored: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('analyses_user_id_created_at').on(table.userId, table.createdAt),
    index('analyses_user_id_source_created_at').on(table.userId, table.source, table.createdAt),
  ],
);

/** What each photo of an analysis showed. Later estimates replay these. */
export const analysisReadings = sqliteTable(
  'analysis_readings',
  {
    analysisId: text()
      .notNull()
      .references(() => analyses.id, { onDelete: 'cascade' }),
    /** In the order of capture, from 0. */
    photoIndex: integer().notNull(),
    reading: text({ mode: 'json' }).$type<Reading>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.analysisId, table.photoIndex] })],
);

export type AnalysisRow = typeof analyses.$inferSelect;
export type NewAnalysis = typeof analyses.$inferInsert;
