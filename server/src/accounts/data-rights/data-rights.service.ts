import { Injectable } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { Database } from '../../database/database.js';
import { ProvidesUserData, type UserDataSource } from '../users/user-data-source.js';
import { deleteUser } from '../users/users.queries.js';
import type { UserRow } from '../users/users.tables.js';
import type { DataExport } from './data-rights.schema.js';

@Injectable()
export class DataRightsService {
  constructor(
    private readonly database: Database,
    private readonly discovery: DiscoveryService,
  ) {}

  exportData(user: UserRow): DataExport {
    const sections = this.listSources().map((source) => source.exportRecords(user));
    return Object.assign({ exportedAt: new Date().toISOString() }, ...sections);
  }

  deleteAccount(user: UserRow): void {
    this.database.runTransaction(() => {
      for (const source of this.listSources()) source.deleteRecords?.(user);
      deleteUser(this.database, user.id);
    });
    this.database.eraseDeletedRows();
  }

  private listSources(): UserDataSource[] {
    const providers = this.discovery.getProviders({ metadataKey: ProvidesUserData.KEY });
    return providers.map(({ instance }) => instance);
  }
}
