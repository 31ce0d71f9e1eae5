import { ConflictException, Injectable, type StreamableFile } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import { DataRightsService } from '../accounts/data-rights/data-rights.service.js';
import { recordFamilyEvent } from '../accounts/supervision/family-events.js';
import { findLastExportTime } from '../accounts/supervision/family-events.queries.js';
import { queueMinorSms } from '../accounts/supervision/family-sms.js';
import { LinksService } from '../accounts/supervision/links.service.js';
import type { MinorRows } from '../accounts/users/link-status.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import { Database } from '../database/database.js';
import { Reapplies, recordRevocation } from '../database/revocations/revocation.js';
import { assertUnderSixteen, getOwnMinor } from './minor-access.js';

const DOWNLOAD_MINUTES = 10;

const GUARDIAN_EXPORT = { kind: 'guardian_export', subjectTableName: 'users' };

/** The data rights that a guardian exercises for a minor under 16. */
@Injectable()
export class MinorDataService {
  constructor(
    private readonly database: Database,
    private readonly dataRights: DataRightsService,
    private readonly links: LinksService,
  ) {}

  /** The notice is a write and the file a read, so that no stored write response holds the file. */
  announceExport(account: UserRow, minorId: string): void {
    this.database.runTransaction(() => {
      if (this.canDownload(this.getMinor(account, minorId))) return;
      this.recordExport(minorId, new Date().toISOString());
    });
  }

  exportData(account: UserRow, minorId: string): StreamableFile {
    const minor = this.getMinor(account, minorId);
    if (this.canDownload(minor)) return this.dataRights.exportData(minor.user);
    throw new ConflictException(
      `No export was announced in the last ${DOWNLOAD_MINUTES} minutes.`,
      {
        errorCode: 'export_not_announced',
      },
    );
  }

  deleteAccount(account: UserRow, minorId: string): void {
    this.database.runTransaction(() => {
      const { user } = this.getMinor(account, minorId);
      // Without the link, the deletion sends the guardian no SMS about the guardian's own act.
      this.links.eraseSupervision(minorId);
      this.dataRights.deleteAccount(minorId);
      queueMinorSms(this.database, user, 'account_deleted');
    });
  }

  /** Reapplied, because the guardian keeps the file. */
  @Reapplies(GUARDIAN_EXPORT)
  private recordExport(minorId: string, createdAt: string): void {
    recordFamilyEvent(this.database, minorId, { kind: 'data_exported', createdAt });
    recordRevocation(this.database, GUARDIAN_EXPORT, minorId, createdAt);
  }

  /** An earlier guardian's notice does not count. */
  private canDownload({ user, guardian }: MinorRows): boolean {
    const announcedAt = findLastExportTime(this.database, user.id) ?? '';
    const earliestTime = subMinutes(new Date(), DOWNLOAD_MINUTES).toISOString();
    return announcedAt > earliestTime && announcedAt >= (guardian.linkedAt ?? '');
  }

  private getMinor(account: UserRow, minorId: string): MinorRows {
    const minor = getOwnMinor(this.database, account, minorId);
    assertUnderSixteen(minor);
    return minor;
  }
}
