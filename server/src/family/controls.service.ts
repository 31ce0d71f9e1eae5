import { Injectable } from '@nestjs/common';
import { eraseStoredResponses } from '../accounts/idempotency/idempotency.queries.js';
import {
  type FamilyEventDetails,
  recordFamilyEvent,
} from '../accounts/supervision/family-events.js';
import type { Controls } from '../accounts/users/controls.js';
import { updateGuardian } from '../accounts/users/guardians.queries.js';
import { getUserControls } from '../accounts/users/users.queries.js';
import { UsersService } from '../accounts/users/users.service.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { Database } from '../database/database.js';
import { Reapplies, recordRevocation } from '../database/revocations/revocation.js';
import type { MinorChanges } from './family.schema.js';
import { assertUnderSixteen, getMinorControls, getOwnMinor } from './minor-access.js';

const CONTROL_CHANGE = { kind: 'control_change', subjectTableName: 'users' };

function listControlEvents(before: Controls, after: Controls): FamilyEventDetails[] {
  const { areStoreLinksAllowed, dailyLimitMinutes: minuteCount, isAnalysisAllowed } = after;
  const events: FamilyEventDetails[] = [];
  if (areStoreLinksAllowed !== before.areStoreLinksAllowed) {
    events.push({ kind: areStoreLinksAllowed ? 'store_links_allowed' : 'store_links_blocked' });
  }
  if (minuteCount !== before.dailyLimitMinutes) {
    events.push({ kind: minuteCount ? 'time_limit_set' : 'time_limit_removed', minuteCount });
  }
  if (isAnalysisAllowed !== before.isAnalysisAllowed) {
    events.push({ kind: isAnalysisAllowed ? 'analysis_allowed' : 'analysis_blocked' });
  }
  return events;
}

@Injectable()
export class ControlsService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
  ) {}

  updateMinor(account: UserRow, minorId: string, { nickname, ...changes }: MinorChanges): void {
    this.database.runTransaction(() => {
      const minor = getOwnMinor(this.database, account, minorId);
      if (changes.isAnalysisAllowed !== undefined) assertUnderSixteen(minor);
      if (nickname !== undefined) {
        updateGuardian(this.database, minorId, { nickname: nickname || null });
      }
      if (Object.keys(changes).length === 0) return;

      this.saveControls(minorId, changes);
      if (changes.isAnalysisAllowed === false) {
        this.users.revokeAnalysisConsent(minorId);
        eraseStoredResponses(this.database, minorId);
      }
      const controls = getUserControls(this.database, minorId);
      for (const event of listControlEvents(getMinorControls(minor), controls)) {
        recordFamilyEvent(this.database, minorId, event);
      }
    });
  }

  @Reapplies(CONTROL_CHANGE)
  private saveControls(minorId: string, changes: Omit<MinorChanges, 'nickname'>): void {
    updateGuardian(this.database, minorId, changes);
    recordRevocation(this.database, CONTROL_CHANGE, minorId, changes);
  }
}
