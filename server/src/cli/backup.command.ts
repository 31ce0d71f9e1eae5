import { Command, CommandRunner } from 'nest-commander';
import { BACKUP_RETENTION_DAYS, createBackup, deleteExpiredBackups } from '../database/backup.js';
import { Database } from '../database/database.js';
import { resolveArgumentPath } from './resolve-argument-path.js';

@Command({
  name: 'backup',
  arguments: '<directory>',
  description: `Copy the database into the directory and delete copies older than ${BACKUP_RETENTION_DAYS} days`,
})
export class BackupCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([directory]: [string]): Promise<void> {
    const outputDirectory = resolveArgumentPath(directory);
    console.log(`Created ${createBackup(this.database, outputDirectory)}`);
    for (const path of deleteExpiredBackups(outputDirectory)) console.log(`Deleted ${path}`);
  }
}
