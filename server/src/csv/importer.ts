import type { z } from 'zod';
import type { Database } from '../database/database.js';
import type { CellProblem } from './import-problems.js';

/** One row of a CSV file or a worksheet. */
export interface TableRow {
  /** From 1. */
  line: number;
  cells: string[];
}

export interface TableFormat<Row> {
  /**
   * One key per column. A cell reaches its schema as a trimmed string, as `null` when it is empty,
   * and as `undefined` when the file lacks the column. An optional column is therefore `.nullish()`.
   */
  rowSchema: z.ZodType<Row> & Pick<z.ZodObject, 'shape'>;
  /** Other header names of each column. Where a file has several of them, the earliest is read. */
  columnAliases: Record<string, string[]>;
}

export interface RecordChange<Entity> {
  record: Entity;
  /** Absent for a new record. */
  stored: Entity | undefined;
}

export interface RowChange<Entity> extends RecordChange<Entity> {
  /** Doubts that stop the import until the operator confirms the row. */
  confirmations?: CellProblem[];
  /** Ways in which the record will not be shown as the row describes it. */
  notices?: CellProblem[];
}

/** Declared as a method, so that the importer of any record is an `Importer<unknown, unknown>`. */
type RowPlanner<Row, Entity> = { planRow(row: Row): RowChange<Entity> }['planRow'];

export interface Importer<Row, Entity> extends TableFormat<Row> {
  /** The column that an error about a repeated key names. */
  keyColumn: string;
  /** Identifies the record that a row creates or updates. */
  getRowKey(row: Row): string;
  /** Changes whenever the planner's result could. Without it, rows are planned again under the lock. */
  getRevision?(database: Database): number;
  /** The planner only reads. It throws `CellError` to reject a row. */
  createRowPlanner(database: Database): RowPlanner<Row, Entity>;
  /** Computes what it can in advance. The returned function runs under the write lock. */
  prepareSave(database: Database, changes: RecordChange<Entity>[]): () => void;
}
