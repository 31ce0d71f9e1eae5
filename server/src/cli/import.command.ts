import { basename } from 'node:path';
import { Inject } from '@nestjs/common';
import { CommandRunner, Option } from 'nest-commander';
import { type ImportSummary, summarizePlan } from '../csv/apply-import.js';
import { formatProblem, ImportError } from '../csv/import-problems.js';
import { type ImportDecisions, listUnknownValues, planImport } from '../csv/plan-import.js';
import { readImportFile } from '../csv/read-csv-text.js';
import { readTable } from '../csv/read-table.js';
import type { ValueMapping } from '../csv/value-mappings.js';
import { Database } from '../database/database.js';
import { COMMAND_ACTOR_ID } from '../operations/audit/audit.js';
import { importRecords } from '../operations/lists/import-records.js';
import type { RecordList } from '../operations/lists/record-list.js';
import { resolveArgumentPath } from './resolve-argument-path.js';

const MAX_LISTED_LINE_COUNT = 20;

interface ImportOptions {
  dryRun?: boolean;
  confirm?: ImportDecisions['confirmedLines'];
  map?: ValueMapping[];
  sheet?: string;
}

/** How to get past the problems that the operator can decide on without editing the file. */
function listRemedies({ errors, confirmations }: ImportError): string[] {
  const remedies = listUnknownValues(errors).map(
    ({ column, value }) =>
      `To use or skip a value, add --map "${column}:${value}=<option>" or --map "${column}:${value}=skip".`,
  );
  const lines = [...new Set(confirmations.map(({ line }) => line))];
  const confirmation = lines.length > MAX_LISTED_LINE_COUNT ? 'all' : lines.join(',');
  if (lines.length > 0) remedies.push(`If the rows are right, add --confirm ${confirmation}.`);
  return remedies;
}

function printSummary(summary: ImportSummary, isDryRun: boolean): void {
  const { created, updated, unchanged, skipped, notices, ignoredColumns } = summary;
  for (const notice of notices) console.log(formatProblem(notice));
  if (ignoredColumns.length > 0)
    console.log(`Ignored unknown columns: ${ignoredColumns.join(', ')}.`);
  const skippedText = skipped > 0 ? `, ${skipped} skipped` : '';
  const counts = `${created} created, ${updated} updated, ${unchanged} unchanged${skippedText}.`;
  console.log(isDryRun ? `Dry run, nothing was saved: ${counts}` : `Imported: ${counts}`);
}

/** The base of every `import-* <file>` command. A subclass adds `@Command` and `list`. */
export abstract class ImportCommand extends CommandRunner {
  protected abstract readonly list: RecordList;

  @Inject(Database) private readonly database!: Database;

  @Option({ flags: '--dry-run', description: 'Check the file and report, but save nothing' })
  parseDryRun(): boolean {
    return true;
  }

  @Option({ flags: '--confirm <lines>', description: 'Accept doubtful rows: "4,9" or "all"' })
  parseConfirmedLines(text: string): ImportOptions['confirm'] {
    if (text === 'all') return text;
    if (/^\d+(?:,\d+)*$/.test(text)) return text.split(',').map(Number);
    throw new Error(`--confirm: expected "all" or line numbers such as 4,9, received "${text}".`);
  }

  @Option({
    flags: '--map <column:value=option>',
    description: 'Read an unknown value as an option, or "skip" it. Repeatable.',
  })
  parseValueMapping(text: string, previousMappings: ValueMapping[] = []): ValueMapping[] {
    const [, column, value, option] = /^(\w+):(.+)=([^=]+)$/.exec(text) ?? [];
    if (!column || !value || !option) {
      throw new Error(`--map: expected column:value=option, received "${text}".`);
    }
    return [...previousMappings, { column, value, option: option === 'skip' ? null : option }];
  }

  @Option({ flags: '--sheet <name>', description: 'The sheet to read, where several would suit' })
  parseSheetName(name: string): string {
    return name;
  }

  async run(
    [path]: [string],
    { dryRun = false, confirm, map, sheet }: ImportOptions,
  ): Promise<void> {
    const { database, list } = this;
    const bytes = readImportFile(resolveArgumentPath(path));
    const { rows, candidateSheetNames } = await readTable(bytes, list.importer, {
      sheetName: sheet,
    });
    if (!sheet && candidateSheetNames.length > 1) {
      throw new Error(`Add --sheet with one of: ${candidateSheetNames.join(', ')}.`);
    }
    const decisions = { confirmedLines: confirm, valueMappings: map };
    const plan = planImport(database, list.importer, rows, decisions);
    const options = { actorId: COMMAND_ACTOR_ID, fileName: basename(path) };
    try {
      printSummary(
        dryRun ? summarizePlan(plan) : importRecords(database, list, plan, options),
        dryRun,
      );
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      throw new Error([error.message, ...listRemedies(error)].join('\n'), { cause: error });
    }
  }
}
