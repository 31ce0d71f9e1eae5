import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { Injectable, StreamableFile } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import { deleteUser, findUser } from '../users/users.queries.js';
import type { UserRow } from '../users/users.tables.js';
import { serializeExport } from './serialize-export.js';

const DELETION_BATCH_ROW_COUNT = 1000;
const ACCOUNT_DELETION = { kind: 'account_deletion', subjectTableName: 'users' };

@Injectable()
export class DataRightsService {
  constructor(
    private readonly database: Database,
    private readonly discovery: DiscoveryService,
  ) {}

  /** Streams the JSON file, so its size affects neither the memory nor other requests. */
  exportData(user: UserRow): StreamableFile {
    const stream = Readable.from(serializeExport(this.iterateSections(user)), {
      objectMode: false,
    });
    return new StreamableFile(stream, { type: 'application/json; charset=utf-8' });
  }

  /** Deletes a very long history in batches first. Any other account is deleted atomically. */
  async deleteAccountInBatches(user: UserRow): Promise<void> {
    for (const source of this.listSources()) {
      const deleteBatch = () => source.deleteRecordBatch?.(user, DELETION_BATCH_ROW_COUNT);
      while (await this.database.runWhenWritable(deleteBatch)) await setImmediate();
    }
    this.deleteAccount(user.id);
  }

  /** `ErasureService` removes the last traces from the files within a day. */
  @Reapplies(ACCOUNT_DELETION)
  deleteAccount(userId: string): void {
    this.database.runTransaction(() => {
      const user = findUser(this.database, userId);
      if (!user) return;
      for (const source of this.listSources()) source.deleteRecords?.(user);
      deleteUser(this.database, userId);
      recordRevocation(this.database, ACCOUNT_DELETION, userId);
    });
  }

  private listSources(): UserDataSource[] {
    const providers = this.discovery.getProviders({ metadataKey: ProvidesUserData.KEY });
    return providers.map(({ instance }) => instance);
  }

  private *iterateSections(user: UserRow): Generator<Record<string, unknown>> {
    yield { exportedAt: new Date().toISOString() };
    for (const source of this.listSources()) yield source.exportRecords(user);
  }
}
