import { findStoreRow, prepareStoreUpsert } from '../../catalog/catalog.queries.js';
import type { StoreRow } from '../../catalog/catalog.tables.js';
import { type StoreImportRow, storesImporter } from '../../catalog/import/stores.import.js';
import { restoreStore, retireStore } from '../../catalog/retirement.js';
import { searchStores } from './lists.queries.js';
import type { RecordList } from './record-list.js';

export const storesList: RecordList<StoreImportRow, StoreRow> = {
  name: 'stores',
  importer: storesImporter,
  moneyColumns: [],
  findRecord: findStoreRow,
  searchRecords: searchStores,
  toSubject: (_database, { id, name }) => ({ recordId: id, label: name }),
  toCells: (_database, { name, host }) => ({ store: name, host }),
  isRetired: ({ retiredAt }) => retiredAt !== null,
  setRetired: (database, store, isRetired) =>
    isRetired ? retireStore(database, store) : restoreStore(database, store),
  changeKey: (database, stored, { name }) => prepareStoreUpsert(database)({ ...stored, name }),
};
