import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import type { UserRow } from '../users/users.tables.js';
import { insertDeletedAccountTokens, listUserSessions } from './sessions.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['sessions', 'deleted_account_tokens'] })
export class SessionsUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    return { sessions: listUserSessions(this.database, user.id) };
  }

  deleteRecords(user: UserRow): void {
    insertDeletedAccountTokens(this.database, user.id);
  }
}
