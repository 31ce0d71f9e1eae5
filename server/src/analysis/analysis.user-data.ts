import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../accounts/users/user-data-source.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { Database } from '../database/database.js';
import { listUserAnalyses } from './analysis.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['analyses'] })
export class AnalysisUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    return { analyses: listUserAnalyses(this.database, user.id) };
  }
}
