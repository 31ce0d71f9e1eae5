import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { deleteRecipientMessages } from '../../sms/sms-outbox.queries.js';
import { getVerifiedPhone } from '../users/phone-status.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import type { UserRow } from '../users/users.tables.js';

@Injectable()
@ProvidesUserData({ tableNames: ['sms_outbox'] })
export class SmsOutboxUserData implements UserDataSource {
  constructor(private readonly database: Database) {}

  /** A queued message goes to the user's phone, so the export does not repeat it. */
  exportRecords() {
    return {};
  }

  deleteRecords(user: UserRow): void {
    const phone = getVerifiedPhone(user);
    if (phone) deleteRecipientMessages(this.database, phone);
  }
}
