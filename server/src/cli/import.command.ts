import { Inject } from '@nestjs/common';
import { CommandRunner, Option } from 'nest-commander';
import { readCsvText } from '../csv/read-csv-text.js';
import { type CsvImport, runCsvImport } from '../csv/run-csv-import.js';
import { Database } from '../database/database.js';
import { resolveArgumentPath } from './resolve-argument-path.js';

/** The base of every `import-* <file>` command. A subclass adds `@Command` and `csvImport`. */
export abstract class ImportCommand<Row> extends CommandRunner {
  protected abstract readonly csvImport: CsvImport<Row>;

  @Inject(Database) private readonly database!: Database;

  @Option({ flags: '--dry-run', description: 'Check the file and report, but save nothing' })
  parseDryRun(): boolean {
    return true;
  }

  async run([path]: [string], { dryRun: isDryRun = false }): Promise<void> {
    const text = readCsvText(resolveArgumentPath(path));
    const summary = runCsvImport(this.database, this.csvImport, text, { isDryRun });

    if (summary.ignoredColumns.length > 0) {
      console.log(`Ignored unknown columns: ${summary.ignoredColumns.join(', ')}.`);
    }
    const counts = `${summary.created} created, ${summary.updated} updated, ${summary.unchanged} unchanged.`;
    console.log(isDryRun ? `Dry run, nothing was saved: ${counts}` : `Imported: ${counts}`);
  }
}
