import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { listDecoratedMethods } from '../../common/decorators/list-decorated-methods.js';
import { memoize } from '../../common/text/memoize.js';
import { CONFIG, type Config } from '../../config/config.js';
import { Database } from '../database.js';
import { Job } from '../job.decorator.js';
import { getOldestRetainedTime, getRevocationLogPath, RevocationLog } from './revocation-log.js';
import { decryptDetails, hashSubjectId, Reapplies } from './revocation.js';
import {
  deleteRevocationsBefore,
  hasSubject,
  listRevocationIds,
  listRevocationsAfter,
  listSubjectIds,
  replaceRevocations,
} from './revocations.queries.js';

/** Keeps the database's revocations and the revocation log equal, in both directions. */
@Injectable()
export class RevocationsService implements OnApplicationShutdown {
  private readonly logger = new Logger(RevocationsService.name);
  private openLog?: RevocationLog;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly discovery: DiscoveryService,
  ) {
    // Transactions are synchronous, so this runs after the commit and before the response.
    database.onBeforeCommit(() => queueMicrotask(() => this.copyAfterCommit()));
  }

  private get log(): RevocationLog {
    return (this.openLog ??= new RevocationLog(getRevocationLogPath(this.config)));
  }

  /** As a job, it repeats a copy that failed after its commit. */
  @Job({ intervalMs: 10_000 })
  copyRevocationsToLog(): void {
    this.log.appendRows(listRevocationsAfter(this.database, this.log.findLastId()));
  }

  /** The log goes first: a row that only the log has would count as lost. */
  @Job({ intervalMs: 60 * 60_000 })
  purgeExpiredRevocations(): void {
    const time = getOldestRetainedTime();
    this.log.deleteRowsBefore(time);
    deleteRevocationsBefore(this.database, time);
  }

  /** Reapplies, in order, the logged revocations that the database lacks. Returns their kinds. */
  reapplyLostRevocations(): string[] {
    const loggedRows = this.log.listRetainedRows();
    const storedIds = listRevocationIds(this.database);
    const lostRows = loggedRows.filter(({ id }) => !storedIds.has(id));
    if (lostRows.length === 0) return [];

    const methods = listDecoratedMethods(this.discovery, Reapplies);
    const getSubjectIdsByHash = memoize((tableName) => {
      const ids = listSubjectIds(this.database, tableName);
      return new Map(ids.map((id) => [hashSubjectId(id), id]));
    });
    const reappliedKinds: string[] = [];
    this.database.runTransaction(() => {
      for (const row of lostRows) {
        const method = methods.find(({ metadata }) => metadata.kind === row.kind);
        if (!method) throw new Error(`No method reapplies the revocation kind ${row.kind}.`);
        const { subjectTableName } = method.metadata;
        const subjectId = getSubjectIdsByHash(subjectTableName).get(row.subjectHash);
        replaceRevocations(this.database, row, () => {
          if (!subjectId || !hasSubject(this.database, subjectTableName, subjectId)) return;
          method.invoke(subjectId, decryptDetails(row, subjectId));
          reappliedKinds.push(row.kind);
        });
      }
    });
    return reappliedKinds;
  }

  onApplicationShutdown(): void {
    this.openLog?.close();
  }

  /** The change has committed, so a failure must not reach its response. */
  private copyAfterCommit(): void {
    try {
      this.copyRevocationsToLog();
    } catch (error) {
      this.logger.error({ err: error }, 'revocation log not written');
    }
  }
}
