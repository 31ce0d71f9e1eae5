import { DiscoveryService } from '@nestjs/core';
import type { UserRow } from './users.tables.js';

/** One feature's part in the export and the deletion of an account. */
export interface UserDataSource {
  /**
   * Returns this feature's top-level keys of the export file, without any secret. A list that can
   * grow without a limit must be a generator (see `iteratePages`), which the export streams.
   */
  exportRecords(user: UserRow): Record<string, unknown>;

  /**
   * Erases or anonymises what the cascade from `users` does not reach. It runs in the deletion
   * transaction, before the user row is deleted, and in no fixed order among the sources.
   */
  deleteRecords?(user: UserRow): void;

  /**
   * Deletes `rowCount` rows if the user has more, and returns whether it did. It is called before
   * the deletion transaction until it returns false, so that a long history causes no stall.
   */
  deleteRecordBatch?(user: UserRow, rowCount: number): boolean;
}

/** Registers a provider that implements `UserDataSource` for the tables in `tableNames`. */
export const ProvidesUserData = DiscoveryService.createDecorator<{ tableNames: string[] }>();
