import { Global, Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { CONFIG, type Config } from '../config/config.js';
import { BackupRetention } from './backups/backup-retention.js';
import { Database } from './database.js';
import { ErasureService } from './erasure/erasure.service.js';
import { RevocationsService } from './revocations/revocations.service.js';

@Global()
@Module({
  imports: [DiscoveryModule],
  providers: [
    {
      provide: Database,
      inject: [CONFIG],
      useFactory: (config: Config) => new Database(config.DATABASE_PATH),
    },
    BackupRetention,
    ErasureService,
    RevocationsService,
  ],
  exports: [BackupRetention, Database, ErasureService],
})
export class DatabaseModule {}
