import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../accounts/users/users.tables.js';
import { analyses } from '../analysis/analysis.tables.js';
import { products } from '../catalog/catalog.tables.js';
import { PRODUCT_CATEGORIES } from '../catalog/product-options.js';
import { createIdColumn } from '../database/columns.js';
import type { RoutineUpdate } from './routine-update.schema.js';
import type { CheaperSwap } from './rules/cheaper-swap.js';
import {
  type InactiveStep,
  PACES,
  type PastProduct,
  PERIODS,
  STEP_ROLES,
  UNKNOWN_START_DATE,
} from './rules/routine-plan.js';
import type { StoredStepChange } from './rules/step-changes.js';

export interface StoredUpdate extends Omit<RoutineUpdate, 'id' | 'stepChanges'> {
  /** The first release stored none; `createdAt` then identifies the update. */
  id?: string;
  stepChanges: StoredStepChange[];
  /** The latest analysis at the time, the one before it and the baseline, where they existed. */
  analysisIds: string[];
}

type StoredInactiveStep = Omit<InactiveStep, 'product'> & { productId: string };

/** The result of `findCheaperSwap`, which is too slow to run on every read. */
interface StoredCheaperSwap {
  catalogRevision: number;
  swap: CheaperSwap | null;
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
    pace: text({ enum: PACES }).notNull().default('complete'),
    /** The first day of the eight-week plan. `null` stands for the date of the baseline. */
    planStartDate: text(),
    inactiveSteps: text({ mode: 'json' }).$type<StoredInactiveStep[]>().notNull().default([]),
    pastProducts: text({ mode: 'json' }).$type<PastProduct[]>().notNull().default([]),
    cheaperSwap: text({ mode: 'json' }).$type<StoredCheaperSwap>(),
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
    /** The id of an owned product that is not in the catalogue. */
    customProductId: text(),
    isManual: integer({ mode: 'boolean' }).notNull(),
    startDate: text().notNull().default(UNKNOWN_START_DATE),
  },
  (table) => [primaryKey({ columns: [table.routineId, table.period, table.category] })],
);

export type RoutineRow = typeof routines.$inferSelect;
