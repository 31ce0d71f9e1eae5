import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from '../../accounts/users/user-data-source.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { findProfessionalOfUser } from '../../booking/professionals/professional-access.js';
import { Database } from '../../database/database.js';
import { ALL_ROWS } from '../search.queries.js';
import { listRecordHistory, listUserHistory } from './audit.queries.js';

/** The cascades from `users` and `professionals` delete a person's rows. */
@Injectable()
@ProvidesUserData({ tableNames: ['audit_subjects'] })
export class AuditUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  /** Omits which staff member made each change. */
  exportRecords(user: UserRow) {
    const professional = findProfessionalOfUser(this.database, user);
    const items = [
      ...listUserHistory(this.database, user.id),
      ...(professional ? listRecordHistory(this.database, professional.id, ALL_ROWS.limit) : []),
    ];
    return {
      staffChanges: items.map(({ entry, subject }) => ({
        createdAt: entry.createdAt,
        topic: entry.topic,
        action: entry.action,
        reason: entry.reason,
        note: subject.note,
        changes: subject.changes,
      })),
    };
  }
}
