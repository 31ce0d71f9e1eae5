/** Each identifies one wording, so that a page can show a problem in another language. */
export type ProblemCode =
  // The file and its header.
  | 'file_too_large'
  | 'workbook_too_large'
  | 'too_many_rows'
  | 'unreadable_workbook'
  | 'unknown_sheet'
  | 'no_header'
  | 'no_rows'
  | 'missing_column'
  | 'repeated_column'
  | 'unclosed_quote'
  | 'surplus_cell'
  | 'repeated_record'
  | 'key_in_use'
  | 'key_changed'
  // Any cell.
  | 'required'
  | 'too_long'
  | 'formula_error'
  | 'control_character'
  | 'broken_encoding'
  | 'invalid_integer'
  | 'unknown_value'
  // The catalogue.
  | 'scientific_notation'
  | 'invalid_url'
  | 'url_credentials'
  | 'tracking_parameter'
  | 'invalid_host'
  | 'host_in_use'
  | 'wrong_host'
  | 'invalid_price'
  | 'ambiguous_price'
  | 'price_out_of_range'
  | 'invalid_date'
  | 'future_date'
  | 'medicine'
  | 'inverted_tone_range'
  | 'unknown_sku'
  | 'unknown_store'
  | 'store_retired'
  | 'store_restored'
  | 'check_date_kept'
  | 'sku_leading_zeros'
  | 'price_jump'
  | 'price_outlier'
  | 'no_full_ingredient_list'
  | 'unreadable_size'
  | 'stays_retired'
  // Professionals.
  | 'invalid_phone'
  | 'unknown_city'
  | 'invalid_degrees'
  | 'far_from_city'
  | 'invalid_registration'
  | 'invalid_rqe'
  | 'unknown_time_zone'
  | 'invalid_practice_phone'
  | 'invalid_list'
  | 'own_edit_kept'
  | 'street_address_kept'
  | 'time_zone_changed'
  | 'specialty_without_rqe';

export interface ProblemDescription {
  code: ProblemCode;
  /** In English, for the commands. */
  message: string;
  /** The values that `message` names. */
  parameters?: Record<string, string | number | string[]>;
}

export interface CellProblem extends ProblemDescription {
  column: string;
}

/** An error, a request for confirmation or a notice. */
export interface ImportProblem extends ProblemDescription {
  /** From 1, as a text editor counts. `null` for the file as a whole. */
  line: number | null;
  /** A column's English name, or its position from 1 where it has none. */
  column: string | null;
  /** The cell, or the item of a list, that the problem is about. */
  value: string | null;
}

const MAX_QUOTED_VALUE_LENGTH = 80;

function quoteValue(value: string): string {
  const isLong = value.length > MAX_QUOTED_VALUE_LENGTH;
  return JSON.stringify(isLong ? `${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}...` : value);
}

export function formatProblem({ line, column, value, message }: ImportProblem): string {
  const position = line === null ? '' : `line ${line}, column ${column}: `;
  return `${position}${value === null ? '' : `${quoteValue(value)}: `}${message}`;
}

/** Thrown by a row planner to reject a cell. */
export class CellError extends Error {
  constructor(readonly problem: CellProblem) {
    super(problem.message);
  }
}

function formatTotals(errors: ImportProblem[], confirmations: ImportProblem[]): string[] {
  const lineCount = new Set(confirmations.map(({ line }) => line)).size;
  return [
    errors.length > 0 && `${errors.length} ${errors.length === 1 ? 'error' : 'errors'}.`,
    lineCount > 0 && `${lineCount} ${lineCount === 1 ? 'row needs' : 'rows need'} confirmation.`,
  ].filter((total) => total !== false);
}

/** Everything that keeps a file from being imported, one problem per line of the message. */
export class ImportError extends Error {
  constructor(
    readonly errors: ImportProblem[],
    readonly confirmations: ImportProblem[] = [],
  ) {
    const lines = [...errors, ...confirmations]
      .sort((left, right) => (left.line ?? 0) - (right.line ?? 0))
      .map(formatProblem);
    const totals = [...formatTotals(errors, confirmations), 'Nothing was imported.'];
    super([...lines, totals.join(' ')].join('\n'));
  }
}

export function createFileError(description: ProblemDescription): ImportError {
  return new ImportError([{ line: null, column: null, value: null, ...description }]);
}
