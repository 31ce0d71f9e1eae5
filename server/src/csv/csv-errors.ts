export interface CsvProblem {
  /** From 1, as a text editor counts. */
  line: number;
  /** A header name, or a position from 1 where the header has no name. */
  column: string;
  message: string;
}

/** Thrown by a row writer to reject the value in `column`. */
export class CellError extends Error {
  constructor(
    readonly column: string,
    message: string,
  ) {
    super(message);
  }
}

/** Lists every problem of a file, one per line of the message. */
export class CsvFileError extends Error {
  constructor(readonly problems: CsvProblem[]) {
    const lines = problems
      .toSorted((left, right) => left.line - right.line)
      .map(({ line, column, message }) => `line ${line}, column ${column}: ${message}`);
    const total = `${problems.length} ${problems.length === 1 ? 'error' : 'errors'}`;
    super([...lines, `${total}. Nothing was imported.`].join('\n'));
  }
}
