import { realpathSync } from 'node:fs';
import { open } from 'node:fs/promises';
import type Sqlite from 'better-sqlite3';

/**
 * Makes a connection's commits durable from the thread pool. With `synchronous = FULL` the commit
 * itself would sync, and stall every request for as long as a backup keeps the disk busy.
 */
export class WalSync {
  private readonly changeCountQuery: Sqlite.Statement<[], number>;
  private readonly walPath: string;
  private syncedChangeCount = 0;
  private runningSync?: Promise<void>;

  constructor(connection: Sqlite.Database) {
    this.walPath = `${realpathSync(connection.name)}-wal`;
    connection.pragma('synchronous = NORMAL');
    this.changeCountQuery = connection.prepare<[], number>('select total_changes()').pluck();
  }

  /** Resolves once every earlier commit is on the disk. Concurrent callers share one sync. */
  async syncCommits(): Promise<void> {
    const changeCount = this.getChangeCount();
    while (this.syncedChangeCount < changeCount) {
      this.runningSync ??= this.syncFile().finally(() => (this.runningSync = undefined));
      await this.runningSync;
    }
  }

  private getChangeCount(): number {
    return this.changeCountQuery.get() ?? 0;
  }

  /** SQLite holds no lock on the WAL file, so closing this descriptor releases none. */
  private async syncFile(): Promise<void> {
    const changeCount = this.getChangeCount();
    const file = await open(this.walPath, 'r+');
    try {
      await file.datasync();
      this.syncedChangeCount = changeCount;
    } finally {
      await file.close();
    }
  }
}
