import { applyImport } from '../../src/csv/apply-import.js';
import { ImportError } from '../../src/csv/import-problems.js';
import type { Importer } from '../../src/csv/importer.js';
import { parseCsvTable } from '../../src/csv/parse-csv-table.js';
import { type ImportDecisions, planImport } from '../../src/csv/plan-import.js';
import type { Database } from '../../src/database/database.js';

export function planCsv<Row, Entity>(
  database: Database,
  importer: Importer<Row, Entity>,
  text: string,
  decisions?: ImportDecisions,
) {
  return planImport(database, importer, parseCsvTable(text, importer), decisions);
}

export function importCsv<Row, Entity>(
  database: Database,
  importer: Importer<Row, Entity>,
  text: string,
  decisions?: ImportDecisions,
) {
  return applyImport(database, planCsv(database, importer, text, decisions));
}

/** The error with which `runImport` rejects its file. */
export function getImportError(runImport: () => unknown): ImportError {
  try {
    runImport();
  } catch (error) {
    if (error instanceof ImportError) return error;
    throw error;
  }
  throw new Error('Expected the import to fail with an ImportError.');
}
