import { CsvFileError, type CsvProblem } from '../../src/csv/csv-errors.js';

/** The problems with which `runImport` rejects its file. */
export function getCsvProblems(runImport: () => unknown): CsvProblem[] {
  try {
    runImport();
  } catch (error) {
    if (error instanceof CsvFileError) return error.problems;
    throw error;
  }
  throw new Error('Expected the import to fail with a CsvFileError.');
}
