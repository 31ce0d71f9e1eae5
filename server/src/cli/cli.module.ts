import { type DynamicModule, Module } from '@nestjs/common';
import type { Config } from '../config/config.js';
import { ConfigModule } from '../config/config.module.js';
import { DatabaseModule } from '../database/database.module.js';
import { CatalogCommandsModule } from './catalog-commands.module.js';
import { ClinicCodeCommandsModule } from './clinic-code-commands.module.js';
import {
  BackupCommand,
  CreateDatabaseCommand,
  EraseTracesCommand,
  RestoreCommand,
} from './database.commands.js';
import { ProfessionalCommandsModule } from './professional-commands.module.js';
import { StaffCommandsModule } from './staff-commands.module.js';

@Module({
  imports: [
    DatabaseModule,
    CatalogCommandsModule,
    ClinicCodeCommandsModule,
    ProfessionalCommandsModule,
    StaffCommandsModule,
  ],
  providers: [CreateDatabaseCommand, BackupCommand, RestoreCommand, EraseTracesCommand],
})
export class CliModule {
  static register(config: Config): DynamicModule {
    return { module: CliModule, imports: [ConfigModule.register(config)] };
  }
}
