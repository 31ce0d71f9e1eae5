import { existsSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { deleteAllRecords } from '../accounts/idempotency/idempotency.queries.js';
import type { Adapters } from '../adapters.module.js';
import { AppModule } from '../app.module.js';
import type { Config } from '../config/config.js';
import { isCopyOlderThan } from '../database/backups/backup-retention.js';
import {
  assertBackupIntact,
  assertNotInUse,
  replaceDatabase,
} from '../database/backups/replace-database.js';
import { Database } from '../database/database.js';
import {
  getRevocationLogPath,
  REVOCATION_RETENTION_DAYS,
} from '../database/revocations/revocation-log.js';
import { RevocationsService } from '../database/revocations/revocations.service.js';
import { createLogger } from '../http/logging.js';
import { deleteAllMessages } from '../sms/sms-outbox.queries.js';

const rejectCall = () => Promise.reject(new Error('A restore sends no SMS and analyses no photo.'));

const INACTIVE_ADAPTERS: Adapters = {
  smsSender: { send: rejectCall },
  skinModel: {
    start: async () => undefined,
    analyze: rejectCall,
    getStatus: () => ({ pendingCount: 0, isResponsive: true, replacedWorkerCount: 0 }),
    stop: async () => undefined,
  },
};

function assertRevocationsKnown(logPath: string, backupPath: string): void {
  const advice = 'Deleted accounts could return. To accept that, add --force.';
  if (!existsSync(logPath)) {
    throw new Error(`No revocation log exists at ${logPath}. Check REVOCATION_LOG_PATH. ${advice}`);
  }
  if (isCopyOlderThan(backupPath, REVOCATION_RETENTION_DAYS)) {
    throw new Error(`The backup is over ${REVOCATION_RETENTION_DAYS} days old. ${advice}`);
  }
}

/** Loads every feature, because each reapplies its own revocations. No job runs. */
async function reapplyRevocations(config: Config): Promise<string[]> {
  const app = await NestFactory.createApplicationContext(
    AppModule.register(config, INACTIVE_ADAPTERS, createLogger('silent')),
    { abortOnError: false, logger: ['fatal', 'error'] },
  );
  try {
    const kinds = app.get(RevocationsService).reapplyLostRevocations();
    // The server has already sent the backup's messages, and those of the reapplied changes.
    deleteAllMessages(app.get(Database));
    // A stored response may repeat data that was just deleted again.
    deleteAllRecords(app.get(Database));
    return kinds;
  } finally {
    await app.close();
  }
}

/** Replaces the database with a backup, without undoing what users have revoked since. */
export async function restoreBackup(config: Config, backupPath: string, { isForced = false } = {}) {
  const logPath = getRevocationLogPath(config);
  assertNotInUse(config.DATABASE_PATH);
  assertNotInUse(logPath);
  assertBackupIntact(backupPath);
  if (!isForced) assertRevocationsKnown(logPath, backupPath);

  let reappliedKinds: string[] = [];
  const replacedPath = await replaceDatabase(config.DATABASE_PATH, backupPath, async (copyPath) => {
    const copyConfig = { ...config, DATABASE_PATH: copyPath, REVOCATION_LOG_PATH: logPath };
    reappliedKinds = await reapplyRevocations(copyConfig);
  });
  return { reappliedKinds, replacedPath };
}
