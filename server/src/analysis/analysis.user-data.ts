import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../accounts/users/user-data-source.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { Database } from '../database/database.js';
import { iterateUserAnalyses, iterateUserReadings } from './analysis.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['analyses', 'analysis_readings'] })
export class AnalysisUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    return {
      analyses: iterateUserAnalyses(this.database, user.id),
      analysisReadings: iterateUserReadings(this.database, user.id),
    };
  }
}
