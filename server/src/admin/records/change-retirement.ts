import type { Database } from '../../database/database.js';
import { RECORD_LISTS } from '../../operations/lists/lists.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { setRecordRetired } from '../../operations/lists/set-record-retired.js';
import { type Redirect, redirectTo } from '../http/page-result.js';
import { getRecordPath } from '../http/paths.js';
import { applyOnce, type Submission } from '../submissions/submissions.js';
import { getRecord } from './get-record.js';

interface RetirementChange {
  listName: ListName;
  id: string;
  isRetired: boolean;
  actorId: string;
}

/** A worker's task: a store can have thousands of offers, and a professional hundreds of appointments. */
export function changeRetirement(
  database: Database,
  submission: Submission,
  { listName, id, ...options }: RetirementChange,
): Redirect {
  const list = RECORD_LISTS[listName];
  return applyOnce<never>(database, submission, () => {
    const affectedCount = setRecordRetired(database, list, getRecord(database, list, id), options);
    const notice = `${listName}_${options.isRetired ? 'retired' : 'restored'}` as const;
    return redirectTo(getRecordPath(listName, id), notice, affectedCount);
  });
}
