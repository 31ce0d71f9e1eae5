import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../accounts/users/users.tables.js';
import { analyses } from '../analysis/analysis.tables.js';
import { products } from '../catalog/catalog.tables.js';
import { PRODUCT_CATEGORIES } from '../catalog/product-options.js';
import { createIdColumn } from '../database/columns.js';
import type { RoutineUpdate } from './routine-update.schema.js';
import { PERIODS, STEP_ROLES } from './rules/routine-plan.js';

export interface StoredUpdate extends RoutineUpdate {
  /** The analyses whose scores `skinChanges` repeats. */
  analysisIds: string[];
}

const createAnalysisIdColumn = () => text().references(() => analyses.id, { onDelete: 'set null' });

export const createStepKeyColumns = () => ({
  period: text({ enum: PERIODS }).notNull(),
  category: text({ enum: PRODUCT_CATEGORIES }).notNull(),
});

export const routines = sqliteTable(
  'routines',
  {
    id: createIdColumn(),
    userId: createUserIdColumn().unique(),
    /** The latest analysis that the routine was checked against. */
    basedOnAnalysisId: createAnalysisIdColumn(),
    /** The analysis that started the current version, whose concerns the routine targets. */
    baselineAnalysisId: createAnalysisIdColumn(),
    version: integer().notNull(),
    updatedAt: text().notNull(),
    /** Newest first. */
    updates: text({ mode: 'json' }).$type<StoredUpdate[]>().notNull(),
  },
  // Without these, deleting an analysis would scan every routine.
  (table) => [
    index('routines_based_on_analysis_id').on(table.basedOnAnalysisId),
    index('routines_baseline_analysis_id').on(table.baselineAnalysisId),
  ],
);

export const routineSteps = sqliteTable(
  'routine_steps',
  {
    routineId: text()
      .notNull()
      .references(() => routines.id, { onDelete: 'cascade' }),
    ...createStepKeyColumns(),
    order: integer().notNull(),
    role: text({ enum: STEP_ROLES }).notNull(),
    productId: text().references(() => products.id),
    isManual: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.routineId, table.period, table.category] })],
);

export type RoutineRow = typeof routines.$inferSelect;
