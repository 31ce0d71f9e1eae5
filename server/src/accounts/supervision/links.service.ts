import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import { getGuardianMode } from '../users/account-status.js';
import { ADULT_AGE, getAge, getLatestBirthDate } from '../users/age.js';
import {
  deleteGuardian,
  listLinkedRecords,
  listMinors,
  listUserIdsBornBy,
  replaceGuardian,
  updateGuardian,
} from '../users/guardians.queries.js';
import { findUserByPhone, getAccountRows } from '../users/users.queries.js';
import { deleteVerifications } from '../verifications/verifications.queries.js';
import { recordFamilyEvent } from './family-events.js';
import { deleteEvents, deleteEventsBefore } from './family-events.queries.js';
import { deleteUsage } from './usage.queries.js';

const EVENT_RETENTION_DAYS = 90;

/** These limit how long one run of a job holds the event loop. */
const ADULT_BATCH_SIZE = 100;
const PURGE_ROW_COUNT = 1000;

const GUARDIAN_REMOVAL = { kind: 'guardian_removal', subjectTableName: 'users' };
const LINK_END = { kind: 'link_end', subjectTableName: 'users' };

/** Starts, carries and ends the links between minors and their guardians' accounts. */
@Injectable()
export class LinksService {
  constructor(private readonly database: Database) {}

  /** Call it whenever an SMS code proves `phone`. From 16, a link also needs the guardian's answer. */
  linkMinorsOfPhone(phone: string): void {
    const account = findUserByPhone(this.database, phone);
    if (!account) return;
    for (const { user } of listMinors(this.database, account, 'offered')) {
      if (getGuardianMode(getAge(user.birthDate)) === 'supervision') {
        this.startLink(user.id, account.id);
      }
    }
  }

  startLink(minorId: string, guardianUserId: string): void {
    const now = new Date().toISOString();
    const columns = { guardianUserId, linkedAt: now, phoneVerifiedAt: now, invitedAt: null };
    updateGuardian(this.database, minorId, columns);
    recordFamilyEvent(this.database, minorId, { kind: 'link_started' });
  }

  /** Moves the links to the guardian's new phone, so that the old one's next holder gets none. */
  carryLinks(guardianUserId: string, change: { phone: string; phoneVerifiedAt: string }): void {
    for (const { userId } of listLinkedRecords(this.database, guardianUserId)) {
      updateGuardian(this.database, userId, change);
    }
  }

  /** Keeps the guardian's name and phone as an unverified acknowledgement, without any control. */
  @Reapplies(LINK_END)
  endLink(minorId: string): void {
    const { guardian } = getAccountRows(this.database, minorId);
    if (!guardian) return;
    const { name, phone, confirmedAt } = guardian;
    const mode = 'acknowledgement';
    replaceGuardian(this.database, { userId: minorId, name, phone, mode, confirmedAt });
    deleteUsage(this.database, minorId);
    recordRevocation(this.database, LINK_END, minorId);
  }

  /** Erases the record and notifies the minor, who is `pending_guardian` until naming a guardian. */
  removeGuardian(minorId: string): void {
    this.database.runTransaction(() => {
      if (!getAccountRows(this.database, minorId).guardian) return;
      this.eraseGuardian(minorId);
      recordFamilyEvent(this.database, minorId, { kind: 'guardian_left' });
    });
  }

  /** Call it when the account is deleted or stops being an adult's. */
  removeGuardianFromAllMinors(guardianUserId: string): void {
    for (const { userId } of listLinkedRecords(this.database, guardianUserId)) {
      this.removeGuardian(userId);
    }
  }

  /** Also stands for a change of guardian after a restore: the log keeps no guardian's details. */
  @Reapplies(GUARDIAN_REMOVAL)
  eraseGuardian(userId: string): void {
    this.eraseRecord(userId);
    recordRevocation(this.database, GUARDIAN_REMOVAL, userId);
  }

  /** Every read ignores an adult's record from the birthday on. This erases it. */
  @Job({ intervalMs: 10 * 60_000 })
  eraseSupervisionOfAdults(): void {
    const birthDate = getLatestBirthDate(ADULT_AGE);
    const userIds = listUserIdsBornBy(this.database, birthDate, ADULT_BATCH_SIZE);
    if (userIds.length === 0) return;
    this.database.runTransaction(() => {
      for (const userId of userIds) this.eraseSupervision(userId);
    });
  }

  /** Erases the guardian record, the time in the app and the history. */
  eraseSupervision(userId: string): void {
    this.eraseRecord(userId);
    deleteEvents(this.database, userId);
  }

  @Job({ intervalMs: 10 * 60_000 })
  purgeOldFamilyEvents(): void {
    const time = subDays(new Date(), EVENT_RETENTION_DAYS).toISOString();
    deleteEventsBefore(this.database, time, PURGE_ROW_COUNT);
  }

  private eraseRecord(userId: string): void {
    deleteGuardian(this.database, userId);
    deleteUsage(this.database, userId);
    for (const purpose of ['guardian', 'new_guardian', 'current_guardian'] as const) {
      deleteVerifications(this.database, purpose, { userId });
    }
  }
}
