import { Inject } from '@nestjs/common';
import { CommandRunner } from 'nest-commander';
import { Database } from '../database/database.js';
import { COMMAND_ACTOR_ID } from '../operations/audit/audit.js';
import type { RecordList } from '../operations/lists/record-list.js';
import { setRecordRetired } from '../operations/lists/set-record-retired.js';

/** The base of every `retire-*` and `restore-*` command. */
export abstract class RetirementCommand extends CommandRunner {
  @Inject(Database) protected readonly database!: Database;

  /** Finds the records and changes all of them or none, under one write lock. */
  protected setRetired<Row, Entity>(
    list: RecordList<Row, Entity>,
    isRetired: boolean,
    findRecords: () => Entity[],
  ) {
    const options = { isRetired, actorId: COMMAND_ACTOR_ID };
    return this.database.runTransaction(() =>
      findRecords().map((record) => ({
        record,
        affectedCount: setRecordRetired(this.database, list, record, options),
      })),
    );
  }
}
