import { createHash } from 'node:crypto';
import { mapKeys } from '../../common/map-keys.js';
import type { ImportProblem } from '../../csv/import-problems.js';
import {
  type ImportPlan,
  listUnknownValues,
  type PlannedRow,
  type UnknownValue,
} from '../../csv/plan-import.js';
import type { Cells } from '../../csv/value-mappings.js';
import type { Database } from '../../database/database.js';
import type { FieldChange } from '../../operations/audit/audit.js';
import { listFieldChanges } from '../../operations/lists/import-records.js';
import type { ListName, RecordList } from '../../operations/lists/record-list.js';
import { PAGE_SIZE } from '../http/paging.js';
import { abbreviateChange, abbreviateText } from '../records/abbreviate-change.js';

/** In the order in which they need attention. A row with a notice is also under its status. */
export const PREVIEW_TABS = [
  'error',
  'needs_confirmation',
  'notice',
  'updated',
  'created',
  'skipped',
] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

/** The cells that tell a new record's row from the others, after its name. */
const SUMMARY_COLUMNS: Record<ListName, string[]> = {
  products: ['brand', 'category', 'skin_types', 'size'],
  offers: ['price', 'url'],
  stores: ['host'],
  professionals: ['phone', 'specialty', 'registration', 'city'],
};

const MAX_UNKNOWN_VALUE_COUNT = 50;

export interface PreviewRow {
  line: number;
  label: string;
  summary: string;
  problems: ImportProblem[];
  changes: FieldChange[];
}

export interface ImportPreview {
  /** Differs when applying the same file would do anything else. */
  planHash: string;
  lines: Record<PreviewTab, number[]>;
  /** The JSON of each page of `PreviewRow`s. Cloning 40,000 objects would stall the main thread. */
  pages: Record<PreviewTab, string[]>;
  unchangedCount: number;
  /** The most frequent ones. The others appear once those are mapped. */
  unknownValues: (Omit<UnknownValue, 'lines'> & { rowCount: number })[];
  ignoredColumns: string[];
}

/** With the file and the decisions fixed, a record differs only if its stored one or its problems do. */
export function hashPlan(
  { decisions }: ImportPlan<unknown, unknown>,
  rows: PlannedRow<unknown>[],
): string {
  const hash = createHash('sha256').update(JSON.stringify(decisions.valueMappings ?? []));
  for (const { line, status, problems, notices, change } of rows) {
    hash.update(JSON.stringify([line, status, problems, notices, change?.stored]));
  }
  return hash.digest('hex');
}

function toPreviewRow(
  database: Database,
  list: RecordList,
  row: PlannedRow<unknown>,
  fileCells: Cells,
): PreviewRow {
  const { line, change } = row;
  const problems = [...row.problems, ...row.notices].map((problem) => ({
    ...problem,
    value: problem.value && abbreviateText(problem.value),
  }));
  if (!change) {
    const names = [fileCells.name, fileCells.sku, fileCells.store].filter(Boolean);
    return { line, label: abbreviateText(names.join(' · ')), summary: '', problems, changes: [] };
  }
  const newCells = change.stored ? {} : list.toCells(database, change.record);
  return {
    line,
    label: list.toSubject(database, change.record).label,
    summary: abbreviateText(
      SUMMARY_COLUMNS[list.name].flatMap((column) => newCells[column] || []).join(' · '),
    ),
    problems,
    changes: listFieldChanges(database, list, change).map(abbreviateChange),
  };
}

function splitPages(rows: PreviewRow[]): string[] {
  return Array.from({ length: Math.ceil(rows.length / PAGE_SIZE) }, (_, index) =>
    JSON.stringify(rows.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE)),
  );
}

export function createPreview(
  database: Database,
  list: RecordList,
  plan: ImportPlan<unknown, unknown>,
): ImportPreview {
  const cellsByLine = new Map(plan.table.rows.map(({ line, cells }) => [line, cells]));
  const rowsByTab = mapKeys(PREVIEW_TABS, (tab) =>
    plan.rows
      .filter((row) => (tab === 'notice' ? row.notices.length > 0 : row.status === tab))
      .map((row) => toPreviewRow(database, list, row, cellsByLine.get(row.line) ?? {})),
  );
  return {
    planHash: hashPlan(plan, plan.rows),
    lines: mapKeys(PREVIEW_TABS, (tab) => rowsByTab[tab].map(({ line }) => line)),
    pages: mapKeys(PREVIEW_TABS, (tab) => splitPages(rowsByTab[tab])),
    unchangedCount: plan.rows.filter(({ status }) => status === 'unchanged').length,
    unknownValues: listUnknownValues(plan.rows.flatMap(({ problems }) => problems))
      .map(({ lines, ...unknownValue }) => ({ ...unknownValue, rowCount: new Set(lines).size }))
      .sort((left, right) => right.rowCount - left.rowCount)
      .slice(0, MAX_UNKNOWN_VALUE_COUNT),
    ignoredColumns: plan.table.ignoredColumns.map(abbreviateText),
  };
}
