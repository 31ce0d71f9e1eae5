import { Injectable } from '@nestjs/common';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { UserRow } from './users.tables.js';

/** One feature's part in the export and the deletion of an account. */
export interface UserDataSource {
  /** The tables of this feature that hold personal data. */
  tables: SQLiteTable[];

  /** Returns this feature's top-level keys of the export file, without any secret. */
  exportRecords(user: UserRow): Record<string, unknown>;

  /**
   * Erases or anonymises what the cascade from `users` does not reach. It runs in the deletion
   * transaction, before the user row is deleted.
   */
  deleteRecords?(user: UserRow): void;
}

@Injectable()
export class UserDataRegistry {
  readonly sources: UserDataSource[] = [];

  register(source: UserDataSource): void {
    this.sources.push(source);
  }
}
