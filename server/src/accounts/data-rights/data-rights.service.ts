import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { UserDataRegistry } from '../users/user-data.registry.js';
import { type UserRow, users } from '../users/users.tables.js';
import type { DataExport } from './data-rights.schema.js';

@Injectable()
export class DataRightsService {
  constructor(
    private readonly database: Database,
    private readonly registry: UserDataRegistry,
  ) {}

  exportData(user: UserRow): DataExport {
    const sections = this.registry.sources.map((source) => source.exportRecords(user));
    return Object.assign({ exportedAt: new Date().toISOString() }, ...sections);
  }

  deleteAccount(user: UserRow): void {
    this.database.runTransaction(() => {
      for (const source of this.registry.sources) source.deleteRecords?.(user);
      this.database.orm.delete(users).where(eq(users.id, user.id)).run();
    });
    // secure_delete zeroes a deleted row, but not the copies that a page rebuild left in unused
    // space, which VACUUM drops, nor the older page versions in the WAL.
    this.database.connection.exec('VACUUM');
    this.database.connection.pragma('wal_checkpoint(TRUNCATE)');
  }
}
