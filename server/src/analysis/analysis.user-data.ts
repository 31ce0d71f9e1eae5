import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../accounts/users/user-data-source.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { Database } from '../database/database.js';
import { listUserAnalyses, listUserReadings } from './analysis.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['analyses', 'analysis_readings'] })
export class AnalysisUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    return {
      analyses: listUserAnalyses(this.database, user.id),
      analysisReadings: listUserReadings(this.database, user.id),
    };
  }
}
