import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { getAge } from '../users/age.js';
import { getControls } from '../users/controls.js';
import { listMinors } from '../users/guardians.queries.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import { getAccountRows } from '../users/users.queries.js';
import type { UserRow } from '../users/users.tables.js';
import { iterateEvents } from './family-events.queries.js';
import { queueGuardianSms } from './family-sms.js';
import { LinksService } from './links.service.js';
import { controlsSchema } from './supervision.schema.js';
import { listUsageDays } from './usage.queries.js';

/** Covers the user both as a minor and as a guardian. */
@Injectable()
@ProvidesUserData({ tableNames: ['family_events', 'usage_days'] })
export class SupervisionUserData implements UserDataSource {
  constructor(
    private readonly database: Database,
    private readonly links: LinksService,
  ) {}

  /** A guardian's export holds what the guardian is and chose, and nothing that the minors did. */
  exportRecords(user: UserRow) {
    const { guardian } = getAccountRows(this.database, user.id);
    return {
      controls: controlsSchema.parse(getControls(getAge(user.birthDate), guardian)),
      usageDays: listUsageDays(this.database, user.id),
      familyEvents: iterateEvents(this.database, user.id),
      guardianRecords: listMinors(this.database, user, 'linked').map((minor) => minor.guardian),
    };
  }

  deleteRecords(user: UserRow): void {
    const { guardian } = getAccountRows(this.database, user.id);
    if (guardian?.guardianUserId) {
      queueGuardianSms(this.database, { user, guardian }, 'minor_deleted');
    }
    this.links.removeGuardianFromAllMinors(user.id);
  }
}
