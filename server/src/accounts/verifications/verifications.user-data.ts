import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import type { UserRow } from '../users/users.tables.js';
import { deleteSubjectAttempts, listSubjectAttempts } from './attempts.queries.js';
import { deleteUserVerifications, listUserVerifications } from './verifications.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['attempts', 'verifications'] })
export class VerificationsUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    return {
      attempts: listSubjectAttempts(this.database, user.phone),
      verifications: listUserVerifications(this.database, user),
    };
  }

  deleteRecords(user: UserRow): void {
    deleteSubjectAttempts(this.database, user.phone);
    deleteUserVerifications(this.database, user);
  }
}
