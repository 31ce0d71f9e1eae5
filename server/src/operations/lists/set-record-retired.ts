import type { Database } from '../../database/database.js';
import type { ActorId } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';
import type { RecordList } from './record-list.js';

/** Returns the number of offers or appointments that changed with the record. */
export function setRecordRetired<Row, Entity>(
  database: Database,
  list: RecordList<Row, Entity>,
  record: Entity,
  { isRetired, actorId }: { isRetired: boolean; actorId: ActorId },
): number {
  if (list.isRetired(record) === isRetired) return 0;
  return database.runTransaction(() => {
    const action = isRetired ? 'retired' : 'restored';
    recordAudit(database, actorId, { topic: list.name, action }, [
      list.toSubject(database, record),
    ]);
    return list.setRetired(database, record, isRetired);
  });
}
