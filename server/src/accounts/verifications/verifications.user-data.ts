import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { getVerifiedPhone } from '../users/phone-status.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import type { UserRow } from '../users/users.tables.js';
import { listSubjectAttempts } from './attempts.queries.js';
import { deleteUserVerifications, listUserVerifications } from './verifications.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['attempts', 'verifications'] })
export class VerificationsUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  exportRecords(user: UserRow) {
    const subjects = [user.id, getVerifiedPhone(user)].filter((subject) => subject !== undefined);
    return {
      attempts: subjects.flatMap((subject) => listSubjectAttempts(this.database, subject)),
      verifications: listUserVerifications(this.database, user),
    };
  }

  /** The counts stay until they expire, so that deleting an account resets no limit. */
  deleteRecords(user: UserRow): void {
    deleteUserVerifications(this.database, user);
  }
}
