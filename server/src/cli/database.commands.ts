import { resolve } from 'node:path';
import { Inject } from '@nestjs/common';
import { Command, CommandRunner, Option } from 'nest-commander';
import { CONFIG, type Config } from '../config/config.js';
import { BACKUP_RETENTION_DAYS, BackupRetention } from '../database/backups/backup-retention.js';
import { createBackup } from '../database/backups/backup.js';
import { createDatabase } from '../database/database-file.js';
import { Database } from '../database/database.js';
import { ErasureService } from '../database/erasure/erasure.service.js';
import { resolveArgumentPath } from './resolve-argument-path.js';

@Command({ name: 'create-database', description: 'Create the database at DATABASE_PATH' })
export class CreateDatabaseCommand extends CommandRunner {
  constructor(@Inject(CONFIG) private readonly config: Config) {
    super();
  }

  async run(): Promise<void> {
    const path = resolve(this.config.DATABASE_PATH);
    console.log(createDatabase(path) ? `Created ${path}` : `${path} exists, and is unchanged.`);
  }
}

@Command({
  name: 'backup',
  arguments: '<directory>',
  description: `Copy the database into the directory and delete copies older than ${BACKUP_RETENTION_DAYS} days`,
})
export class BackupCommand extends CommandRunner {
  constructor(
    private readonly database: Database,
    private readonly retention: BackupRetention,
  ) {
    super();
  }

  async run([directory]: [string]): Promise<void> {
    try {
      console.log(`Created ${createBackup(this.database, resolveArgumentPath(directory))}`);
    } finally {
      for (const path of await this.retention.deleteExpiredBackups())
        console.log(`Deleted ${path}`);
    }
  }
}

@Command({
  name: 'restore',
  arguments: '<file>',
  description: 'Replace the database with a backup, and reapply later deletions and withdrawals',
})
export class RestoreCommand extends CommandRunner {
  constructor(@Inject(CONFIG) private readonly config: Config) {
    super();
  }

  @Option({ flags: '--force', description: 'Restore although the revocation log is incomplete' })
  parseForce(): boolean {
    return true;
  }

  async run([file]: [string], { force: isForced = false }): Promise<void> {
    // It loads the whole application, which would slow the start of every other command.
    const { restoreBackup } = await import('./restore-backup.js');
    const result = await restoreBackup(this.config, resolveArgumentPath(file), { isForced });

    console.log(`Restored ${resolve(this.config.DATABASE_PATH)}`);
    console.log(`Reapplied revocations: ${result.reappliedKinds.length}`);
    for (const kind of new Set(result.reappliedKinds)) {
      console.log(`  ${kind}: ${result.reappliedKinds.filter((other) => other === kind).length}`);
    }
    if (result.replacedPath) console.log(`Moved the replaced database to ${result.replacedPath}`);
  }
}

@Command({
  name: 'erase-traces',
  description:
    "Erase the traces of deleted rows from the database's files, as the server does daily",
})
export class EraseTracesCommand extends CommandRunner {
  constructor(private readonly erasure: ErasureService) {
    super();
  }

  async run(): Promise<void> {
    await this.erasure.eraseTraces();
    console.log('Erased the traces of deleted rows.');
  }
}
