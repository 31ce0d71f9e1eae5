import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../accounts/users/user-data-source.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { Database } from '../database/database.js';
import { deleteUserClinicCodes, listUserClinicCodes } from './clinic-codes.queries.js';

@Injectable()
@ProvidesUserData({ tableNames: ['clinic_codes'] })
export class ClinicCodesUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  /** Omits an unused code's analysis: only the code proves that it is this user's. */
  exportRecords(user: UserRow) {
    const rows = listUserClinicCodes(this.database, user);
    return {
      clinicCodes: rows.map(({ createdAt, expiresAt, usedBy }) => ({
        createdAt,
        expiresAt,
        usedBy,
      })),
    };
  }

  deleteRecords(user: UserRow): void {
    deleteUserClinicCodes(this.database, user);
  }
}
