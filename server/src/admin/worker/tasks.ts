import type { Database } from '../../database/database.js';
import { getCatalogStatus } from '../../operations/catalog-status/catalog-status.js';
import { searchPublishedReviews } from '../../operations/corrections/corrections.queries.js';
import { exportRecords } from '../../operations/lists/export-records.js';
import { RECORD_LISTS } from '../../operations/lists/lists.js';
import {
  searchOffers,
  searchProducts,
  searchProfessionals,
  searchStores,
} from '../../operations/lists/lists.queries.js';
import type { ListFilter, ListName } from '../../operations/lists/record-list.js';
import { applyUpload, previewUpload } from '../imports/import-tasks.js';
import { changeRetirement } from '../records/change-retirement.js';

/** Everything that can take over 100 ms. Parameters and results must survive `structuredClone`. */
const TASKS = {
  getCatalogStatus,
  searchProducts,
  searchOffers,
  searchStores,
  searchProfessionals,
  searchPublishedReviews,
  previewUpload,
  applyUpload,
  changeRetirement,
  exportList: (
    database: Database,
    listName: ListName,
    filter: ListFilter,
    sheetName: string,
  ): Uint8Array => exportRecords(database, RECORD_LISTS[listName], filter, sheetName),
};

export type TaskName = keyof typeof TASKS;

export type TaskParameters<Name extends TaskName> =
  Parameters<(typeof TASKS)[Name]> extends [Database, ...infer Rest] ? Rest : never;

export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export interface TaskCall {
  name: TaskName;
  parameters: unknown[];
}

export async function runTask(
  database: Database,
  { name, parameters }: TaskCall,
): Promise<unknown> {
  const task = TASKS[name] as (database: Database, ...parameters: unknown[]) => unknown;
  return task(database, ...parameters);
}
