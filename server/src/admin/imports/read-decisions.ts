import type { ValueMapping } from '../../csv/value-mappings.js';
import type { FormValues } from '../http/posted-form.js';
import { NO_DECISIONS, type UploadDecisions } from './import-tasks.js';
import type { StagedImport } from './staged-imports.service.js';

export const SKIP_OPTION = 'skip';

export const getMappingField = (index: number) => `mapping-${index}`;

export const getLineField = (line: number) => `line-${line}`;

function readMappings({ preview }: StagedImport, values: FormValues): ValueMapping[] {
  return preview.unknownValues.flatMap(({ column, value, options }, index): ValueMapping | [] => {
    const option = values[getMappingField(index)] ?? '';
    if (option === SKIP_OPTION) return { column, value, option: null };
    return options.includes(option) ? { column, value, option } : [];
  });
}

/** The decisions after the preview's form whose button sent `decision`. */
export function readDecisions(staged: StagedImport, values: FormValues): UploadDecisions {
  const { decisions } = staged.upload;
  const { error: errorLines, needs_confirmation: doubtfulLines } = staged.preview.lines;
  const listLines = (choice: string) =>
    doubtfulLines.filter((line) => values[getLineField(line)] === choice);
  const addLines = (confirmedLines: number[], skippedLines: number[]) => ({
    ...decisions,
    confirmedLines: decisions.confirmedLines.concat(confirmedLines),
    skippedLines: decisions.skippedLines.concat(skippedLines),
  });

  switch (values.decision) {
    case 'sheet':
      return { ...NO_DECISIONS, sheetName: values.sheetName };
    case 'mappings':
      return {
        ...decisions,
        valueMappings: [...decisions.valueMappings, ...readMappings(staged, values)],
      };
    case 'lines':
      return addLines(listLines('confirm'), listLines(SKIP_OPTION));
    case 'confirm_others': {
      const skippedLines = listLines(SKIP_OPTION);
      return addLines(
        doubtfulLines.filter((line) => !skippedLines.includes(line)),
        skippedLines,
      );
    }
    case 'skip_errors':
      return addLines([], errorLines);
    case 'reset':
      return { ...NO_DECISIONS, sheetName: decisions.sheetName };
    default:
      return decisions;
  }
}
