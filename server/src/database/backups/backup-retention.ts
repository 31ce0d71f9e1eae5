import { existsSync, statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { MEMORY_PATH } from '../database-file.js';
import { Database } from '../database.js';
import { Job } from '../job.decorator.js';
import { backupDirectories } from './backups.tables.js';

/** A deleted account has then left every copy before the promised 30 days. */
export const BACKUP_RETENTION_DAYS = 28;

const COPY_NAME = /^vico-(\d{8}T\d{9}Z)\.sqlite(\.partial|\.replaced)?(-wal|-shm|-journal)?$/;

const formatTimestamp = (time: Date) => time.toISOString().replaceAll(/[-:.]/g, '');

export function formatCopyName(): string {
  return `vico-${formatTimestamp(new Date())}.sqlite`;
}

/** The time in the name counts too, because copying a file resets its modification time. */
export function isCopyOlderThan(path: string, dayCount: number): boolean {
  const limit = subDays(new Date(), dayCount);
  const timestamp = COPY_NAME.exec(basename(path))?.[1];
  return statSync(path).mtime < limit || (!!timestamp && timestamp < formatTimestamp(limit));
}

@Injectable()
export class BackupRetention {
  constructor(private readonly database: Database) {}

  /** Deletes the expired backups and replaced databases, and returns their paths. */
  @Job({ intervalMs: 60 * 60_000 })
  async deleteExpiredBackups(): Promise<string[]> {
    const { orm, path: databasePath } = this.database;
    if (databasePath === MEMORY_PATH) return [];
    const rows = orm.select().from(backupDirectories).all();
    const directories = [dirname(databasePath), ...rows.map(({ path }) => path)];
    const deletedPaths: string[] = [];
    for (const directory of directories.filter((path) => existsSync(path))) {
      for (const name of await readdir(directory)) {
        const path = resolve(directory, name);
        const isCopy = COPY_NAME.test(name) && !path.startsWith(resolve(databasePath));
        if (!isCopy || !isCopyOlderThan(path, BACKUP_RETENTION_DAYS)) continue;
        await rm(path, { force: true });
        deletedPaths.push(path);
      }
    }
    return deletedPaths;
  }
}
