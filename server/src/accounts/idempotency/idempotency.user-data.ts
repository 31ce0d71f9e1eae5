import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import type { UserRow } from '../users/users.tables.js';
import { listUserRecords } from './idempotency.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['idempotency_records'] })
export class IdempotencyUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  /** The server cannot decrypt the stored responses, which repeat the export's other records. */
  exportRecords(user: UserRow) {
    const records = listUserRecords(this.database, user.id);
    return { recentWrites: records.map(({ state, expiresAt }) => ({ state, expiresAt })) };
  }
}
