import { NotFoundException } from '@nestjs/common';
import type { Database } from '../../database/database.js';
import type { RecordList } from '../../operations/lists/record-list.js';

export function getRecord<Row, Entity>(
  database: Database,
  list: RecordList<Row, Entity>,
  id: string,
): Entity {
  const record = list.findRecord(database, id);
  if (!record)
    throw new NotFoundException(`The list ${list.name} has no record with the id ${id}.`);
  return record;
}
